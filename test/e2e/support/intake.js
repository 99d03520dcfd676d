// Steps that bring money into the books by another way than the table.

import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';

export const LONG_NAME =
  'Nana Ɔsɛe Bonsu Owusu-Ansah Acheampong II and the Elders of the Asante Akyem Methodist Women’s Fellowship of Old Tafo';

export const caseFile = (name) => ({ name, bytes: readFileSync(`test/cases/gift-lists/${name}`) });

/** From the dashboard. */
export const bringIn = (phone, way) => phone.tap('Bring in', new RegExp(`^${way}`));

export async function chooseFile(phone, { name, bytes }) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap('Choose a file');
  const buffer = Buffer.from(bytes);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

export async function paste(phone, text, button = 'Paste') {
  await phone.setDesk({ copied: String(text) });
  await phone.tap(button);
}

/** Waits for the server's total, in cedis. */
export const totalBecomes = (funeral, cedis) =>
  expect.poll(async () => (await funeral.event()).summary.totalPesewas / 100).toBe(cedis);
