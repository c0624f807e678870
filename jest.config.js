module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/test/unit'],
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation))',
      ],
    },
    {
      displayName: 'server',
      testEnvironment: 'node',
      setupFiles: ['<rootDir>/test/server/support/setup.js'],
      roots: ['<rootDir>/test/server'],
    },
  ],
};
