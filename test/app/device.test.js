// What the device adapters decide, with the phone's side stood in for.

import { getStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Notifications from 'expo-notifications';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { NativeModules, PermissionsAndroid, Platform, Share } from 'react-native';
import Classic from 'react-native-bluetooth-classic';
import { device } from '../../src/services/device';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));
jest.mock('expo-document-picker');
jest.mock('expo-local-authentication');
jest.mock('expo-notifications', () => require('./notificationsMock'));
jest.mock('expo-print');
jest.mock('expo-sharing');

const { biometrics, bluetooth, clipboard, notifier, picker, sharing } = device;

describe('biometrics', () => {
  test.each([
    [true, true, true],
    [true, false, false],
    [false, true, false],
  ])('hardware %s and enrolment %s is %s', async (hardware, enrolled, expected) => {
    LocalAuthentication.hasHardwareAsync.mockResolvedValue(hardware);
    LocalAuthentication.isEnrolledAsync.mockResolvedValue(enrolled);
    expect(await biometrics.isEnrolled()).toBe(expected);
  });

  test('a phone with no screen lock says so', async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({
      success: false,
      error: 'not_enrolled',
    });
    await expect(biometrics.authenticate('Unlock Nkae')).rejects.toThrow('no-screen-lock');
  });

  test('cancelling does not pass', async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false });
    expect(await biometrics.authenticate('Unlock Nkae')).toBe(false);
  });
});

describe('notifier', () => {
  const { cancelScheduledNotificationAsync: cancel, scheduleNotificationAsync: schedule } =
    Notifications;
  const tapOn = (identifier) => ({ notification: { request: { identifier } } });

  test('shows now or later on a private channel', async () => {
    const [[channelId, channel]] = Notifications.setNotificationChannelAsync.mock.calls;
    expect(channel.lockscreenVisibility).toBe(Notifications.AndroidNotificationVisibility.PRIVATE);
    await notifier.show({ id: 'now', title: 'Nkae', body: 'New item' });
    await notifier.show({ id: 'later', title: 'Nkae', body: 'Not synced', afterSeconds: 600 });
    expect(schedule.mock.calls.flat()).toMatchObject([
      { identifier: 'now', trigger: { channelId } },
      { identifier: 'later', trigger: { channelId, type: 'timeInterval', seconds: 600 } },
    ]);
  });

  test('a cancel never overtakes the show before it', async () => {
    await Promise.all([notifier.show({ id: 'a', afterSeconds: 600 }), notifier.cancel('a')]);
    const turnOf = (call) => call.mock.invocationCallOrder.at(-1);
    expect(turnOf(cancel)).toBeGreaterThan(turnOf(schedule));
    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('a');
  });

  test('the tap that started the app is delivered once, and later taps as they come', () => {
    const { addNotificationResponseReceivedListener: listen, getLastNotificationResponse: last } =
      Notifications;
    const [remove, opened] = [jest.fn(), jest.fn()];
    listen.mockReturnValue({ remove });
    last.mockReturnValue(tapOn('cold'));
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      last.mockReturnValue(null),
    );

    notifier.onOpen(opened)();
    notifier.onOpen(opened);
    listen.mock.lastCall[0](tapOn('warm'));
    expect(opened.mock.calls).toEqual([['cold'], ['warm']]);
    expect(remove).toHaveBeenCalledTimes(1);
  });
});

describe('sharing', () => {
  const lastShared = () => new File(shareAsync.mock.lastCall[0]);

  test('a CSV keeps its name, its byte order mark and its letters', async () => {
    await sharing.shareCsv({ name: 'Ama.csv', text: '\ufeffɔ' });
    expect(lastShared().name).toBe('Ama.csv');
    expect([...(await lastShared().bytes())]).toEqual([0xef, 0xbb, 0xbf, 0xc9, 0x94]);
  });

  test('a workbook keeps its bytes, and is offered as Excel’s', async () => {
    await sharing.shareWorkbook({ name: 'Ama.xlsx', bytes: Uint8Array.of(0x50, 0x4b, 0, 0xff) });
    expect([...(await lastShared().bytes())]).toEqual([0x50, 0x4b, 0, 0xff]);
    expect(shareAsync.mock.lastCall[1].mimeType).toMatch(/spreadsheetml.sheet$/);
  });

  test('an image is written as bytes', async () => {
    await sharing.shareImage({ name: 'Receipt.png', base64: 'iVBORw==' });
    expect([...(await lastShared().bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });

  test('an A4 PDF replaces the last of its name, and clearing leaves no file', async () => {
    printToFileAsync.mockImplementation(async ({ html, width, height }) => {
      const printed = new File(Paths.cache, 'printed.pdf');
      printed.write(`${html} ${width}x${height}`);
      return { uri: printed.uri };
    });
    await sharing.sharePdf({ name: 'Receipt.pdf', html: 'valid' });
    await sharing.sharePdf({ name: 'Receipt.pdf', html: 'VOID' });
    expect(await lastShared().text()).toBe('VOID 595x842');

    await sharing.clear();
    await sharing.clear();
    expect(new Directory(Paths.cache).list()).toEqual([]);
  });

  describe('a slow PDF', () => {
    const RECEIPT = { name: 'Receipt.pdf', html: 'x'.repeat(20_000) };
    const STATEMENT = { name: 'Statement.pdf', html: 'x'.repeat(2_000_000) };
    const printed = () => new File(Paths.cache, 'slow.pdf');
    const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

    const printIn = (seconds) =>
      printToFileAsync.mockImplementationOnce(async () => {
        await new Promise((resolve) => setTimeout(resolve, seconds * 1000));
        printed().write('%PDF');
        return { uri: printed().uri };
      });

    beforeEach(() => {
      jest.useFakeTimers();
      shareAsync.mockClear();
    });
    afterEach(() => jest.useRealTimers());

    test.each([
      { ...RECEIPT, seconds: 15 },
      { ...STATEMENT, seconds: 240 },
    ])('$name is shared after $seconds seconds', async ({ seconds, ...page }) => {
      printIn(seconds);
      await Promise.all([sharing.sharePdf(page), pass(seconds)]);
      expect(lastShared().name).toBe(page.name);
    });

    test.each([
      { ...RECEIPT, seconds: 25 },
      { ...STATEMENT, seconds: 300 },
    ])('$name is refused within $seconds seconds', async ({ seconds, ...page }) => {
      const refused = jest.fn();
      printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
      sharing.sharePdf(page).catch(refused);
      await pass(seconds);
      expect(refused.mock.calls).toMatchObject([[{ name: 'Refusal', code: 'pdf-failed' }]]);
    });

    test('that comes too late opens no share sheet, and is deleted', async () => {
      printIn(60);
      await Promise.allSettled([sharing.sharePdf(RECEIPT), pass(61)]);
      expect(shareAsync).not.toHaveBeenCalled();
      expect(printed().exists).toBe(false);
    });
  });

  test('text goes to the share sheet as a message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
    await sharing.shareText('Thank you, Ɔpanyin');
    expect(Share.share).toHaveBeenCalledWith({ message: 'Thank you, Ɔpanyin' });
  });

  test('closing the print dialog is no failure, but a failed job is', async () => {
    expect(await sharing.printPage('<p>')).toBe(true);
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    expect(await sharing.printPage('<p>')).toBe(false);
    printAsync.mockRejectedValueOnce(new Error('job failed'));
    await expect(sharing.printPage('<p>')).rejects.toThrow('job failed');
  });
});

describe('picker', () => {
  function choose(text) {
    const copy = new File(Paths.cache, 'picked');
    copy.write(text);
    getDocumentAsync.mockResolvedValue({
      canceled: false,
      assets: [{ name: 'Gifts.csv', uri: copy.uri }],
    });
    return copy;
  }

  test('gives a file’s own name and bytes, and deletes only the copy that it asked for', async () => {
    const copy = choose('Aɔ');
    const { name, bytes } = await picker.pickFile(3);
    expect([name, [...bytes], copy.exists]).toEqual(['Gifts.csv', [0x41, 0xc9, 0x94], false]);
    expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: true });
  });

  test('neither reads nor keeps a file that is too large', async () => {
    const copy = choose('Kofi');
    expect(await picker.pickFile(3)).toEqual({ name: 'Gifts.csv', bytes: null });
    expect(copy.exists).toBe(false);
  });

  test('gives null when the user chooses none', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await picker.pickFile(3)).toBeNull();
  });
});

test('the clipboard is read only when asked', async () => {
  expect(getStringAsync).not.toHaveBeenCalled();
  getStringAsync.mockResolvedValue('Kɔfi 200');
  expect(await clipboard.readText()).toBe('Kɔfi 200');
});

describe('bluetooth', () => {
  /** As in the library's Java, connecting hands back a listed connection even when it is dead. */
  function standInPrinter({ link, reachable = true }) {
    const printer = { slips: [], dials: 0 };
    Object.assign(Classic, {
      isDeviceConnected: async () => Boolean(link),
      disconnectFromDevice: async () => (link = null),
      async connectToDevice() {
        if (link) return;
        printer.dials += 1;
        if (!reachable) throw new Error('unreachable');
        link = 'live';
      },
      async writeToDevice(_, data, encoding) {
        if (link !== 'live') throw new Error('Broken pipe');
        printer.slips.push(Buffer.from(data, encoding).toString());
      },
    });
    return printer;
  }

  test('loads where the native module is not linked, as on iOS', () => {
    expect(NativeModules.RNBluetoothClassic).toBeUndefined();
    jest.isolateModules(() => {
      const os = jest.replaceProperty(require('react-native').Platform, 'OS', 'ios');
      expect(require('../../src/services/device/bluetooth').bluetooth.supported).toBe(false);
      os.restore();
    });
  });

  test.each([
    [30, 'denied', true],
    [31, 'granted', true],
    [31, 'denied', false],
    [35, 'never_ask_again', false],
  ])('on API level %s, an answer of %s allows printing: %s', async (level, answer, allowed) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);
    expect(await bluetooth.requestPermission()).toBe(allowed);
  });

  test.each([null, 'stale'])('from a %s link, two slips take one connection', async (link) => {
    const printer = standInPrinter({ link });
    await bluetooth.write('AA', btoa('one'));
    await bluetooth.write('AA', btoa('two'));
    expect(printer).toEqual({ slips: ['one', 'two'], dials: 1 });
  });

  test('a printer that connects after the app has given up prints nothing', async () => {
    const printer = standInPrinter({ link: null });
    await bluetooth.write('AA', btoa('one'), { aborted: true });
    expect(printer).toEqual({ slips: [], dials: 1 });
  });

  test.each([null, 'stale'])('from a %s link, an absent printer is tried once', async (link) => {
    const printer = standInPrinter({ link, reachable: false });
    await expect(bluetooth.write('AA', btoa('one'))).rejects.toThrow('unreachable');
    expect(printer).toEqual({ slips: [], dials: 1 });
  });
});
