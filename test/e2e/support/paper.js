// Reads what leaves the app: QR codes, slips, spreadsheets and the Verify page.

import { expect } from '@playwright/test';
import jsQR from 'jsqr';
import { parse } from 'papaparse';
import { PNG } from 'pngjs';
import { decodeSlip } from '../../../dev/standIns/decodeSlip';

export function readQr(png) {
  const { data, width, height } = PNG.sync.read(png);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

export async function qrOnScreen(phone) {
  const code = phone.role('img', /^QR code/).locator('svg');
  return readQr(await code.screenshot());
}

/** Takes the slip that the printer was sent, as its lines and its QR's link. */
export async function printedSlip(phone) {
  await expect.poll(() => phone.desk('slips')).toHaveLength(1);
  const blocks = decodeSlip(Buffer.from((await phone.desk('slips'))[0], 'base64'));
  await phone.setDesk({ slips: [] });
  return {
    text: blocks.map(({ text = '' }) => text.trim()).join('\n'),
    link: blocks.find(({ qr }) => qr)?.qr,
  };
}

export const csvRows = (bytes) =>
  parse(bytes.toString(), { header: true, skipEmptyLines: true }).data;

export const csvTotal = (rows) =>
  rows.reduce((sum, row) => sum + Math.round(100 * Number(row['Amount (GHS)'])), 0);

/** The words of a public page, as a giver's own phone would show them. */
export async function publicPage(browser, link) {
  const page = await browser.newPage({ javaScriptEnabled: false });
  await page.goto(link);
  const text = await page.locator('main').innerText();
  await page.close();
  return text;
}
