// Brings a user's copies to the newest format, with no need of signal. Each format has its own
// keys, and a migration removes the old ones last, so one that is cut short simply runs again.

import { moveOfHandover, paymentOfExpense } from '../../../functions/domain/accounts/fromFormat1';
import { firstPaymentId } from '../../../functions/domain/accounts/moves';
import { unpack } from '../../../functions/domain/packing';
import { can, roleOf } from '../../../functions/domain/roles';
import { isWhole, totalsOf } from '../../../functions/domain/totals';
import { upsert } from '../../utils/upsert';

const FORMAT_1_ROOT = 'nkae/copy/';

/** The rows of a format-1 copy, or null unless it is whole. */
async function readRows(storage, name) {
  try {
    const key = FORMAT_1_ROOT + name;
    const { chunks: length } = JSON.parse(await storage.getItem(key));
    const keys = Array.from({ length }, (_, at) => `${key}#${at}`);
    const chunks = length ? await storage.multiGet(keys) : [];
    return chunks.flatMap(([, text]) => unpack(JSON.parse(text)));
  } catch {
    return null;
  }
}

const withTime = (entry) => ({ ...entry, givenAt: entry.createdAt });

function hasEveryEntry({ summary, ...event }, uid, entries) {
  if (can(event, uid, 'readAll')) return isWhole(entries, summary);
  const [known, held] = [summary, totalsOf(entries)].map(({ byCollector }) =>
    byCollector.find(({ key }) => key === uid),
  );
  return known?.count === held?.count && known?.pesewas === held?.pesewas;
}

/** Format 1 kept a copy for each screen that had been opened. Together they make a book. */
async function bookOf(read, uid, event) {
  const role = roleOf(event, uid);
  const names = 'ledger settled conflicts handovers expenses unread announced memberships';
  const [ledger, settled, conflicts, handovers, expenses, unread, announced, memberships] =
    await Promise.all(names.split(' ').map((name) => read(`${event.id}.${role}/${name}`)));
  const entries = [ledger, settled, conflicts].map((rows) => rows ?? []).reduce(upsert);
  const marks = new Map([...(unread ?? []), ...(announced ?? [])].map((row) => [row.id, row]));
  announced?.forEach((row) => marks.set(row.id, { ...row, announced: true }));

  const withMark = (entry) => {
    const mark = marks.get(String(entry.receiptSeq));
    marks.delete(mark?.id);
    return { ...withTime(entry), announced: mark?.announced, markedAt: mark?.markedAt };
  };
  // Format 1 kept only the ends of the announcer's list, so it is whole only if it is empty.
  const hasMarks = !(can(event, uid, 'announce')
    ? event.summary.contributionCount
    : entries.length);
  const rows = {
    entries: entries.map(withMark),
    moves: [...(handovers ?? []).map(moveOfHandover), ...(expenses ?? []).map(paymentOfExpense)],
    expenses: expenses?.map((each) => ({ ...each, paymentIds: [firstPaymentId(each.id)] })),
    plans: [],
    pledges: [],
    messages: null,
  };
  const whole = {
    ...rows,
    entries: hasEveryEntry(event, uid, entries),
    moves: handovers && (expenses || !can(event, uid, 'keepAccounts')),
    announcements: hasMarks,
  };
  const { recent } = event.summary;
  const notes = {
    role,
    eventName: event.name,
    // The server's records have new fields, so they are all fetched again when there is signal.
    cursor: 0,
    revision: null,
    checkedAt: null,
    lacks: Object.keys(whole).filter((part) => !whole[part]),
    totals: { ...totalsOf(entries), ...event.summary, recent: recent.map(withTime) },
    memberships: memberships ?? [],
    syncedAt: {},
  };
  const lists = Object.entries(rows).map(([part, list]) => [part, list ?? []]);
  return [notes, { ...Object.fromEntries(lists), announcements: [...marks.values()] }];
}

async function fromFormat1(storage, copies, uid) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(FORMAT_1_ROOT));
  if (!keys.length) return;
  const read = (name) => readRows(storage, `${uid}/${name}`);
  const [events, inbox] = await Promise.all([read('account/events'), read('account/inbox')]);
  // The new list of events is written last, so if it is there only the clearing up was cut short.
  if (events && !(await copies.open(uid)).events) {
    for (const event of events) {
      await copies.save(uid, `books/${event.id}`, ...(await bookOf(read, uid, event)));
    }
    const notices = inbox?.filter(({ kind }) => kind !== 'void_request');
    if (notices) await copies.save(uid, 'inbox', {}, { rows: notices });

    const rows = events.map(({ summary, nextSeq, ...event }) => event);
    const saveEvents = () => copies.save(uid, 'events', {}, { rows });
    if (!(await saveEvents())) {
      // There is no room for both formats. Only the events cannot wait for signal.
      await storage.multiRemove(keys.filter((key) => !key.includes('/account/events')));
      if (!(await saveEvents())) return;
    }
  }
  await storage.multiRemove(keys);
}

/** Oldest first. Each does nothing unless it finds its format's keys. */
const MIGRATIONS = [fromFormat1];

/**
 * @param {PhoneStorage} storage
 * @param {{ open, save }} copies from `createCopyStorage`
 * @param {string} uid
 */
export async function migrateCopies(storage, copies, uid) {
  for (const migrate of MIGRATIONS) await migrate(storage, copies, uid);
}
