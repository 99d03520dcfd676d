// What a queued action changes on the screen, from the tap until the server's own word replaces it.

import { weakMapMemoize } from '@reduxjs/toolkit';
import { upsert } from '../../utils/upsert';
import { selectFeed, selectFeedKey } from '../feeds/selectors';
import { editRows, loadCopy } from '../feeds/thunks';
import { selectUid } from '../session/slice';

const ENTRY_EFFECTS = {
  voidContribution: ({ reason }) => ({ status: 'void', voidReason: reason, voidUnsynced: true }),
  requestVoid: ({ reason }) => ({ voidRequest: { status: 'open', reason } }),
};

// Picked out once per state of the queue, which after a day with no signal is long.
const correctionsIn = weakMapMemoize((items) =>
  items.filter(({ type, data }) => ENTRY_EFFECTS[type] || data.replacesId),
);

/** An entry as it will be once the queue has been sent. */
export const withQueued = (entry, items) =>
  correctionsIn(items).reduce((shown, { id, type, data }) => {
    if (data.replacesId === entry.id) return { ...shown, replacedById: id };
    if (data.contributionId !== entry.id || shown.status === 'void') return shown;
    return { ...shown, ...ENTRY_EFFECTS[type](data) };
  }, entry);

export const withRead = (notifications, { ids }) =>
  notifications.map((row) => (ids.includes(row.id) ? { ...row, read: true } : row));

/** The announcer's two lists after a mark or its undoing. */
export function withMark({ unread, announced }, mark) {
  const isMarked = ({ receiptSeq }) => receiptSeq === mark.receiptSeq;
  const others = (rows) => rows.filter((row) => !isMarked(row));
  const row = [...unread, ...announced].find(isMarked);
  if (!row) return { unread, announced };
  if (mark.announced) return { unread: others(unread), announced: [row, ...others(announced)] };
  const again = [row, ...others(unread)].sort((a, b) => a.receiptSeq - b.receiptSeq);
  return { unread: again, announced: others(announced) };
}

const keepMark = (mark) => async (dispatch, getState) => {
  const params = { eventId: mark.eventId };
  const lists = {};
  for (const name of ['unread', 'announced']) {
    await dispatch(loadCopy(selectFeedKey(getState(), name, params)));
    lists[name] = selectFeed(getState(), name, params).rows ?? [];
  }
  await Promise.all(
    Object.keys(lists).map((name) =>
      dispatch(editRows(name, params, (rows) => withMark({ ...lists, [name]: rows }, mark)[name])),
    ),
  );
};

/** Writes a sent action's effect into the phone's copies, in case the signal goes before its echo. */
export const applySent =
  (uid, { type, eventId, data }, answer) =>
  async (dispatch, getState) => {
    if (uid !== selectUid(getState())) return;
    if (type === 'markRead') await dispatch(editRows('inbox', {}, (rows) => withRead(rows, data)));
    else if (type === 'markAnnounced') await dispatch(keepMark(data));
    else await dispatch(editRows('settled', { eventId }, (own) => upsert(own, [answer.entry])));
  };
