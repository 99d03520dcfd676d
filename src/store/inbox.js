// The inbox: the server's notifications, and what the server refused of this phone's queue.

import { createSelector } from '@reduxjs/toolkit';
import { selectFeed } from './feeds/selectors';
import { withRead } from './outbox/effects';
import { queueAction } from './outbox/queue';
import { selectRefused, selectWaiting } from './outbox/slice';

export const selectNotifications = createSelector(
  [(state) => selectFeed(state, 'inbox').rows, selectWaiting],
  (rows, items) =>
    items
      .filter(({ type }) => type === 'markRead')
      .reduce((shown, { data }) => withRead(shown, data), rows ?? []),
);

/** Refused items of one event, type and cause make one inbox item. */
export const selectRefusals = createSelector(selectRefused, (items) => {
  const groups = new Map();
  for (const item of items) {
    const key = `${item.eventId} ${item.type} ${item.refusal}`;
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups.values()];
});

export const selectUnreadCount = createSelector(
  [selectNotifications, selectRefusals],
  (notifications, refusals) => notifications.filter(({ read }) => !read).length + refusals.length,
);

export const markRead = (notifications) => async (dispatch) => {
  const ids = notifications.filter(({ read }) => !read).map(({ id }) => id);
  if (ids.length) await dispatch(queueAction('markRead', { ids }));
};
