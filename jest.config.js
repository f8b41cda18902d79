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
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      moduleNameMapper,
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
        ],
      },
      transformIgnorePatterns: [
        '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|gifted-charts)',
        '/node_modules/.+/lib/commonjs/.+\\.js$',
      ],
      setupFiles: ['<rootDir>/test/support/nativeViewMocks.ts'],
      testMatch: ['<rootDir>/test/screens/*.test.tsx'],
    })),
    { ...inNode, displayName: 'release', testMatch: ['<rootDir>/test/release/**/*.test.ts'] },
  ],
};
