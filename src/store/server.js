// Requests that need the network now. They say so when there is none, and notice an ended sign-in.

import { ensure } from '../../functions/domain/refusal';
import { linkChanged, selectOnline } from './phone/slice';
import { signOut } from './session/signOut';
import { selectProfile, selectSignInKey, selectUid } from './session/slice';
import { refreshWanted } from './sync/slice';

/** Epochs start again at each sign-out, so they alone do not tell a user's sign-ins apart. */
const selectSignIn = (state) => `${selectSignInKey(state)} ${selectProfile(state)?.sessionId}`;

/** Runs `request(services, uid)`. */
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
 * Makes the operation for an action that needs signal: a function from its input to a thunk. The
 * book of the event that it names is then brought up to date.
 */
export const serverAction = (name) => (data) => async (dispatch, getState) => {
  const uid = selectUid(getState());
  const result = await dispatch(online(({ server }) => server.call(name, data, uid)));
  if (data?.eventId) dispatch(refreshWanted({ uid, eventIds: [data.eventId] }));
  return result;
};

/** Rules do not say why they refuse. This finds out whether it is because the sign-in has ended. */
export const checkSession = () => (dispatch) =>
  dispatch(serverAction('checkSession')()).catch(() => null);
