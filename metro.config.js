// Expo's bundler settings, with the ids that tie Sentry's reports to their source maps.

const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// A module is run when it is first used, so that starting the app runs only the first screen's.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Paper would bring in the whole icon font if it could find it. It draws with the app's own.
config.resolver.blockList = [
  ...config.resolver.blockList,
  /vector-icons[\\/]MaterialCommunityIcons\.js$/,
];

// Its resolvers would `require` one build of it and the app `import` another, and both would ship.
const { resolveRequest } = config.resolver;
config.resolver.resolveRequest = (context, name, platform) =>
  resolveRequest(
    name === 'react-hook-form' ? { ...context, isESMImport: true } : context,
    name,
    platform,
  );

module.exports = config;
