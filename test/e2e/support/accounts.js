// Steps that several tests take with an account.

import { expect } from '@playwright/test';
import { FUNCTIONS_URL } from '../../../dev/addresses';
import { lastCodeOf } from '../../../dev/browser/Phone';
import { DAY_MS } from '../../../functions/domain/time';

export async function signInWithPassword(phone, number, password) {
  await phone.fill({ 'Phone number': number });
  await phone.tap('Use password');
  await phone.fill({ Password: password });
  await phone.tap('Sign in');
}

/** Unlike `phone.signIn`, it does not expect the app to open. */
export async function enterCode(phone, number) {
  await phone.fill({ Code: await phone.askForCode(number) });
  await phone.tap('Sign in');
}

export const leaveUnused = (world, { uid }, days) =>
  world.ctx.db.doc(`accounts/${uid}`).update({ usedAt: new Date(Date.now() - days * DAY_MS) });

export async function deleteOnTheWeb(page, number) {
  await page.goto(`${FUNCTIONS_URL}/privacy`);
  await page.getByRole('link', { name: 'Delete my account' }).click();
  await page.getByLabel('Phone number').fill(number);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Type DELETE').fill('DELETE');
  await page.getByLabel('Code').fill(lastCodeOf(number));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('status')).toContainText('Nkae no longer has an account');
}
