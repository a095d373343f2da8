const PLATFORMS = ['ios', 'android'];
const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const [untransformedPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    // A file named *.ios.test.tsx or *.android.test.tsx runs on that platform alone.
    testPathIgnorePatterns: PLATFORMS.filter((other) => other !== platform).map(
      (other) => `\\.${other}\\.test\\.`,
    ),
    clearMocks: true,
    restoreMocks: true,
    // Keeps the generated native projects and exports out of the module map.
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      // Metro sets the same flag from `experiments.reactCompiler` in app.json.
      [SCRIPT_PATTERN]: [
        babelJest,
        { caller: { ...babelOptions.caller, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      untransformedPattern.replace('(?!(', '(?!(phosphor-react-native|@shopify/flash-list|'),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  projects: PLATFORMS.map(createProject),
  // With a cold cache, the first test of a file transforms the whole app.
  testTimeout: 180_000,
};
