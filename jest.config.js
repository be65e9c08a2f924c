const iosPreset = require('jest-expo/ios/jest-preset');

const TEST_TIMEOUT_MS = 60_000;

// These packages ship only ES modules, so Babel must transform them.
const ES_MODULE_PACKAGES = '@noble|d3-|internmap';
const transformIgnorePatterns = iosPreset.transformIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
);

/** Runs the tests that render components (*.test.tsx) under the preset of `platform`. */
function createRenderProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['<rootDir>/test/support/setupNativeModules.ts'],
    // Jest merges this with the preset's transform, which omits .mjs files.
    transform: { '\\.mjs$': iosPreset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
  };
}

/** Runs the tests that need no React Native (*.test.ts), including those on real sockets. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/client/$1', '^@shared/(.*)$': '<rootDir>/shared/$1' },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES})`],
};

module.exports = {
  projects: [nodeProject, createRenderProject('ios'), createRenderProject('android')],
  testTimeout: TEST_TIMEOUT_MS,
  // Each rendered test file leaves a copy of React Native in its worker's heap.
  workerIdleMemoryLimit: '1GB',
};
