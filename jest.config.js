const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const alias = {
  '^@/(.*)$': '<rootDir>/src/$1',
  // The app names jschardet's build that needs no Node, which the package does not list among its exports.
  '^jschardet/dist/': '<rootDir>/node_modules/jschardet/build/index.cjs',
};

/** Packages that ship only ES modules or source, beyond those that jest-expo knows. */
const UNCOMPILED = [
  '@gorhom',
  '@shopify/flash-list',
  '@formatjs',
  '@exodus/bytes',
  'react-error-boundary',
].join('|');

/** The whole app under one phone's preset. These start slowly, so rules are tested in `unit`. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/app'],
  resolver: '<rootDir>/test/app/support/resolver.js',
  moduleNameMapper: alias,
  // As Metro builds it, with React Compiler.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'jest', platform, engine: 'hermes', supportsReactCompiler: true } },
    ],
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/app/support/libraries.js', '<rootDir>/test/app/support/hermes.js'],
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNCOMPILED}|`),
  ),
});

/** Tests that need only Node. As under Metro, a package loads when it is first used. */
const node = (folder) => ({
  displayName: folder,
  testEnvironment: 'node',
  roots: [`<rootDir>/test/${folder}`],
  // A global is slow to reach in Jest's sandbox, and Drizzle reaches for these at every step.
  sandboxInjectedGlobals: ['Object', 'Array', 'Math', 'Number', 'JSON', 'String'],
  moduleNameMapper: alias,
  transform: { '\\.[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' }, module: { lazy: true } }] },
  transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED}))`],
});

/** The tests of what only iOS does. The long form repeats all the others there too. */
const onlyOnIos = process.env.LONG ? {} : { testMatch: ['**/input.test.tsx'] };

module.exports = {
  maxWorkers: '100%',
  testTimeout: 300_000,
  projects: [node('unit'), node('build'), { ...phone('ios'), ...onlyOnIos }, phone('android')],
};
