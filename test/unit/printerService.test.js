// The printer service over a Bluetooth adapter that refuses, fails and hangs.

import { createPrinterService } from '../../src/services/printerService';

const POCKET = { address: '66:22:AA:01:02:03', name: 'MTP-II' };
const SUNMI = { address: '00:11:22:33:44:55', name: 'InnerPrinter' };
const BYTES = Uint8Array.from({ length: 256 }, (_, byte) => byte);

const never = () => new Promise(() => {});
const after = (ms, value) => new Promise((resolve) => setTimeout(resolve, ms, value));

function setUp(overrides) {
  const bluetooth = {
    supported: true,
    requestPermission: async () => true,
    isOn: async () => true,
    paired: jest.fn(async () => [POCKET, SUNMI]),
    write: jest.fn(async () => {}),
    ...overrides,
  };
  return { bluetooth, printers: createPrinterService(bluetooth) };
}

/** Runs the clock out, and gives `done` or the refusal's code for each piece of work. */
async function outcomes(...work) {
  const settled = Promise.allSettled(work);
  await jest.runAllTimersAsync();
  return (await settled).map(({ reason }) => (reason ? reason.code : 'done'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("lists a terminal's own printer first", async () => {
  expect(await setUp().printers.list()).toEqual([
    { ...SUNMI, builtIn: true },
    { ...POCKET, builtIn: false },
  ]);
});

test('every byte reaches the printer unchanged', async () => {
  const { bluetooth, printers } = setUp();
  await printers.print(POCKET.address, BYTES);
  expect(bluetooth.write.mock.calls).toEqual([
    [POCKET.address, Buffer.from(BYTES).toString('base64'), expect.any(AbortSignal)],
  ]);
});

test.each([
  ['printer-permission', { requestPermission: async () => false }],
  ['printer-bluetooth-off', { isOn: async () => false }],
])('refuses with %s before touching a device', async (code, overrides) => {
  const { bluetooth, printers } = setUp(overrides);
  expect(await outcomes(printers.list(), printers.print(POCKET.address, BYTES))).toEqual([
    code,
    code,
  ]);
  expect(bluetooth.paired).not.toHaveBeenCalled();
});

test.each([
  ['it is no longer paired', { paired: async () => [SUNMI] }],
  ['the phone has no Bluetooth Classic', { supported: false }],
  ['the list of devices never comes', { paired: never }],
])('a printer is not found when %s', async (_, overrides) => {
  const { bluetooth, printers } = setUp(overrides);
  expect(await outcomes(printers.print(POCKET.address, BYTES))).toEqual(['printer-not-found']);
  expect(bluetooth.write).not.toHaveBeenCalled();
});

test.each([
  ['fails', () => Promise.reject(new Error('socket might closed or timeout'))],
  ['hangs', never],
])('a write that %s is not found, and the next slip still prints', async (_, write) => {
  const { bluetooth, printers } = setUp();
  bluetooth.write.mockImplementationOnce(write);
  const print = () => printers.print(POCKET.address, BYTES);
  expect(await outcomes(print(), print())).toEqual(['printer-not-found', 'done']);
  expect(bluetooth.write.mock.calls[0][2].aborted).toBe(true);
});

test('the user may take minutes over the permission', async () => {
  const { printers } = setUp({ requestPermission: () => after(300_000, true) });
  expect(await outcomes(printers.print(POCKET.address, BYTES))).toEqual(['done']);
});

test('slow slips print one after another, and waiting is not held against them', async () => {
  const steps = [];
  const { printers } = setUp({
    async write(_, base64) {
      steps.push(`<${atob(base64)}`);
      await after(15_000);
      steps.push('>');
    },
  });
  const prints = ['a', 'b', 'c'].map((slip) => printers.print(POCKET.address, Buffer.from(slip)));
  expect(await outcomes(...prints)).toEqual(['done', 'done', 'done']);
  expect(steps.join('')).toBe('<a><b><c>');
});
