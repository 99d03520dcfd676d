// What the tests of the table and the microphone watch for.

import { expect } from '@playwright/test';

/** Gives a function that tells how many taps there have been since. */
export async function countTaps({ page }) {
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => (window.taps += 1), true);
  });
  return () => page.evaluate(() => window.taps);
}

/** Waits until the announcer's cards have these words, from the top down. */
export const lists = (phone, ...names) =>
  expect.poll(() => phone.rows('announcement')).toEqual(names.map(expect.stringContaining));
