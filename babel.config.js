module.exports = (api) => ({
  presets: ['babel-preset-expo'],
  // Imports each part of Paper by itself, so that starting the app does not run the whole library.
  plugins: api.env('production') ? ['react-native-paper/babel'] : [],
});
