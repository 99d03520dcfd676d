// Who is signed in.

import { createSlice } from '@reduxjs/toolkit';

/**
 * @typedef {{ id: string, phone: string, displayName: string, hasPassword: boolean,
 *   createdAt?: number, sessionId?: string }} Profile one stored in format 1 may lack the last two
 */

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    started: false,
    profile: null,
    // Counts tokens: listeners start afresh with each.
    epoch: 0,
    // The ids of the steps under way that will end the present token.
    renewals: [],
    // Why the last sign-in ended, if the user did not ask for that.
    ended: null,
    // The message to show if the sign-in ends after a password change or deletion whose reply was
    // lost.
    unsure: null,
  },
  reducers: {
    signedIn(session, { payload }) {
      Object.assign(session, { started: true, profile: payload.profile, ended: null });
    },
    signedOut(session, { payload = null }) {
      Object.assign(session, { started: true, ended: payload });
    },
    profileChanged(session, { payload }) {
      session.profile = payload.profile;
    },
    renewalBegan(session, { payload: { id } }) {
      session.renewals.push(id);
    },
    renewalEnded(session, { payload: { id, unsure = session.unsure } }) {
      // One that began before a sign-out says nothing about the next sign-in.
      if (!session.renewals.includes(id)) return;
      session.unsure = unsure;
      session.renewals = session.renewals.filter((each) => each !== id);
      session.epoch += 1;
    },
  },
});

export const { profileChanged, renewalBegan, renewalEnded, signedIn, signedOut } =
  sessionSlice.actions;

/** @returns {?Profile} */
export const selectProfile = (state) => state.session.profile;
/** @returns {string | undefined} */
export const selectUid = (state) => state.session.profile?.id;

/** Changes with each token that a signed-in user is given. @returns {string | undefined} */
export const selectSignInKey = (state) =>
  selectUid(state) && `${selectUid(state)} ${state.session.epoch}`;
