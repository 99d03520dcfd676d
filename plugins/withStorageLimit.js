// Raises AsyncStorage's limit on Android from 6 MB, so that stored books never crowd out the queue.

const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = mod.modResults.filter((item) => item.key !== key);
    mod.modResults.push({ type: 'property', key, value: String(megabytes) });
    return mod;
  });
