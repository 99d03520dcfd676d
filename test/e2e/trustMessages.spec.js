// What people are told while the SMS gateway has a fault.

import { expect, test } from './support/fixtures';
import { look } from './support/look';

// The stand-in gateway always has a passing fault for this number.
const DURING_OUTAGE = '0244445030';
const NEXT_TRY = /had a fault\. Nkae keeps trying for 3 days, next at \d\d:\d\d\./;

test('Trust: a code that an outage stops is not blamed on the number', async ({ newPhone }) => {
  const phone = await newPhone();
  await phone.fill({ 'Phone number': DURING_OUTAGE });
  await phone.tap('Send code');
  await phone.sees(/The SMS service has a fault, so no code was sent/);
});

test('Trust: a message that will be tried again says so', async ({ funeral, world }) => {
  await world.record(funeral.eventId, funeral.agent, [{ contributorPhone: DURING_OUTAGE }]);
  const phone = await funeral.open();
  await phone.tap(/1 failed SMS/);
  await look(phone, 'attention-sms-waiting', NEXT_TRY);
  await phone.tap(/^Kofi Mensah/);
  await expect(phone.id('sms')).toContainText('Waiting');
  await expect(phone.id('sms')).toBeInViewport({ ratio: 1 });
  await look(phone, 'receipt-sms-waiting', NEXT_TRY);
  await phone.back(2);
  await phone.tap('Accounts', 'Thank-you SMS', 'Send to 1 contributor');
  await look(phone, 'accounts-thanks-waiting', /1 message is waiting/, 'Try again now');
});
