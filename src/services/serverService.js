// Calls Nkae's Cloud Functions.

import { httpsCallable } from 'firebase/functions';
import { reach } from './reach';

// These work through a whole ledger.
const LONG_CALLS = { deleteAccount: 300_000, sendThanks: 120_000 };

export function createServerService(firebase, auth) {
  return {
    /** `uid` is the user to call as, if one is signed in. */
    async call(name, data, uid) {
      const timeout = LONG_CALLS[name];
      const send = () => httpsCallable(firebase().functions, name, { timeout })(data);
      // After its clock is set back, a phone holds on to a token that has expired.
      const sendRenewed = async (error) => {
        if (!uid || error.code !== 'functions/unauthenticated' || error.details) throw error;
        await auth.ready(uid, { renew: true });
        return send();
      };
      if (uid) await auth.ready(uid);
      return (await reach(send().catch(sendRenewed), timeout)).data;
    },
  };
}
