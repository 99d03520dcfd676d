// The Bluetooth library crashes on iOS without an accessory protocol, and iOS prints by its own dialog.

module.exports = {
  dependencies: {
    'react-native-bluetooth-classic': { platforms: { ios: null } },
  },
};
