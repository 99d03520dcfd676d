// Answers that arrive late or are cut short.

import { transact } from '../../functions/src/common/store';
import { createStore } from '../../src/store';
import { selectProfile, signedIn } from '../../src/store/session/slice';
import { keepProfile } from '../../src/store/session/operations';

test('a profile from before the user gave their name does not take it away', async () => {
  const store = createStore({});
  const profile = { id: 'ama', phone: '+233241234567', displayName: 'Ama', hasPassword: false };
  store.dispatch(signedIn({ profile, items: [], locks: false }));
  await store.dispatch(keepProfile({ ...profile, displayName: '' }));
  expect(selectProfile(store.getState())).toEqual(profile);
});

test('a transaction starts over if it was closed under it, and not after any other error', async () => {
  const runTransaction = jest
    .fn()
    .mockRejectedValueOnce(new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'))
    .mockRejectedValue(new Error('not-allowed'));
  await expect(transact({ db: { runTransaction } }, () => {})).rejects.toThrow('not-allowed');
  expect(runTransaction).toHaveBeenCalledTimes(2);
});
