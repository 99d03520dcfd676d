// Who is signed in.

import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: {
    started: false,
    profile: null,
    // Counts tokens: listeners start afresh with each.
    epoch: 0,
    renewing: false,
    // Why the last sign-in ended, if the user did not ask for that.
    ended: null,
    // What this one's end would mean, after a step that ends it got no reply.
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
    renewalBegan(session) {
      session.renewing = true;
    },
    renewalEnded(session, { payload: unsure = null }) {
      session.unsure = unsure;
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
