const { ES_MODULE_PACKAGES, nodeProject } = require('./test/jest/nodeProject');

/** Name prefixes of the packages that screens import and that ship untranspiled code. */
const UNTRANSPILED_PACKAGES = [
  ...ES_MODULE_PACKAGES,
  '@?expo',
  '@?react-native',
  '@jsamr',
  '@native-html',
  '@react-navigation',
  '@sentry/react-native',
  '@shopify',
  'character-entities',
  'react-i18next',
  'standard-navigation',
  'stringify-entities',
];

function createPhoneProject(platform, testPattern) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [testPattern],
    testEnvironment: '<rootDir>/test/jest/phoneEnvironment.js',
    setupFilesAfterEnv: ['<rootDir>/test/jest/setupNativeLibraries.js', '<rootDir>/test/jest/setupCleanup.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/(e2e|release)/'],
    },
    createPhoneProject('ios', '<rootDir>/**/*.test.tsx'),
    createPhoneProject('android', '<rootDir>/test/acceptance/**/*.test.tsx'),
  ],
};
