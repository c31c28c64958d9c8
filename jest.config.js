// Jest runs `*.test.tsx`, which import React Native. Vitest runs `*.test.ts`.

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelTransformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
    transform: {
      '\\.(m4a|txt|webp)$': '<rootDir>/test/asset-transformer.js',
      '\\.[jt]sx?$': [babelTransformer, { ...babelOptions, presets: ['babel-preset-expo'] }],
    },
    // These packages ship ES modules only.
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(p-limit|yocto-queue|'),
    ),
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a run also pays for transforming React Native.
  testTimeout: 300_000,
};
