const path = require('node:path');

// Metro runs a module when it is first used, unless a default import of it has to be checked for
// being CommonJS. The app's own modules need no such check, so a screen loads only what it draws.
const OWN_MODULE = /^\.(?!.*\.\w+$)/;
const isOwnFile = (file = '') => /^(src|dev)\b/.test(path.relative(__dirname, file));
const importInterop = (source) => (OWN_MODULE.test(source) ? 'none' : 'babel');

module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Leaves the parts of Paper that the app does not use out of a release.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
  overrides: [
    {
      test: isOwnFile,
      plugins: [['@babel/plugin-transform-modules-commonjs', { importInterop }]],
    },
  ],
});
