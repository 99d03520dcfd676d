// Stand-ins for the adapters in src/services/device, which only a phone can run.

import { toByteArray } from 'base64-js';
import { desk } from './desk';

const secureKey = (key) => `secure store/${key}`;

const withdraw = (id) =>
  desk.set({ notifications: desk.state.notifications.filter((each) => each.id !== id) });

let openNotification = () => {};

let backgroundWork;

/** Resolves to what the phone would be told. */
async function runBackgroundTask() {
  try {
    await backgroundWork();
    return 'success';
  } catch {
    return 'failed';
  }
}

const share = async (name, content, type) =>
  desk.add('files', { name, blob: new Blob([content], { type }) });

/** The browser's own file dialog. */
async function pickFile(mostBytes) {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  await new Promise((resolve) => {
    Object.assign(input, { onchange: resolve, oncancel: resolve }).click();
  });
  const [file] = input.files;
  if (!file) return null;
  const bytes = file.size > mostBytes ? null : new Uint8Array(await file.arrayBuffer());
  return { name: file.name, bytes };
}

export const device = {
  picker: { pickFile },

  clipboard: { readText: async () => desk.state.copied },

  biometrics: {
    isEnrolled: async () => desk.state.enrolled,
    authenticate: (text) =>
      new Promise((resolve) => desk.set({ prompt: { text, resolve } })).finally(() =>
        desk.set({ prompt: null }),
      ),
  },

  secureStore: {
    get: async (key) => localStorage.getItem(secureKey(key)),
    set: async (key, value) => localStorage.setItem(secureKey(key), value),
    remove: async (key) => localStorage.removeItem(secureKey(key)),
  },

  notifier: {
    requestPermission: async () => true,
    async show(notification) {
      withdraw(notification.id);
      desk.add('notifications', { ...notification, open: () => openNotification(notification.id) });
    },
    cancel: async (id) => withdraw(id),
    clear: async () => desk.set({ notifications: [] }),
    onOpen(callback) {
      openNotification = callback;
      return () => {
        openNotification = () => {};
      };
    },
  },

  haptics: { saved() {} },

  keepAwake: { hold: () => desk.set({ awake: true }), release: () => desk.set({ awake: false }) },

  screenGuard: { set: async (hidden) => desk.set({ screenHidden: hidden }) },

  sharing: {
    shareCsv: ({ name, text }) => share(name, text, 'text/csv'),
    shareImage: ({ name, base64 }) => share(name, toByteArray(base64), 'image/png'),
    shareWorkbook: ({ name, bytes }) => share(name, bytes, 'application/octet-stream'),
    shareText: (text) => share('Text', text, 'text/plain'),
    // A phone turns this page into the PDF. Here the browser's own Print does.
    sharePdf: ({ name, html }) => share(name, html, 'text/html'),
    printPage: (html) => share('Printed page', html, 'text/html').then(() => true),
    clear: async () => desk.set({ files: [] }),
  },

  bluetooth: {
    supported: true,
    requestPermission: async () => desk.state.bluetoothAllowed,
    isOn: async () => desk.state.bluetoothOn,
    paired: async () => [
      { address: '66:22:4A:10:9C:01', name: 'MTP-II' },
      { address: '00:11:22:33:44:55', name: 'InnerPrinter' },
    ],
    async write(address, base64) {
      if (!desk.state.printerOn) throw new Error(`Could not connect to ${address}`);
      desk.add('slips', base64);
    },
  },

  backgroundTask: {
    define(work) {
      backgroundWork = work;
    },
    async setWanted(wanted) {
      if (wanted && !backgroundWork) throw new Error('The background task is not defined');
      desk.set({ backgroundTask: wanted ? runBackgroundTask : null });
    },
  },
};
