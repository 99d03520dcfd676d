// What runs for as long as the app is open, whichever screen shows.

import { watchFeed } from '../feeds/operations';
import { selectFeed } from '../feeds/slice';
import { linkChanged, selectOnline } from '../phone/slice';
import { checkSession } from '../server';
import { sendEndings } from '../session/endings';
import { appLeft, appReturned } from '../session/lock';
import { keepProfile, learnSessionId } from '../session/operations';
import { selectSignInKey } from '../session/slice';
import { keepTaskBooked } from './backgroundTask';
import { onChange } from './onChange';
import { keepReminding } from './reminders';
import { keepSyncing } from './syncing';

const FEEDS = ['events', 'inbox', 'invitations', 'profile'];

/** @returns {Thunk<() => void>} starts it all, and gives the function that stops it */
export const keepRunning = () => (dispatch, getState, services) => {
  const { database, now, reportError, screenGuard } = services;
  const on = (select, react) => dispatch(onChange(select, react));
  let feeds = [];
  const stopFeeds = () => feeds.forEach((stop) => stop());

  const stops = [
    stopFeeds,
    services.watchNetwork((isOnline) => dispatch(linkChanged(isOnline))),
    services.watchForeground((inFront) => dispatch((inFront ? appReturned : appLeft)(now()))),
    on(selectSignInKey, (token) => {
      stopFeeds();
      feeds = token ? FEEDS.map((name) => dispatch(watchFeed(name))) : [];
    }),
    on(selectOnline, (isOnline, wasOnline) => {
      if (isOnline && wasOnline === false) database.reconnect().catch(reportError);
    }),
    on(
      (state) => selectFeed(state, 'profile').rows,
      (rows) =>
        rows && dispatch(rows.length ? keepProfile(rows[0]) : checkSession()).catch(reportError),
    ),
    on(
      (state) => selectOnline(state) && state.lock.leftAt === null && `${selectSignInKey(state)}`,
      (isUp) => {
        if (!isUp) return;
        dispatch(sendEndings());
        dispatch(learnSessionId()).catch(reportError);
      },
    ),
    on(
      (state) => `${state.lock.enabled} ${state.lock.leftAt === null}`,
      () => {
        const { enabled, leftAt } = getState().lock;
        if (leftAt === null) screenGuard.set(enabled).catch(reportError);
      },
    ),
    dispatch(keepTaskBooked()),
    ...dispatch(keepSyncing()),
    ...dispatch(keepReminding()),
  ];
  return () => stops.forEach((stop) => stop());
};
