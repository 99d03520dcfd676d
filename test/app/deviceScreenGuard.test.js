// Runs expo-screen-capture's own JavaScript over a stand-in for its native side.

const missingActivity = () =>
  Object.assign(new Error('No activity'), { code: 'ERR_MISSING_ACTIVITY' });

/** As in the library's Kotlin, the flag belongs to one activity, and there may be none. */
function startApp(os) {
  jest.resetModules();
  const { AppState, Platform } = require('react-native');
  jest.replaceProperty(Platform, 'OS', os);

  const phone = { activity: { secure: false }, blur: 0 };
  const setFlag = (secure) =>
    jest.fn(async () => {
      if (!phone.activity) throw missingActivity();
      phone.activity.secure = secure;
    });
  const native = {
    preventScreenCapture: setFlag(true),
    allowScreenCapture: setFlag(false),
    enableAppSwitcherProtection: async (blur) => (phone.blur = blur),
    disableAppSwitcherProtection: async () => (phone.blur = 0),
  };
  const core = require('expo-modules-core');
  const { requireNativeModule } = core;
  core.requireNativeModule = (name) =>
    name === 'ExpoScreenCapture' ? native : requireNativeModule(name);

  function comeToFront() {
    phone.activity ??= { secure: false };
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
    return new Promise(setImmediate);
  }

  const { screenGuard } = require('../../src/services/device/screenGuard');
  return { screenGuard, phone, native, comeToFront };
}

describe('on Android', () => {
  test('one call shows the screen again, however many hid it', async () => {
    const { screenGuard, phone, comeToFront } = startApp('android');
    await screenGuard.set(true);
    await screenGuard.set(true);
    await comeToFront();
    expect(phone.activity.secure).toBe(true);

    await screenGuard.set(false);
    expect(phone.activity.secure).toBe(false);
    await comeToFront();
    expect(phone.activity.secure).toBe(false);
  });

  test.each([
    [true, true, false],
    [true, false, true],
  ])('of the overlapping calls %s, %s and %s, the last wins', async (...calls) => {
    const { screenGuard, phone } = startApp('android');
    await Promise.all(calls.map((hidden) => screenGuard.set(hidden)));
    expect(phone.activity.secure).toBe(calls.at(-1));
  });

  test('a recreated activity is hidden too, and the flag is never lifted for it', async () => {
    const { screenGuard, phone, native, comeToFront } = startApp('android');
    await screenGuard.set(true);
    phone.activity = null;
    await comeToFront();
    expect(phone.activity.secure).toBe(true);
    expect(native.allowScreenCapture).not.toHaveBeenCalled();
  });

  test('a call with no activity takes effect when the app is opened', async () => {
    const { screenGuard, phone, comeToFront } = startApp('android');
    phone.activity = null;
    await screenGuard.set(false);
    await screenGuard.set(true);
    await comeToFront();
    expect(phone.activity.secure).toBe(true);
  });

  test('any other failure reaches the caller, and later calls still work', async () => {
    const { screenGuard, phone, native } = startApp('android');
    await screenGuard.set(true);
    native.preventScreenCapture.mockRejectedValueOnce(new Error('no window'));
    await expect(screenGuard.set(true)).rejects.toThrow('no window');
    await screenGuard.set(false);
    expect(phone.activity.secure).toBe(false);
  });
});

test('iOS blurs the app switcher fully, and still lets a receipt be captured', async () => {
  const { screenGuard, phone, native } = startApp('ios');
  await screenGuard.set(true);
  expect(phone.blur).toBe(1);
  expect(native.preventScreenCapture).not.toHaveBeenCalled();
  await screenGuard.set(false);
  expect(phone.blur).toBe(0);
});
