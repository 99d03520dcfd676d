// Who is signed in.

import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  // `epoch` counts tokens: listeners start afresh with each. `ended` explains an unasked sign-out.
  initialState: { started: false, profile: null, epoch: 0, renewing: false, ended: null },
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
    renewalBegan(session) {
      session.renewing = true;
    },
    renewalEnded(session) {
      session.renewing = false;
      session.epoch += 1;
    },
  },
});

export const { profileChanged, renewalBegan, renewalEnded, signedIn, signedOut } =
  sessionSlice.actions;

export const selectProfile = (state) => state.session.profile;
export const selectUid = (state) => state.session.profile?.id;

/** Changes with each token that a signed-in user is given. */
export const selectToken = (state) =>
  selectUid(state) && `${selectUid(state)} ${state.session.epoch}`;
