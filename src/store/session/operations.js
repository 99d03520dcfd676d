// Signing in, and the account's own settings.

import { LIMITS } from '../../../functions/domain/limits';
import { Refusal, ensure } from '../../../functions/domain/refusal';
import { saveValue } from '../phone/operations';
import { selectOnline } from '../phone/slice';
import { selectUnreadable, selectWaiting } from '../queue/slice';
import { checkSession, serverAction } from '../server';
import { endSession } from './endings';
import { profileChanged, renewalBegan, renewalEnded, selectProfile, selectUid } from './slice';
import { claimStorage, enter, forgetAccount } from './start';

/**
 * @template Input
 * @typedef {(input: Input, isPresent?: () => boolean) => Thunk} SignInOperation
 */

/**
 * Keeps the stored profile in step with the server's.
 * @param {Partial<Profile>} profile @returns {Thunk}
 */
export const keepProfile =
  ({ id, displayName, hasPassword, createdAt, sessionId }) =>
  async (dispatch, getState, { values }) => {
    const known = selectProfile(getState());
    // A profile with no name is stale, since a name is never removed.
    if (known?.id !== id || !displayName) return;
    const profile = {
      ...known,
      displayName,
      hasPassword,
      createdAt,
      sessionId: sessionId ?? known.sessionId,
    };
    if (Object.keys(profile).every((key) => profile[key] === known[key])) return;
    dispatch(profileChanged({ profile }));
    await values.save('session', profile);
    await dispatch(claimStorage(profile));
  };

/** A profile stored in format 1 does not name its sign-in, which signing out needs to. */
export const learnSessionId = () => async (dispatch, getState) => {
  const profile = selectProfile(getState());
  const answer = profile && !profile.sessionId && (await dispatch(checkSession()));
  // A sign-in made meanwhile has its own.
  if (answer && !selectProfile(getState())?.sessionId)
    await dispatch(keepProfile({ ...selectProfile(getState()), ...answer, id: profile.id }));
};

/** Whether a request that failed may have been carried out all the same. */
const mayHaveLanded = ({ code }, hadLink) =>
  code === 'unreachable' || code === 'server-fault' || (code === 'offline' && hadLink);

/**
 * Runs a step that ends the phone's present token, which is then no reason to sign out.
 * @param {?string} unsure what an end of the sign-in will mean if the step gets no reply
 */
const renewing =
  (unsure, step) =>
  async (dispatch, getState, { newId }) => {
    const id = newId();
    const hadLink = selectOnline(getState());
    dispatch(renewalBegan({ id }));
    try {
      await dispatch(step);
      dispatch(renewalEnded({ id, unsure: null }));
    } catch (error) {
      const isUnsure = unsure && mayHaveLanded(error, hadLink);
      // A second try is refused if the first one landed, so an earlier doubt stands.
      dispatch(renewalEnded({ id, ...(isUnsure && { unsure }) }));
      throw isUnsure ? Object.assign(new Refusal(unsure), { cause: error.cause }) : error;
    }
  };

/**
 * Makes the operation for an action that answers with a session. An answer that comes after its
 * user has signed out, or has left the sign-in screen (`isPresent`), signs nobody in.
 */
const sessionAction =
  (name) =>
  (data, isPresent = () => true) =>
    renewing(
      data.password && name !== 'signInWithPassword' && 'password-unsure',
      async (dispatch, getState, { auth, newId, phoneName, values }) => {
        const before = selectProfile(getState());
        function isWanted() {
          const { id, sessionId } = selectProfile(getState()) ?? {};
          return before
            ? id === before.id && sessionId === (before.sessionId ?? sessionId)
            : !id && isPresent();
        }
        const phoneId = await values.update('phoneId', (id) => id ?? newId());
        const { token, profile } = await dispatch(
          serverAction(name)({ ...data, phoneId, phoneName }),
        );
        try {
          await auth.signIn(token, isWanted);
        } catch (error) {
          // Nobody holds this sign-in, and Account would list it as a phone.
          await dispatch(endSession(profile));
          throw error;
        }
        if (!isWanted()) return dispatch(endSession(profile));
        if (before) return dispatch(keepProfile(profile));
        await dispatch(claimStorage(profile));
        await dispatch(saveValue('session', profile));
        return dispatch(enter(profile));
      },
    );

/** @type {SignInOperation<{ phone, code }>} */
export const signInWithCode = sessionAction('verifyCode');
/** @type {SignInOperation<{ phone, password }>} */
export const signInWithPassword = sessionAction('signInWithPassword');
/** @type {SignInOperation<{ phone, code, password }>} */
export const resetPassword = sessionAction('resetPassword');
/** @type {SignInOperation<{ password, currentPassword? }>} */
export const setPassword = sessionAction('setPassword');
/** @type {SignInOperation<{ phone, ticket, answer, isPassword: boolean, password? }>} */
export const proveAccount = sessionAction('proveAccount');
/** @type {SignInOperation<{ phone, ticket, password? }>} */
export const startAfresh = sessionAction('startAfresh');

/** @returns {Thunk<Promise<{ phones: { sessionId, phoneName, signedInAt, usedAt, isThis }[] }>>} */
export const listPhones = serverAction('listPhones');

/** @param {string} sessionId @returns {Thunk} */
export const signOutPhone = (sessionId) => (dispatch, getState) =>
  dispatch(serverAction('signOutPhone')({ userId: selectUid(getState()), sessionId }));

/** @param {{ displayName: string }} values @returns {Thunk} */
export const saveName =
  ({ displayName }) =>
  async (dispatch, getState) => {
    const id = selectUid(getState());
    await dispatch(serverAction('setName')({ displayName }));
    await dispatch(keepProfile({ ...selectProfile(getState()), id, displayName }));
  };

/** @returns {Thunk<Promise<{ toHandOver, toDelete, toKeep }>>} each a list of `{ id, name }` */
export const planDeletion = serverAction('planDeletion');

/** @param {{ confirmation: string }} confirmed @returns {Thunk} */
export const deleteAccount = (confirmed) =>
  renewing('deletion-unsure', async (dispatch, getState) => {
    const profile = selectProfile(getState());
    const waiting = selectWaiting(getState());
    const isStuck = waiting.some(({ refusal }) => refusal) || selectUnreadable(getState()).length;
    ensure(!isStuck, 'dismiss-first');
    ensure(!waiting.length, 'sync-first');
    await dispatch(serverAction('deleteAccount')(confirmed));
    await dispatch(forgetAccount(profile));
  });

/**
 * A code sent within the last minute is still good, so that is no failure.
 * @param {string} phone @returns {Thunk<Promise<{ phone: string, resendAt: number }>>}
 */
export const sendCode =
  (phone) =>
  async (dispatch, getState, { now }) => {
    const seconds = await dispatch(serverAction('requestCode')({ phone })).then(
      () => LIMITS.resendSeconds,
      (error) => {
        if (error.code !== 'code-resend-wait') throw error;
        return error.params.seconds;
      },
    );
    return { phone, resendAt: now() + seconds * 1000 };
  };
