// Makes Android give up on a dead connection, which by default holds its requests for ever.

const { AndroidConfig, CodeGenerator, withMainApplication } = require('expo/config-plugins');

const CONNECT_SECONDS = 15;
const WRITE_SECONDS = 90;
// Longer than the longest silence of a working call: 300 seconds while an account is deleted.
const READ_SECONDS = 330;
// A connection is closed when a ping is still unanswered at the next one, and the answer can queue
// behind a download. At 50 kbit/s this leaves time for 560 kB.
const PING_SECONDS = 90;

const IMPORTS = [
  'java.util.concurrent.TimeUnit',
  'com.facebook.react.modules.network.OkHttpClientProvider',
];

// React Native's own builder brings the cache, and the cookie jar that expo/fetch insists on.
const FACTORY = `    OkHttpClientProvider.setOkHttpClientFactory {
      OkHttpClientProvider.createClientBuilder(this)
        .connectTimeout(${CONNECT_SECONDS}, TimeUnit.SECONDS)
        .writeTimeout(${WRITE_SECONDS}, TimeUnit.SECONDS)
        .readTimeout(${READ_SECONDS}, TimeUnit.SECONDS)
        .pingInterval(${PING_SECONDS}, TimeUnit.SECONDS)
        .build()
    }`;

/**
 * @param {import('expo/config').ExpoConfig} config
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = (config) =>
  withMainApplication(config, (mod) => {
    // This replaces what an earlier run inserted, and throws when the anchor is missing.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: AndroidConfig.CodeMod.addImports(mod.modResults.contents, IMPORTS, false),
      newSrc: FACTORY,
      tag: 'network-timeouts',
      anchor: /^\s*super\.onCreate\(\)\s*$/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });
