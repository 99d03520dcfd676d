// What runs for as long as the app does, whichever screen shows.

import { t } from '../i18n';
import { accountScope, eventScope, selectEvents, selectFeed } from './feeds/selectors';
import { watchFeed } from './feeds/thunks';
import { appLeft, appReturned } from './lock';
import { createScheduler } from './outbox/scheduler';
import { selectUnsyncedCount, selectWaiting } from './outbox/slice';
import { syncOutbox } from './outbox/sync';
import { linkChanged, selectOnline } from './phone';
import { checkSession } from './server';
import { selectUid } from './session/slice';
import { keepProfile } from './session/thunks';

const REMINDER_SECONDS = 10 * 60;

const selectToken = (state) => selectUid(state) && `${selectUid(state)} ${state.session.epoch}`;

/** The copies that the user may still hold, as one string, so that a change is easy to see. */
function selectScopes(state) {
  const uid = selectUid(state);
  const scopes = selectEvents(state)?.map((event) => eventScope(uid, event.id, event));
  return scopes && [accountScope(uid), ...scopes].join(' ');
}

const hasNews = (rows, before) =>
  rows.some((row) => !row.read && !before.some(({ id, at }) => id === row.id && at === row.at));

/** Starts it all, and returns the function that stops it. */
export function runInBackground({ dispatch, getState, subscribe }, services) {
  const { copies, database, notifier, now, reportError } = services;
  const quietly = (work) => work.catch(reportError);

  function on(select, react) {
    let last;
    const check = () => {
      const [before, value] = [last, select(getState())];
      last = value;
      if (value !== before) react(value, before);
    };
    check();
    return subscribe(check);
  }

  // Neither text has a name or an amount: both can show on the lock screen.
  const notify = (id, params, afterSeconds) =>
    quietly(notifier.show({ id, title: t('app'), body: t(`notify.${id}`, params), afterSeconds }));

  const sync = createScheduler(
    () => quietly(dispatch(syncOutbox())),
    () => selectWaiting(getState()).length > 0,
  );

  let feeds = [];
  const stopFeeds = () => feeds.forEach((stop) => stop());

  const stops = [
    sync.stop,
    stopFeeds,
    services.watchNetwork((isOnline) => dispatch(linkChanged(isOnline))),
    services.watchForeground((inFront) => {
      dispatch((inFront ? appReturned : appLeft)(now()));
      if (inFront) sync.kick();
    }),
    on(selectToken, (token) => {
      stopFeeds();
      feeds = token ? ['events', 'inbox', 'profile'].map((name) => dispatch(watchFeed(name))) : [];
      sync.kick();
    }),
    on(selectOnline, (isOnline, wasOnline) => {
      if (!isOnline || wasOnline === undefined) return;
      quietly(database.reconnect());
      sync.kick();
    }),
    on((state) => state.outbox.items.at(-1)?.id, sync.kick),
    // An event changes whenever the server settles one of its entries.
    on(selectEvents, sync.kick),
    on(selectScopes, (scopes) => scopes && copies.keepOnly(scopes.split(' '))),
    on(
      (state) => selectFeed(state, 'profile').rows,
      (rows) => rows && quietly(dispatch(rows.length ? keepProfile(rows[0]) : checkSession())),
    ),
    on(
      (state) => selectFeed(state, 'inbox').rows,
      (rows, before) => rows && before && hasNews(rows, before) && notify('inbox'),
    ),
    on(
      (state) => (state.lock.leftAt === null ? 0 : selectUnsyncedCount(state)),
      (count) =>
        count
          ? notify('unsynced', { count }, REMINDER_SECONDS)
          : quietly(notifier.cancel('unsynced')),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}
