// Ends this phone's past sign-ins on the server. One left with no signal is remembered until it can be.

const NAME = 'endings';

/** Changes the stored list of `{ userId, sessionId }`, and returns it. */
const changeEndings =
  (change) =>
  (dispatch, getState, { values }) =>
    values.update(NAME, (endings) => change(endings ?? []));

/** Never rejects: what is not sent now is sent when the app next starts or finds signal. */
export const sendEndings =
  () =>
  async (dispatch, getState, { server, values }) => {
    try {
      for (const ending of (await values.load(NAME)) ?? []) {
        await server.call('signOutPhone', ending);
        await dispatch(
          changeEndings((all) => all.filter(({ sessionId }) => sessionId !== ending.sessionId)),
        );
      }
    } catch {
      // There is no signal, or the list is damaged. Account can still sign such a phone out.
    }
  };

/** Resolves once it is noted, without waiting for the server. */
export const endSession =
  ({ id: userId, sessionId }) =>
  async (dispatch) => {
    if (!sessionId) return;
    await dispatch(changeEndings((all) => [...all, { userId, sessionId }]));
    dispatch(sendEndings());
  };
