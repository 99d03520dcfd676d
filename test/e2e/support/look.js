// Saves a screen to screenshots/, and checks it for accessibility and for text that spills sideways.

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Waits for some words, then saves and checks what is on the screen. */
export async function look(phone, name, ...words) {
  const { page } = phone;
  await phone.sees(...words);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  await page.screenshot({ path: `screenshots/${name}.png` });

  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
  const spilling = await page.evaluate(() =>
    [...document.querySelectorAll('[dir], input')]
      // A strip scrolls sideways, so only its frame must fit.
      .map((each) => each.closest('[data-testid="strip"]') ?? each)
      .filter(
        (each) => each.checkVisibility() && each.getBoundingClientRect().right > innerWidth + 1,
      )
      .map((each) => `spills: ${each.textContent}`),
  );
  expect.soft([...serious, ...spilling], name).toEqual([]);
}

export const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView());
