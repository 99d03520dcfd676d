// Signs in as a phone does, and finds out whether a sign-in still works.

import { doc, getDoc } from 'firebase/firestore/lite';
import { outcomeOf } from '../support/server';

/** Asks for a code, and sends it with `data` to `verifyCode`, or with a password to `resetPassword`. */
export async function byCode(world, phone, data = {}) {
  await world.call('requestCode', { phone });
  const code = world.sent.at(-1).text.slice(0, 6);
  const name = data.password ? 'resetPassword' : 'verifyCode';
  return world.holderOf(await world.call(name, { phone, code, ...data }));
}

export const byPassword = (world, phone, password, data) =>
  world.call('signInWithPassword', { phone, password, ...data }).then(world.holderOf);

export const LIVE = { actions: 'ok', rules: 'ok' };
export const ENDED = { actions: 'signed-out', rules: 'permission-denied' };

/** What each holder's token meets: LIVE, ENDED, or a mixture if the server and the rules disagree. */
export const statesOf = (world, ...holders) =>
  Promise.all(
    holders.map(async (holder) => ({
      rules: await outcomeOf(getDoc(doc(world.clientOf(holder), 'users', holder.uid))),
      actions: await outcomeOf(holder.call('checkSession')),
    })),
  );

/** Ends a holder's sign-in, at the asking of `caller`. */
export const signOut = (caller, { uid, claims }) =>
  caller.call('signOutPhone', { userId: uid, sessionId: claims.gen });
