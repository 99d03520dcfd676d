// Ends the sign-in on this phone. Their books go. Their queue, a half-typed gift, unprinted slips
// and settings stay for their return.

import { selectUnsyncedCount } from '../queue/slice';
import { endSession } from './endings';
import { selectProfile, signedOut } from './slice';

/**
 * @param {string} [cause] why the server has ended it, as a key under `welcome` in the wording
 * @returns {Thunk}
 */
export const signOut =
  (cause) =>
  async (dispatch, getState, { auth, copies, notifier, reportError, sharing, values }) => {
    const profile = selectProfile(getState());
    if (!profile) return;
    dispatch(signedOut(cause && { cause, unsynced: selectUnsyncedCount(getState()) }));
    // Not awaited: Auth may be stuck on a dead link.
    auth.signOut().catch(reportError);
    const steps = [
      values.remove('session'),
      // Auth can lose its user while the server still lists the sign-in.
      copies.clear().then(() => cause === 'deleted' || dispatch(endSession(profile))),
      notifier.clear(),
      sharing.clear(),
    ];
    await Promise.all(steps.map((step) => step.catch(reportError)));
  };
