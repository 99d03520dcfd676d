// The list of levies and pledges, as it is shared with the family.

import { pledgeListOf } from '../../functions/domain/pledges';
import { pledgeText } from '../../src/documents/pledgeText';
import { aBookkeeper } from '../support/bookkeeper';
import { MORNING, anEvent } from '../support/books';

test('one’s extra covers nobody’s debt, a void takes a payment back, and a private pledge is in no sum', () => {
  const { act, gift, levy, book } = aBookkeeper();
  const [yaw, abena] = ['Yaw', 'Abena'].map((name) => levy(name, 50000));
  gift('Abena', { amountPesewas: 70000, pledgeId: abena });
  gift('Yaw', { amountPesewas: 20000, pledgeId: yaw });
  const contributionId = gift('Yaw', { amountPesewas: 20000, pledgeId: yaw });
  act('voidContribution', { contributionId, reason: 'Entered twice' });
  act('notePledge', { contributorName: 'Esi', amountPesewas: 900000, announce: 'name_only' });

  expect(pledgeText(anEvent(), pledgeListOf(book()).rows, MORNING).split('\n').slice(3)).toEqual([
    '1. Abena: paid 700.00 ✓',
    '2. Yaw: paid 200.00 of 500.00, owing 300.00',
    '',
    'Expected: GHS 1,000.00',
    'Paid: GHS 900.00',
    'Owing: GHS 300.00',
    'Private pledges and payments are left out.',
  ]);
});

test('a levy that was paid in private is left out', () => {
  const { gift, levy, book } = aBookkeeper();
  gift('Nana', { amountPesewas: 500000, pledgeId: levy('Nana', 20000), announce: 'name_only' });
  expect(pledgeText(anEvent(), pledgeListOf(book()).rows, MORNING)).not.toMatch(/Nana|5,000/);
});
