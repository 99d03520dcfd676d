// The public Verify page. It shows nothing of the giver.

const { FieldPath, FieldValue } = require('firebase-admin/firestore');
const { TIME_NOTES } = require('../../domain/clock');
const { describeGift, numberOf } = require('../../domain/entry');
const { markup } = require('../../domain/html');
const { formatDate } = require('../../domain/time');
const { readEvent } = require('../book/open');
const { currentCounter } = require('../common/counters');
const { matching, read, readAll, ref } = require('../common/store');
const {
  readProvisionalNumber,
  readReceiptNumber,
  readVerifyCode,
} = require('../../domain/receiptNumbers');
const { input, note, page, typed } = require('./layout');

const TITLE = 'Verify a receipt';
const HOUR_MS = 60 * 60 * 1000;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const VERDICTS = {
  recorded: ['good', 'Valid', 'This gift is in the books.'],
  void: ['bad', 'Void', 'This receipt was cancelled and does not count.'],
  conflict: [
    'waiting',
    'Waiting for the organiser',
    'This gift has been received. An organiser must admit it before it gets a number.',
  ],
  proposed: [
    'waiting',
    'Waiting for the organiser',
    'This correction has been received. The earlier receipt counts until an organiser grants it.',
  ],
};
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

/** A provisional number is the start of its entry's id. */
function withProvisionalNumber(ctx, number) {
  const start = number.slice(2).toLowerCase();
  return matching(ctx, 'contributions', {})
    .where(FieldPath.documentId(), '>=', start)
    .where(FieldPath.documentId(), '<', `${start}~`);
}

async function verifyPage(ctx, { query, address }) {
  const id = typed(query.id).toLowerCase();
  if (UUID.test(id)) return result(ctx, await read(ref(ctx, 'contributions', id)));

  const asked = { no: typed(query.no), code: typed(query.code) };
  if (!id && !asked.no && !asked.code) return form(asked);
  const receiptNo = readReceiptNumber(asked.no) ?? '';
  const provisional = !receiptNo && readProvisionalNumber(asked.no);
  const verifyCode = readVerifyCode(asked.code);
  if (receiptNo && !verifyCode) return form(asked, NO_CODE, 400);

  const { target, expiresAt } = currentCounter(ctx, `verify from ${address}`, HOUR_MS);
  const matches = provisional
    ? withProvisionalNumber(ctx, provisional).limit(2)
    : matching(ctx, 'contributions', { receiptNo, verifyCode }).limit(1);
  const [failures, [entry, another]] = await Promise.all([read(target), readAll(matches)]);
  if (failures?.count >= ctx.settings.caps.verifyFailures) return form(asked, THROTTLED, 429);
  if (entry) return another ? form(asked, TWO_SLIPS) : result(ctx, entry);
  await target.set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
  return form(asked, provisional ? NOT_RECEIVED : NO_MATCH, 404);
}

module.exports = { verifyPage };
