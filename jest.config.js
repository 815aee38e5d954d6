const ALIASES = {
  '^@/(core|server|test)/(.*)$': '<rootDir>/$1/$2',
  '^@/(.*)$': '<rootDir>/src/$1',
};

/** Plain TypeScript: rules, server, database and sync. */
const node = {
  displayName: 'node',
  testMatch: ['<rootDir>/{core,server,src,test}/**/*.test.ts'],
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // Fastify requires these two ES modules, which Node can do and Jest cannot.
  transformIgnorePatterns: ['/node_modules/(?!(cookie|content-disposition)/)'],
  moduleNameMapper: ALIASES,
};

/** The whole app as one platform bundles it, with stand-ins for the phone's hardware. */
const native = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/native/**/*.test.tsx'],
  testEnvironment: '<rootDir>/test/native/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/native/support/hardware.ts'],
  // The preset's own rule, plus the React Compiler that the app is built with.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|nativewind|standard-navigation|@shopify|uuid))',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/native/support/empty.js',
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    ...ALIASES,
  },
});

module.exports = {
  projects: [node, native('ios'), native('android')],
  testTimeout: 60_000,
  // Compiling the app swells a worker to 2 GB, which takes longer to free than Jest waits at exit.
  workerIdleMemoryLimit: '600MB',
};
