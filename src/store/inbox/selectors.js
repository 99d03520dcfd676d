// The inbox: the server's notifications, requests in the books, and trouble in this phone's queue.

import { createSelector } from '@reduxjs/toolkit';
import { upsert } from '../../utils/upsert';
import { selectRequestCount } from '../book/reckonings';
import { selectFeed } from '../feeds/slice';
import { selectRefused, selectUnreadable, selectWaiting } from '../queue/slice';

/** @param {object[]} notifications @param {{ ids: string[] }} marked @returns {object[]} */
export const withRead = (notifications, { ids }) =>
  notifications.map((row) => (ids.includes(row.id) ? { ...row, read: true } : row));

const rowsOf = (name) => (state) => selectFeed(state, name).rows;

/**
 * Invitations first, since they wait for an answer, and then the rest from the newest.
 * @returns {object[]} documents of `notifications`, each with its `id`
 */
export const selectNotifications = createSelector(
  [rowsOf('invitations'), rowsOf('inbox'), selectWaiting],
  (invitations, inbox, items) =>
    items
      .filter(({ type }) => type === 'markRead')
      .reduce((shown, { data }) => withRead(shown, data), upsert(invitations ?? [], inbox ?? [])),
);

/** Refused items of one event, type and cause make one inbox item. @returns {QueueItem[][]} */
export const selectRefusals = createSelector(selectRefused, (items) => {
  const groups = new Map();
  for (const item of items) {
    const key = `${item.eventId} ${item.type} ${item.refusal.code}`;
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups.values()];
});

/** How many things stand above the notifications until they are dealt with. @returns {number} */
export const selectNeedsAnswerCount = (state) =>
  selectRefusals(state).length + selectUnreadable(state).length + selectRequestCount(state);

/** @returns {number} */
export const selectUnreadCount = (state) =>
  selectNotifications(state).filter(({ read }) => !read).length + selectNeedsAnswerCount(state);
