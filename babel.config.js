module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Leaves the parts of Paper that the app does not use out of a release.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
