// The phone's Firebase sign-in.

import { signInWithCustomToken, signOut } from 'firebase/auth';
import pLimit from 'p-limit';
import { ensure } from '../../functions/domain/refusal';
import { reach } from './requests';

/** @param {() => FirebaseClients} firebase @returns {{ signIn, signOut, tokenOf }} */
export function createAuthService(firebase) {
  // Auth keeps whichever user it hears of last, so a slow sign-in would displace the next person's.
  const inTurn = pLimit(1);

  return {
    /**
     * Keeps the token only if `isWanted()` both before Auth is asked and once it has answered.
     * @param {string} token a custom token from the server
     * @param {() => boolean} isWanted
     * @returns {Promise<void>}
     */
    signIn: (token, isWanted) =>
      inTurn(async () => {
        if (!isWanted()) return;
        await reach(signInWithCustomToken(firebase().auth, token));
        if (!isWanted()) await reach(signOut(firebase().auth));
      }),

    signOut: () => signOut(firebase().auth),

    /**
     * This user's token. Firestore's requests wait for it too: the SDK would send them with none if
     * it could not refresh one, and a bad link would pass for a refusal.
     * @param {string} uid
     * @param {{ renew?: boolean }} [options]
     * @returns {Promise<string>}
     */
    async tokenOf(uid, { renew = false } = {}) {
      const { auth } = firebase();
      await reach(auth.authStateReady());
      ensure(auth.currentUser?.uid === uid, 'signed-out');
      return reach(auth.currentUser.getIdToken(renew));
    },
  };
}
