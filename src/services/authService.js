// The phone's Firebase sign-in.

import { signInWithCustomToken, signOut } from 'firebase/auth';
import { ensure } from '../../functions/domain/refusal';
import { reach } from './reach';

export function createAuthService(firebase) {
  return {
    signIn: (token) => reach(signInWithCustomToken(firebase().auth, token)),

    signOut: () => signOut(firebase().auth),

    /**
     * Resolves once requests will carry this user's token. Without this the SDK sends them with no
     * token when it cannot refresh one, and a bad link would pass for an ended sign-in.
     */
    async ready(uid, { renew = false } = {}) {
      const { auth } = firebase();
      await reach(auth.authStateReady());
      ensure(auth.currentUser?.uid === uid, 'signed-out');
      await reach(auth.currentUser.getIdToken(renew));
    },
  };
}
