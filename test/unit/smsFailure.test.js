// What the screens say of a failed message.

import { describeFailure } from '../../src/components/receipt/smsFailure';

const failed = { status: 'failed', purpose: 'receipt', error: 'no-funds' };
const waiting = { ...failed, dueAt: Date.parse('2027-01-09T14:05Z') };

test.each([
  ['one that waits', waiting, 'recorded', 'waiting', /no credit\. .* next at 14:05\.$/],
  ['a void notice that waits', { ...waiting, purpose: 'void' }, 'void', 'waiting', /14:05/],
  ['a receipt voided while it waits', waiting, 'void', 'failed', /^It was stopped/],
  ['one that was given up', failed, 'recorded', 'failed', /no credit\.$/],
])('%s', (_, message, entryStatus, status, text) => {
  expect(describeFailure(message, { status: entryStatus })).toEqual({
    status,
    text: expect.stringMatching(text),
  });
});
