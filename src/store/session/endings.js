// Ends this phone's past sign-ins on the server. One left with no signal is remembered until it can
// be.

const NAME = 'endings';

/** Changes the stored list of `{ userId, sessionId }`, and returns it. */
const changeEndings =
  (change) =>
  (dispatch, getState, { values }) =>
    values.update(NAME, (endings) => change(endings ?? []));

const send =
  (ending) =>
  (dispatch, getState, { server }) =>
    server.call('signOutPhone', ending);

/** Never rejects: what is not sent now is sent when the app next starts or finds signal. */
export const sendEndings =
  () =>
  async (dispatch, getState, { reportError, values }) => {
    // If the list is damaged, Account can still sign the phone out.
    for (const ending of (await values.load(NAME).catch(() => null)) ?? []) {
      const others = (all) => all.filter(({ sessionId }) => sessionId !== ending.sessionId);
      await dispatch(send(ending))
        .then(() => dispatch(changeEndings(others)))
        .catch(reportError);
    }
  };

/**
 * Resolves once it is noted, without waiting for the server. On a full disk it is tried just once.
 * @param {Profile} profile @returns {Thunk}
 */
export const endSession =
  ({ id: userId, sessionId }) =>
  async (dispatch, getState, { reportError }) => {
    if (!sessionId) return;
    const ending = { userId, sessionId };
    await dispatch(changeEndings((all) => [...all, ending])).then(
      () => void dispatch(sendEndings()),
      () => void dispatch(send(ending)).catch(reportError),
    );
  };
