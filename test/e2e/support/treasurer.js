// Steps that a treasurer takes on the accounts' screens, and readers for what they share.

import { expect } from '@playwright/test';
import { sheetsIn } from '../../support/sheets';

/** Chooses a party in a picker. `name` is typed, for "Someone else" or "Someone's own money". */
export async function pick(phone, label, party, name) {
  await phone.tap(new RegExp(`^${label}: `));
  await phone.role('radio', new RegExp(`^${party}`), phone.page.getByRole('dialog')).click();
  if (name) await phone.fill({ [`${label}: name`]: name });
}

/** Taps a form's button, and waits for the form to close. */
export async function saveForm(phone, button = 'Save') {
  await phone.tap(button);
  await expect(phone.button(button)).toHaveCount(0);
}

/** The three figures at the top of Accounts. */
export async function expectAccounts(phone, inHand, owed, surplus) {
  await expect(phone.id('in-hand')).toContainText(`In hand${inHand}`);
  await expect(phone.id('owed')).toContainText(`Still owed${owed}`);
  await expect(phone.id('surplus')).toHaveText(surplus);
}

/** Takes the sum that each name should have beside it, in the rows with a test id. */
export async function expectRows(phone, id, sums) {
  for (const [name, sum] of Object.entries(sums)) {
    await expect(phone.card(id, name)).toContainText(`${name}${sum}`);
  }
}

/** From Accounts, shares one of the statement's forms and takes the file. */
export async function shareAccounts(phone, form, recipient) {
  await phone.tap('Statement');
  if (recipient) await phone.choose(recipient);
  await phone.confirm(new RegExp(`^${form}`));
  return phone.sharedFile();
}

/** A statement's words on one line. With a `name`, its pages are saved to screenshots/. */
export async function readStatement(page, { bytes }, name) {
  await page.setContent(bytes.toString());
  if (name) await page.pdf({ path: `screenshots/${name}.pdf`, preferCSSPageSize: true });
  return (await page.locator('body').innerText()).replace(/\s+/g, ' ');
}

/** From Accounts, shares the workbook and gives its rows by sheet. */
export const shareWorkbook = async (phone) =>
  sheetsIn((await shareAccounts(phone, 'Excel workbook')).bytes);
