// Rebuilds a crash report from an allow-list, since no pattern can find a person's name in text.

const EVENT_KEYS = [
  'event_id',
  'timestamp',
  'level',
  'platform',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
// A device's `name` is often its owner's.
const DEVICE_KEYS = [
  'manufacturer',
  'model',
  'memory_size',
  'free_memory',
  'free_storage',
  'online',
];

const ERROR_CLASS = /^([A-Za-z]*(Error|Exception)|Refusal)$/;
// Such as `amount-too-precise`, `functions/http-403` or `ERR_PRINT_INCOMPLETE`.
const ERROR_CODE = /^([a-z]+([/-][a-z]+)*|functions\/http-\d{3}|ERR(_[A-Z]+)+)$/;
// Auth makes a code of its server's whole message, as in `auth/api-key-not-valid.-please-pass-…`.
const AUTH_CODE = /^auth\/[a-z]+(-[a-z]+)*/;
const BUNDLES = ['app:///index.android.bundle', 'app:///main.jsbundle'];

const pick = (source, keys) =>
  Object.fromEntries(Object.entries(source ?? {}).filter(([key]) => keys.includes(key)));

// A line of a message can be misread as a frame, so only positions go. The source map names them.
const scrubFrames = (frames = []) =>
  frames
    .filter((frame) => BUNDLES.includes(frame.filename) && frame.lineno && frame.colno)
    .map((frame) => pick(frame, ['filename', 'lineno', 'colno', 'in_app']));

const scrubException = ({ type, mechanism, stacktrace }, code) => ({
  type: ERROR_CLASS.test(type) ? type : 'Error',
  value: typeof code === 'string' && ERROR_CODE.test(code) ? code : 'Message withheld',
  mechanism: mechanism && pick(mechanism, ['type', 'handled']),
  stacktrace: { frames: scrubFrames(stacktrace?.frames) },
});

/**
 * Keeps what failed, where in the code, in which build and on what kind of phone.
 * @param {object} event a Sentry event
 * @param {unknown} [error] what was thrown; its `code` stands in for its message
 * @returns {object} the Sentry event to send
 */
export function scrubEvent(event, error) {
  const code = error instanceof Error ? (AUTH_CODE.exec(error.code)?.[0] ?? error.code) : null;
  // Sentry lists an error's causes first, and the error itself last.
  const chain = event.exception?.values ?? [];
  return {
    ...pick(event, EVENT_KEYS),
    contexts: {
      os: pick(event.contexts?.os, ['name', 'version']),
      device: pick(event.contexts?.device, DEVICE_KEYS),
    },
    exception: {
      values: chain.map((link, at) => scrubException(link, at === chain.length - 1 ? code : null)),
    },
  };
}
