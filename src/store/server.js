// Requests that need the network now. They say so when there is none, and notice an ended sign-in.

import { ensure } from '../../functions/domain/refusal';
import { selectHoldsMoney } from './outbox/slice';
import { linkChanged, selectOnline } from './phone';
import { signOut } from './session/signOut';
import { selectUid } from './session/slice';

/** Runs `request(services, uid)`. */
export const online = (request) => async (dispatch, getState, services) => {
  // It is tried even with no link: iOS can miss a link that came back while the app was away.
  const hadLink = selectOnline(getState());
  const uid = selectUid(getState());
  const { epoch } = getState().session;
  try {
    const answer = await request(services, uid);
    if (!hadLink) dispatch(linkChanged(true));
    return answer;
  } catch (error) {
    // While this phone changes the password, its own old token is refused too.
    const { session } = getState();
    const sameToken = session.profile?.id === uid && session.epoch === epoch && !session.renewing;
    if (error.code === 'signed-out' && sameToken) await dispatch(signOut({ unasked: true }));
    ensure(error.code !== 'unreachable' || selectOnline(getState()), 'offline');
    throw error;
  }
};

export const callServer = (name, data) => online(({ server }, uid) => server.call(name, data, uid));

/** For a step after which this phone's own waiting entries would come back as conflicts. */
export const callOnceSynced = (name, data) => (dispatch, getState) => {
  ensure(!selectHoldsMoney(getState(), data.eventId), 'sync-first');
  return dispatch(callServer(name, data));
};

/** Rules do not say why they refuse. This finds out whether it is because the sign-in has ended. */
export const checkSession = () => (dispatch) =>
  dispatch(callServer('checkSession')).catch(() => {});
