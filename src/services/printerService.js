// Sends slips to a paired Bluetooth printer, one at a time, and says why when it cannot.

import { fromByteArray } from 'base64-js';
import pLimit from 'p-limit';
import { Refusal, ensure } from '../../functions/domain/refusal';
import { withTimeout } from '../utils/withTimeout';

const TIMEOUT_MS = 20_000;

// A Sunmi terminal shows its own printer as a paired device of this name.
const BUILT_IN_NAME = 'InnerPrinter';

const notFound = () => new Refusal('printer-not-found');

/**
 * `list` and `print` refuse with `printer-permission`, `printer-bluetooth-off` or
 * `printer-not-found`.
 * @param {object} bluetooth the device adapter
 * @returns {{ supported: boolean, list, print }}
 */
export function createPrinterService(bluetooth) {
  const inTurn = pLimit(1);

  const reach = (work) =>
    withTimeout(work, TIMEOUT_MS, notFound).catch(() => {
      throw notFound();
    });

  /**
   * The paired devices, a terminal's own printer first.
   * @returns {Promise<{ address: string, name: string, builtIn: boolean }[]>}
   */
  async function list() {
    if (!bluetooth.supported) return [];
    // No time-out here: the user may take a while over the question.
    ensure(await bluetooth.requestPermission(), 'printer-permission');
    ensure(await reach(bluetooth.isOn()), 'printer-bluetooth-off');
    return (await reach(bluetooth.paired()))
      .map(({ address, name }) => ({ address, name, builtIn: name === BUILT_IN_NAME }))
      .sort((a, b) => b.builtIn - a.builtIn);
  }

  async function printNow(address, bytes) {
    const isPaired = (await list()).some((printer) => printer.address === address);
    if (!isPaired) throw notFound();
    // A connection that opens after the time-out must not print a slip that is listed as unprinted.
    const wait = new AbortController();
    await reach(bluetooth.write(address, fromByteArray(bytes), wait.signal)).finally(() =>
      wait.abort(),
    );
  }

  /**
   * Prints ESC/POS bytes once every earlier print has ended.
   * @param {string} address
   * @param {Uint8Array} bytes
   * @returns {Promise<void>}
   */
  const print = (address, bytes) => inTurn(() => printNow(address, bytes));

  return { supported: bluetooth.supported, list, print };
}
