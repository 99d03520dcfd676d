// The queue: actions that this phone has saved, and has not yet seen in the server's book.

import { createSelector, createSlice, original, weakMapMemoize } from '@reduxjs/toolkit';
import { ACTIONS } from '../../../functions/domain/actions';
import { upsert } from '../../utils/upsert';
import { signedIn } from '../session/slice';

/**
 * @typedef {object} QueueItem
 * @property {string} id its input's own, if that has one
 * @property {number} seq its place in the queue
 * @property {string} type a key of ACTIONS
 * @property {?string} eventId null for a mark in the inbox
 * @property {?string} eventName
 * @property {number} at what `readClock` gave when it was made, as is `timeSource`
 * @property {null | 'corrected' | 'unknown'} timeSource
 * @property {object} data the action's input
 * @property {string[]} [sources] of the entries that it adds or changes
 * @property {{ name: ?string, sum: ?string }} [about] for showing it if the book has gone
 * @property {{ code: string, params?: object }} [refusal]
 */

export const queueSlice = createSlice({
  name: 'queue',
  initialState: {
    items: [],
    lastSeq: 0,
    // Stored items that are damaged.
    unreadable: [],
    // By item: `{ count, code, at }`, for one that the server has failed to deal with.
    failures: {},
  },
  reducers: {
    seqsTaken(queue, { payload: count }) {
      queue.lastSeq += count;
    },
    itemsSaved(queue, { payload: { items } }) {
      queue.items = Object.freeze(
        upsert(original(queue).items, items).sort((a, b) => a.seq - b.seq),
      );
      items.forEach(({ id }) => delete queue.failures[id]);
    },
    itemsRemoved(queue, { payload: { ids } }) {
      for (const list of ['items', 'unreadable']) {
        const kept = original(queue)[list].filter(({ id }) => !ids.includes(id));
        if (kept.length < original(queue)[list].length) queue[list] = kept;
      }
      ids.forEach((id) => delete queue.failures[id]);
    },
    itemsFailed(queue, { payload: { ids, code, at } }) {
      for (const id of ids) {
        queue.failures[id] = { count: (queue.failures[id]?.count ?? 0) + 1, code, at };
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedIn, (queue, { payload: { items, unreadable } }) => {
      Object.assign(queue, { items, unreadable, lastSeq: items.at(-1)?.seq ?? 0 });
    }),
});

export const { itemsFailed, itemsRemoved, itemsSaved, seqsTaken } = queueSlice.actions;

const FAILURES_BEFORE_SHOWING = 3;

/** @param {{ type: string }} item @returns {boolean} */
export const isEntry = ({ type }) => Boolean(ACTIONS[type].uploaded);
/** @param {{ type: string }} item @returns {boolean} whether it acts on many records */
export const isBulk = ({ type }) => Boolean(ACTIONS[type].isBulk);
const movesMoney = ({ type }) => !ACTIONS[type].minor;

/**
 * What an item's action is given. Its own id lets the server count it once.
 * @param {QueueItem} item @returns {object}
 */
export const inputOf = ({ id, data }) => ({ ...data, requestId: id });

/** @returns {QueueItem[]} oldest first */
export const selectItems = (state) => state.queue.items;
/** @returns {{ id: string, type?, eventId?, eventName?, contributorName?, amountPesewas? }[]} */
export const selectUnreadable = (state) => state.queue.unreadable;

/**
 * Items that still stand. A refused entry is still cash in a hand; a refused action did nothing.
 * @returns {QueueItem[]}
 */
export const selectWaiting = createSelector(selectItems, (items) =>
  items.filter((item) => isEntry(item) || !item.refusal),
);

/** @returns {QueueItem[]} */
export const selectRefused = createSelector(selectItems, (items) =>
  items.filter((item) => item.refusal),
);

/** How many records an item stands for. @param {QueueItem} item @returns {number} */
export const sizeOf = weakMapMemoize(({ type, data }) =>
  isBulk({ type }) ? ACTIONS[type].concerns(data).length : 1,
);

/** How many of the waiting records move money. @returns {number} */
export const selectUnsyncedCount = createSelector(selectWaiting, (items) =>
  items.filter(movesMoney).reduce((count, item) => count + sizeOf(item), 0),
);

const selectMoneyItems = (state, eventId) =>
  selectWaiting(state).filter((item) => item.eventId === eventId && movesMoney(item));

/**
 * Whether the queue holds money of an event that the server lacks, refused entries included.
 * @returns {boolean}
 */
export const selectHasUnsent = (state, eventId) => selectMoneyItems(state, eventId).length > 0;

/** The same, leaving out refused entries. @returns {boolean} */
export const selectHasUnsynced = (state, eventId) =>
  selectMoneyItems(state, eventId).some(({ refusal }) => !refusal);

/**
 * The items that have failed often enough to be shown.
 * @returns {Object<string, string>} the code of the last failure, by the item's id
 */
export const selectFailing = createSelector(
  (state) => state.queue.failures,
  (failures) =>
    Object.fromEntries(
      Object.entries(failures)
        .filter(([, { count }]) => count >= FAILURES_BEFORE_SHOWING)
        .map(([id, { code }]) => [id, code]),
    ),
);

/** How many items need the user's eye: refused, failing or damaged. @returns {number} */
export const selectTroubleCount = createSelector(
  [selectItems, selectFailing, selectUnreadable],
  (items, failing, unreadable) =>
    items.filter((item) => item.refusal || failing[item.id]).length + unreadable.length,
);
