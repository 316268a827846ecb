module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  globals: {atob: 'readonly'},
  ignorePatterns: [
    'android/',
    'build/',
    'ios/',
    'server/.venv/',
    'src/api/schema.d.ts',
  ],
  rules: {
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
  },
  overrides: [
    {
      files: ['*.config.js', 'dev/**', 'e2e/**', 'scripts/**', 'test/**'],
      env: {node: true},
    },
    {
      files: ['src/**'],
      // A phone refuses a string outside Text, which the browser preview accepts.
      rules: {
        'react-native/no-raw-text': ['error', {skip: ['AppText']}],
      },
    },
    {files: ['dev/**', 'e2e/**'], env: {browser: true}},
    {files: ['test/**'], env: {jest: true}},
  ],
};
