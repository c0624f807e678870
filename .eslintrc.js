// Each layer, with the folders that it may not import from.
const tooling = ['dev', 'test', 'bench', 'scripts'];
const forbidden = {
  domain: ['src', 'functions', ...tooling],
  functions: ['src', ...tooling],
  'index.js': tooling,
  'App.tsx': tooling,
  src: ['functions', ...tooling],
  'src/features': ['src/app'],
  'src/services': ['src/app', 'src/features'],
  'src/shared': ['src/app', 'src/features', 'src/services'],
  'src/theme': ['src/app', 'src/features', 'src/services', 'src/shared'],
  'src/config': ['src/app', 'src/features', 'src/services', 'src/shared'],
  dev: ['test', 'bench'],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'android/', 'ios/', 'test-results/'],
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}},
  },
  rules: {
    'no-void': ['error', {allowAsStatement: true}],
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: Object.entries(forbidden).map(([target, from]) => ({
          target,
          from,
        })),
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
      },
    },
    {
      files: ['domain/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react*', '@react*', 'firebase*', '@firebase/*']},
        ],
      },
    },
    {files: ['dev/browser/**'], rules: {'no-alert': 'off'}},
    {
      files: ['test/**', 'bench/**', 'scripts/**'],
      env: {node: true, browser: true, es2022: true, jest: true},
    },
  ],
};
