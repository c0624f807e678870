// React Native's preset parses Flow and TypeScript, and suits Node as well.
const transformIgnorePatterns = [
  'node_modules/(?!(@?react-native|@react-navigation))',
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test/unit'],
      transformIgnorePatterns,
    },
    {
      displayName: 'server',
      testEnvironment: 'node',
      roots: ['<rootDir>/test/server'],
    },
  ],
};
