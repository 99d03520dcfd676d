// The phone's own notifications. None has a name or an amount, since they can show on the lock
// screen.

import { t } from '../../i18n';
import { selectRequestCount } from '../book/reckonings';
import { selectEvents } from '../events/selectors';
import { selectFeed } from '../feeds/slice';
import { selectUnsyncedCount } from '../queue/slice';
import { onChange } from './onChange';

const REMINDER_SECONDS = 10 * 60;

const hasNews = (rows, before) =>
  rows.some((row) => !row.read && !before.some(({ id, at }) => id === row.id && at === row.at));

export const cancelReminder =
  () =>
  (dispatch, getState, { notifier }) =>
    notifier.cancel('unsynced');

/** @returns {Thunk<Function[]>} gives the functions that stop it */
export const keepReminding =
  () =>
  (dispatch, getState, { notifier, reportError }) => {
    const notify = (id, params, afterSeconds) =>
      notifier
        .show({ id, title: t('app'), body: t(`notify.${id}`, params), afterSeconds })
        .catch(reportError);
    return [
      onChange(
        (state) => selectFeed(state, 'inbox').rows,
        (rows, before) => rows && before && hasNews(rows, before) && notify('inbox'),
      ),
      onChange(
        (state) => (selectEvents(state) ? selectRequestCount(state) : undefined),
        (count, before) => count > before && notify('inbox'),
      ),
      onChange(
        (state) => (state.lock.leftAt === null ? 0 : selectUnsyncedCount(state)),
        (count) =>
          count
            ? notify('unsynced', { count }, REMINDER_SECONDS)
            : dispatch(cancelReminder()).catch(reportError),
      ),
    ].map(dispatch);
  };
