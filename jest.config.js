const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@gorhom',
  '@lobehub',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'lodash-es',
  'react-freeze',
  'react-redux',
  'uuid',
];

// A zone west of UTC makes tests fail when a UTC date replaces a local date.
process.env.TZ = 'America/Los_Angeles';

const baseProject = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/resolver.js',
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
  ],
};

const logicProject = {
  ...baseProject,
  displayName: 'logic',
  testMatch: ['<rootDir>/{app,dev,test}/**/*.test.ts'],
};

const screenProjects = ['ios', 'android'].map(platform => ({
  ...baseProject,
  clearMocks: true,
  displayName: platform,
  fakeTimers: { enableGlobally: true },
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  setupFiles: ['<rootDir>/test/setup.js'],
  testMatch: ['<rootDir>/{app,test}/**/*.test.tsx'],
}));

module.exports = {
  projects: [logicProject, ...screenProjects],
  // The first screen test in a worker also transforms the whole app.
  testTimeout: 120_000,
};
