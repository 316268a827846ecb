const path = require('path');

const SOURCE_DIRECTORIES = [
  'api',
  'components',
  'constants',
  'hooks',
  'kiosk',
  'navigation',
  'providers',
  'screens',
  'store',
  'translations',
  'utils',
];

const alias = Object.fromEntries(
  SOURCE_DIRECTORIES.map(name => [
    `@${name}`,
    path.join(__dirname, 'src', name),
  ]),
);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [['module-resolver', {alias}], './scripts/inlineApiUrl'],
};
