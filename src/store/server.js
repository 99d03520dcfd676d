// Requests that need the network now. They say so when there is none, and notice an ended sign-in.

import { ensure } from '../../functions/domain/refusal';
import { linkChanged, selectOnline } from './phone/slice';
import { signOut } from './session/signOut';
import { selectProfile, selectSignInKey, selectUid } from './session/slice';
import { refreshWanted } from './sync/slice';

/** Epochs start again at each sign-out, so they alone do not tell a user's sign-ins apart. */
const selectSignIn = (state) => `${selectSignInKey(state)} ${selectProfile(state)?.sessionId}`;

/**
 * @template T
 * @param {(services: object, uid?: string) => Promise<T>} request
 * @returns {Thunk<Promise<T>>}
 */
export const online = (request) => async (dispatch, getState, services) => {
  // It is tried even with no link: iOS can miss a link that came back while the app was away.
  const hadLink = selectOnline(getState());
  const uid = selectUid(getState());
  const signIn = selectSignIn(getState());
  try {
    const answer = await request(services, uid);
    if (!hadLink) dispatch(linkChanged(true));
    return answer;
  } catch (error) {
    // While this phone changes the password, its own old token is refused too.
    const { session } = getState();
    const sameToken = selectSignIn(getState()) === signIn && !session.renewals.length;
    if (error.code === 'signed-out' && sameToken)
      await dispatch(signOut(session.unsure ?? 'ended'));
    ensure(error.code !== 'unreachable' || selectOnline(getState()), 'offline');
    throw error;
  }
};

/**
 * Makes the operation for an action that needs signal. The book of the event that it names is then
 * brought up to date.
 * @param {string} name a key of ACTIONS
 * @returns {Operation<object, Promise<any>>} whose thunk gives the server's result
 */
export const serverAction = (name) => (data) => async (dispatch, getState) => {
  const uid = selectUid(getState());
  const result = await dispatch(online(({ server }) => server.call(name, data, uid)));
  if (data?.eventId) dispatch(refreshWanted({ uid, eventIds: [data.eventId] }));
  return result;
};

/**
 * Rules do not say why they refuse. This finds out whether it is because the sign-in has ended.
 * @returns {Thunk<Promise<?object>>} the server's answer, or null for any failure
 */
export const checkSession = () => (dispatch) =>
  dispatch(serverAction('checkSession')()).catch(() => null);
