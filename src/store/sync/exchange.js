// One job's talk with the server. Its entries are written to Firestore; then one call numbers them,
// runs its actions and brings the book's changes. An item leaves the queue only once the stored
// book shows what became of it, so the phone's figures hold it exactly once at every moment.

import { ACTIONS } from '../../../functions/domain/actions';
import { FORMATS } from '../../../functions/domain/formats';
import { ensure } from '../../../functions/domain/refusal';
import { resultOf } from '../../services/serverService';
import { selectEntry } from '../book/selectors';
import { byNextFrame } from '../byNextFrame';
import { keepRead } from '../inbox/operations';
import { checkClock } from '../phone/operations';
import { removeItems, saveItems } from '../queue/operations';
import { inputOf, isEntry, itemsFailed, selectUnreadable, selectWaiting } from '../queue/slice';
import { online } from '../server';
import { selectUid } from '../session/slice';
import { PARTS_MADE, forgetEvent, selectPageRequest, takePage } from './pages';
import { exchangeBegan, exchangeEnded, pageTimed, refreshWanted } from './slice';

const REPORT_EVERY_MS = 2 * 60 * 1000;

function documentOf(state, { id, eventId, seq, at, timeSource, data }, now) {
  const { status, voidRequest } = selectEntry(state, eventId, id) ?? {};
  return {
    ...data,
    format: FORMATS.database,
    status: 'pending_sync',
    deviceSeq: seq,
    // A gift that the queue goes on to void or correct must not be texted in between.
    held: status === 'void' || voidRequest?.status === 'open',
    givenAt: timeSource === 'unknown' ? null : at,
    sentAt: now,
  };
}

/** Resolves to whether Firestore took them. */
const upload = (entries) => (dispatch, getState) => {
  const write = async ({ auth, database, now }, uid) => {
    await auth.tokenOf(uid);
    await database.createEntries(entries.map((item) => documentOf(getState(), item, now())));
    return true;
  };
  return dispatch(online(write)).catch((error) => {
    if (error.code === 'not-allowed' || error.code === 'malformed') return false;
    throw error;
  });
};

/**
 * Calls a list of actions, leaving out any that is false, and gives each one's outcome by itself.
 */
const callAll = (uid, list) => async (dispatch, getState) => {
  const calls = list.filter(Boolean);
  ensure(uid === selectUid(getState()), 'signed-out');
  const { now, outcomes } = await dispatch(online(({ server }) => server.callList(calls, uid)));
  ensure(uid === selectUid(getState()), 'signed-out');
  await dispatch(checkClock(now));
  return { serverTime: now, outcomeOf: (call) => outcomes[calls.indexOf(call)] };
};

const callOf = (item) => ({
  name: item.type,
  data: inputOf(item),
  madeAt: item.timeSource === 'unknown' ? null : item.at,
});

/** `outcomes` are `[item, outcome]`, where an outcome is as the server gives one for an action. */
const settleItems =
  (uid, outcomes) =>
  async (dispatch, getState, { now }) => {
    const done = outcomes.filter(([, outcome]) => 'result' in outcome).map(([{ id }]) => id);
    // First, since a full disk may not take a refusal.
    await dispatch(removeItems(uid, done));
    for (const [item, { refusal }] of outcomes) {
      if (!refusal || refusal.code === item.refusal?.code) continue;
      const otherwise = refusal.code === 'not-allowed' && ACTIONS[item.type].otherwise;
      const change = otherwise ? { type: otherwise } : { refusal };
      await dispatch(saveItems(uid, [{ ...item, ...change }]));
    }
    for (const [{ id }, { failed, cause = 'server-fault' }] of outcomes) {
      if (failed) dispatch(itemsFailed({ uid, ids: [id], code: cause, at: now() }));
    }
  };

/** Rules give no reason for a refusal, so what became of an entry is read from the page. */
function entryOutcomes(entries, taken, page, arrived) {
  const isSettled = ({ id }) => arrived.entries.some((entry) => entry.id === id);
  const isThere = (item) => isSettled(item) || page.pending.includes(item.id);
  const someWereThere = entries.some(isThere);
  return entries.map((item) => {
    if (isSettled(item)) return [item, { result: null }];
    if (taken || isThere(item)) return [item, { failed: true }];
    // One that was there already fails its whole batch, through no fault of the others.
    if (someWereThere) return [item, { skipped: true }];
    const code = page.stopped ? 'member-stopped' : 'entry-refused';
    const refusal = page.stopped || entries.length === 1 ? { code } : null;
    return [item, { failed: true, cause: code, refusal }];
  });
}

/** Entries and damaged items that a page shows to have reached the server at some earlier try. */
function foundIn(state, arrived) {
  const ids = new Set(PARTS_MADE.flatMap((part) => arrived[part]).map(({ id }) => id));
  const unsure = [...selectWaiting(state).filter(isEntry), ...selectUnreadable(state)];
  return unsure.filter(({ id }) => ids.has(id));
}

/**
 * Whether to tell the organisers that, once these entries are in, nothing is left on this phone.
 */
function shouldReport(state, eventId, uploaded, now) {
  const isLeft = (item) => item.eventId === eventId && !uploaded.includes(item);
  const mayBeLeft = (item) => (item.eventId ?? eventId) === eventId;
  if (selectWaiting(state).some(isLeft) || selectUnreadable(state).some(mayBeLeft)) return false;
  return uploaded.length > 0 || !(Math.abs(now - state.sync.reportedAt[eventId]) < REPORT_EVERY_MS);
}

const exchangeInEvent =
  (uid, job) =>
  async (dispatch, getState, { now }) => {
    const { eventId, items } = job;
    const entries = items.filter(isEntry);
    const taken = !entries.length || (await dispatch(upload(entries)));
    // An action on an entry that the server lacks would be refused for good.
    const actions = items
      .filter((item) => taken && !isEntry(item))
      .map((item) => [item, callOf(item)]);

    // Screens hear of these a frame later, so the next page is asked for before this one is drawn.
    const note = (action) => dispatch(byNextFrame(action));
    note(exchangeBegan({ uid, eventId }));
    const began = now();
    const reports = shouldReport(getState(), eventId, taken ? entries : [], began);
    const read = { name: 'readBook', data: selectPageRequest(getState(), job) };
    const { serverTime, outcomeOf } = await dispatch(
      callAll(uid, [
        entries.length > 0 && { name: 'drainEvent', data: { eventId } },
        ...actions.map(([, call]) => call),
        reports && { name: 'reportSynced', data: { eventId } },
        read,
      ]),
    );
    const ms = now() - began;

    const { refusal } = outcomeOf(read);
    if (refusal?.code === 'event-gone') {
      const stranded = selectWaiting(getState()).filter((item) => item.eventId === eventId);
      await dispatch(
        settleItems(
          uid,
          stranded.map((item) => [item, { refusal }]),
        ),
      );
      await dispatch(forgetEvent(uid, eventId));
    }
    const page = resultOf(outcomeOf(read));
    const { arrived, stored } = await dispatch(takePage(uid, read.data, page, serverTime));
    const outcomes = [
      ...entryOutcomes(entries, taken, page, arrived),
      ...actions.map(([item, call]) => [item, outcomeOf(call)]),
      ...foundIn(getState(), arrived).map((item) => [item, { result: null }]),
    ];
    const isDownloading = !items.length && read.data.limit > 0 && page.cursor < page.revision;
    // A page that settles nothing is written while the next is on its way.
    if (outcomes.length || !isDownloading) await stored;
    await dispatch(settleItems(uid, outcomes));

    if (isDownloading) note(pageTimed({ uid, ms }));
    // After sending, or when the event has been closed or its team changed, a report is due again.
    const isDue = !reports && (items.length > 0 || Boolean(page.eventName));
    const lastReport = isDue ? null : getState().sync.reportedAt[eventId];
    note(exchangeEnded({ uid, eventId, reportedAt: reports ? now() : lastReport }));
    if (isDue && shouldReport(getState(), eventId, [], now())) {
      note(refreshWanted({ uid, eventIds: [eventId] }));
    }
  };

/** Marks in the inbox belong to no event. */
const exchangeInbox = (uid, items) => async (dispatch) => {
  const calls = items.map(callOf);
  const { outcomeOf } = await dispatch(callAll(uid, calls));
  for (const item of items) await dispatch(keepRead(uid, item));
  await dispatch(
    settleItems(
      uid,
      items.map((item, at) => [item, outcomeOf(calls[at])]),
    ),
  );
};

/**
 * Rejects if the link or the server fails. Any part of it can be sent again, and counts once.
 * @param {string} uid @param {Job} job @returns {Thunk}
 */
export const exchange = (uid, job) =>
  job.eventId ? exchangeInEvent(uid, job) : exchangeInbox(uid, job.items);
