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

function readSlip(base64) {
  const blocks = decodeSlip(Buffer.from(base64, 'base64'));
  return {
    text: blocks.map(({ text = '' }) => text.trim()).join('\n'),
    link: blocks.find(({ qr }) => qr)?.qr,
  };
}

/** Takes the slips that the printer was sent, oldest first, as their lines and QR links. */
export async function printedSlips(phone, count) {
  await expect.poll(() => phone.desk('slips')).toHaveLength(count);
  const slips = await phone.desk('slips');
  await phone.setDesk({ slips: [] });
  return slips.map(readSlip).reverse();
}

export const printedSlip = async (phone) => (await printedSlips(phone, 1))[0];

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
