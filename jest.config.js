const ALIASES = {
  '^@/(core|server|test)/(.*)$': '<rootDir>/$1/$2',
  '^@/(.*)$': '<rootDir>/src/$1',
};

/** Plain TypeScript: rules, server, database and sync. */
const node = {
  displayName: 'node',
  testMatch: ['<rootDir>/{core,server,src,test}/**/*.test.ts'],
  transform: { '\\.ts$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  moduleNameMapper: ALIASES,
};

module.exports = { projects: [node], testTimeout: 30_000 };
