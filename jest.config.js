const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const inNode = {
  testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
  moduleNameMapper,
  transform: { '\\.tsx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
};

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: [
    {
      ...inNode,
      displayName: 'logic',
      testMatch: ['<rootDir>/test/{domain,store,services,dev}/**/*.test.ts'],
    },
    {
      displayName: 'device',
      preset: 'jest-expo',
      moduleNameMapper,
      testMatch: ['<rootDir>/test/device/**/*.test.{ts,tsx}'],
    },
    { ...inNode, displayName: 'release', testMatch: ['<rootDir>/test/release/**/*.test.ts'] },
  ],
};
