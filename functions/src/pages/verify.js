// The public Verify page. It shows nothing of the giver.

const { FieldPath, FieldValue } = require('firebase-admin/firestore');
const { TIME_NOTES } = require('../../domain/clock');
const { describeGift, numberOf, provisionalNumber } = require('../../domain/entry');
const { UUID } = require('../../domain/fields');
const { markup } = require('../../domain/html');
const { formatDate } = require('../../domain/time');
const { readEvent } = require('../book/open');
const { HOUR_MS, currentCounter } = require('../common/counters');
const { matching, read, readAll, ref } = require('../common/store');
const {
  readProvisionalNumber,
  readReceiptNumber,
  readVerifyCode,
} = require('../../domain/receiptNumbers');
const { input, note, page, typed } = require('./layout');

const TITLE = 'Verify a receipt';

const VERDICTS = {
  recorded: ['good', 'Valid', 'This contribution is in the books.'],
  void: ['bad', 'Void', 'This receipt was cancelled and does not count.'],
  conflict: [
    'waiting',
    'Waiting for the organiser',
    'This contribution has been received. An organiser must admit it before it gets a number.',
  ],
  proposed: [
    'waiting',
    'Waiting for the organiser',
    'This correction has been received. The earlier receipt counts until an organiser grants it.',
  ],
};
const BEST_FIRST = ['recorded', 'conflict', 'void'];
const NOT_RECEIVED = [
  'waiting',
  'Not received yet',
  'The collector’s phone sends it when it has signal. Keep the slip and check it again later.',
];
const NO_MATCH = [
  'bad',
  'No match',
  'No receipt has that number and code. Check both and try again.',
];
const NO_CODE = ['waiting', 'The code is needed too', 'It is on the receipt, beside the QR code.'];
const TWO_SLIPS = [
  'waiting',
  'Scan this one',
  'Two provisional slips have that number. Scan the QR code on yours.',
];
const THROTTLED = ['bad', 'Too many tries', 'Please try again in an hour.'];

function form({ no, code }, message, status) {
  const plain = markup`autocapitalize="characters" autocomplete="off" spellcheck="false"`;
  const body = markup`${message && note(...message)}<form method="get">
${input('no', 'Receipt number', no, markup`placeholder="AMA-2027-00001" ${plain}`)}
${input('code', 'Verification code', code, markup`placeholder="6 letters and digits" ${plain}`, false)}
<small>A number that starts with P- has no code.</small>
<button>Verify</button></form>`;
  return page(TITLE, body, status);
}

async function result(ctx, found) {
  const event = VERDICTS[found?.status] && (await readEvent(ctx, found.eventId));
  // Opening the event may have migrated the entry.
  const entry = event && (await read(ref(ctx, 'contributions', found.id)));
  const timeNote = TIME_NOTES[entry?.timeSource];
  const facts =
    event &&
    markup`<dl><dt>Event</dt><dd>${event.name}</dd>
<dt>${entry.kind === 'in_kind' ? 'Gift' : 'Amount'}</dt><dd>${describeGift(entry)}</dd>
<dt>Date</dt><dd>${formatDate(entry.givenAt)}</dd>${timeNote && markup`<dd><small>${timeNote}</small></dd>`}
<dt>Receipt number</dt><dd>${numberOf(entry)}</dd>
${entry.replacedByNo && markup`<dt>Replaced by</dt><dd>${entry.replacedByNo}</dd>`}</dl>`;
  const verdict = note(...(event ? VERDICTS[entry.status] : NOT_RECEIVED));
  return page(TITLE, markup`${verdict}${facts}<a href="verify">Check another receipt</a>`);
}

/**
 * The entries that a provisional slip may stand for, one for each event: its own or, unless that
 * counts, one that was typed from it because its phone was lost.
 * @param {object[]} own
 */
async function entriesForSlip(ctx, paperNo, own) {
  const isRecorded = ({ status }) => status === 'recorded';
  if (own.length && own.every(isRecorded)) return own;
  const typedIn = (fields) =>
    readAll(matching(ctx, 'contributions', { paperNo, ...fields }).limit(1));
  if (!own.length) {
    const found = await Promise.all(BEST_FIRST.map((status) => typedIn({ status })));
    return found.flat().slice(0, 1);
  }
  const standInFor = async (entry) =>
    (await typedIn({ eventId: entry.eventId, status: 'recorded' }))[0] ?? entry;
  return Promise.all(own.map(standInFor));
}

/** A provisional number is the start of its entry's id. */
async function withProvisionalNumber(ctx, number) {
  const start = number.slice(2).toLowerCase();
  const own = matching(ctx, 'contributions', {})
    .where(FieldPath.documentId(), '>=', start)
    .where(FieldPath.documentId(), '<', `${start}~`);
  return entriesForSlip(ctx, number, await readAll(own.limit(2)));
}

/**
 * Counts the look-ups that find nothing, so that numbers cannot be guessed.
 * @param {Promise<object[]>} matches
 * @returns {Promise<object[] | null>} null once `counter` has too many in this hour
 */
async function unlessGuessing(ctx, counter, matches) {
  const { target, expiresAt } = currentCounter(ctx, counter, HOUR_MS);
  const [failures, found] = await Promise.all([read(target), matches]);
  if (failures?.count >= ctx.settings.caps.verifyFailures) return null;
  if (!found.length)
    await target.set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
  return found;
}

/** A whole id cannot be guessed, but an entry typed from a lost phone's slip has only its start. */
async function linkPage(ctx, id, address) {
  const own = await read(ref(ctx, 'contributions', id));
  const matches = entriesForSlip(ctx, provisionalNumber(id), own ? [own] : []);
  const found = await (own ? matches : unlessGuessing(ctx, `slips from ${address}`, matches));
  return found ? result(ctx, found[0]) : form({}, THROTTLED, 429);
}

/** @type {PageHandler} */
async function verifyPage(ctx, { query, address }) {
  const id = typed(query.id).toLowerCase();
  if (UUID.test(id)) return linkPage(ctx, id, address);

  const asked = { no: typed(query.no), code: typed(query.code) };
  if (!id && !asked.no && !asked.code) return form(asked);
  const receiptNo = readReceiptNumber(asked.no) ?? '';
  const provisional = !receiptNo && readProvisionalNumber(asked.no);
  const verifyCode = readVerifyCode(asked.code);
  if (receiptNo && !verifyCode) return form(asked, NO_CODE, 400);

  const matches = provisional
    ? withProvisionalNumber(ctx, provisional)
    : readAll(matching(ctx, 'contributions', { receiptNo, verifyCode }).limit(1));
  const found = await unlessGuessing(ctx, `verify from ${address}`, matches);
  if (!found) return form(asked, THROTTLED, 429);
  if (!found.length) return form(asked, provisional ? NOT_RECEIVED : NO_MATCH, 404);
  return found.length > 1 ? form(asked, TWO_SLIPS) : result(ctx, found[0]);
}

module.exports = { verifyPage };
