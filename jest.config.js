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

module.exports = { projects: [node], testTimeout: 30_000 };
