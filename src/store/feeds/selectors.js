// Finds feeds. An event's feeds are filed under the user's role in it, so that what one role may
// see is never shown under another.

import { can, roleOf } from '../../../functions/domain/roles';
import { QUERIES } from '../../services/queries';
import { selectUid } from '../session/slice';
import { NO_FEED } from './slice';

export const accountScope = (uid) => `${uid}/account/`;
export const eventScope = (uid, eventId, event) => `${uid}/${eventId}.${roleOf(event, uid)}/`;

export const selectEvents = (state) => state.feeds[`${accountScope(selectUid(state))}events`]?.rows;

export const selectEvent = (state, eventId) =>
  selectEvents(state)?.find(({ id }) => id === eventId);

export function selectFeedKey(state, name, { eventId, id } = {}) {
  const uid = selectUid(state);
  const scope = eventId ? eventScope(uid, eventId, selectEvent(state, eventId)) : accountScope(uid);
  return scope + name + (id ? `.${id}` : '');
}

export const selectFeed = (state, name, params) =>
  state.feeds[selectFeedKey(state, name, params)] ?? NO_FEED;

/** One of the app's queries, narrowed to what the user may read. */
export function selectQuery(state, name, params = {}) {
  const uid = selectUid(state);
  const readsAll = can(selectEvent(state, params.eventId), uid, 'readAll');
  return QUERIES[name]({ ...params, uid, readsAll });
}
