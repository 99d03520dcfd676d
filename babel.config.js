const path = require('node:path');

const isOwnFile = (file = '') => /^(src|dev)\b/.test(path.relative(__dirname, file));

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Leaves the parts of Paper that the app does not use out of a release.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
  overrides: [{ test: isOwnFile, plugins: [require.resolve('./plugins/lazyComponents')] }],
});
