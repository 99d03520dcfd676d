// The phone's Firebase sign-in.

import { signInWithCustomToken, signOut } from 'firebase/auth';
import { ensure } from '../../functions/domain/refusal';
import { reach } from './requests';

export function createAuthService(firebase) {
  return {
    signIn: (token) => reach(signInWithCustomToken(firebase().auth, token)),

    signOut: () => signOut(firebase().auth),

    /**
     * This user's token. Firestore's requests wait for it too: the SDK would send them with none if
     * it could not refresh one, and a bad link would pass for a refusal.
     */
    async tokenOf(uid, { renew = false } = {}) {
      const { auth } = firebase();
      await reach(auth.authStateReady());
      ensure(auth.currentUser?.uid === uid, 'signed-out');
      return reach(auth.currentUser.getIdToken(renew));
    },
  };
}
