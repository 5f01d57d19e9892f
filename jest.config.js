// Packages that ship ES modules or Flow, which Jest cannot load untransformed.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  'd3-[^/]*',
  'immer',
  'internmap',
  'kdbush',
  'react-redux',
  'standard-navigation',
  'supercluster',
  'uuid',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/server/'],
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setupClock.js'],
};

const createScreenProject = platformName => ({
  ...sharedConfig,
  displayName: platformName,
  haste: { defaultPlatform: platformName, platforms: [platformName, 'native'] },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/setupScreens.js',
  ],
  testMatch: ['<rootDir>/test/screens/**/*.test.js'],
});

module.exports = {
  // The first test of a file also pays for compiling the modules that it loads.
  testTimeout: 120000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.js'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
