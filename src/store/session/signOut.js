// Ends the sign-in on this phone. The user's queue stays for their return; nothing else of theirs does.

import { forgetLock } from './lock';
import { selectUnsyncedCount } from '../queue/slice';
import { selectUid, signedOut } from './slice';

export const signOut =
  ({ unasked = false } = {}) =>
  async (dispatch, getState, { auth, copies, notifier, reportError, sharing, values }) => {
    const uid = selectUid(getState());
    if (!uid) return;
    dispatch(signedOut(unasked ? { unsynced: selectUnsyncedCount(getState()) } : null));
    // Not awaited: Auth may be stuck on a dead link.
    auth.signOut().catch(reportError);
    const steps = [
      values.remove('session'),
      copies.clear(),
      dispatch(forgetLock(uid)),
      notifier.clear(),
      sharing.clear(),
    ];
    await Promise.all(steps.map((step) => step.catch(reportError)));
  };
