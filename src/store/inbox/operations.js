// Marking inbox items as read.

import { editRows } from '../feeds/operations';
import { queuedAction } from '../queue/operations';
import { withRead } from './selectors';

/** @param {{ id: string, read: boolean }[]} notifications @returns {Thunk} */
export const markRead = (notifications) => async (dispatch) => {
  const ids = notifications.filter(({ read }) => !read).map(({ id }) => id);
  if (ids.length) await dispatch(queuedAction('markRead')({ ids }));
};

/**
 * Puts a mark that the server has taken into the phone's copy, in case the signal goes now.
 * @param {string} uid @param {QueueItem} item @returns {Thunk}
 */
export const keepRead = (uid, { data }) => editRows(uid, 'inbox', (rows) => withRead(rows, data));
