// What follows on the server from an effect: inbox items and text messages. It goes by what
// changed, so it does not matter which action changed it.

const { canHandle } = require('../../domain/roles');
const { notices } = require('../inbox/notices');
const { organisersOf, post, readersOf } = require('../inbox/post');
const { textAutomatically, textVoid } = require('../sms/receipts');

const became = ({ before, after }, status) => after.status === status && before?.status !== status;

// More voids than this at once are told as one item.
const VOIDS_TOLD_SINGLY = 3;

async function followEntry(ctx, book, change, isOneOfMany) {
  const { before, after: entry } = change;
  const { event } = book;
  const request = entry.voidRequest;
  if (became(change, 'recorded')) await textAutomatically(ctx, book, entry);
  if (became(change, 'recorded') && before.status === 'conflict') {
    const waiting = readersOf(event, entry).filter((id) =>
      [entry.recordedById, entry.collectorId].includes(id),
    );
    post(ctx, book, event, waiting, notices.admitted(entry));
  }
  if (request?.status === 'declined' && request !== before.voidRequest) {
    const mayRead = canHandle(event, request.by, entry);
    post(ctx, book, event, [request.by], notices.voidDeclined(entry, mayRead));
    // The receipt stands after all, so an SMS that was held back can go.
    await textAutomatically(ctx, book, entry);
  }
  const wasProposal = !entry.receiptNo && !entry.conflictReason;
  if (became(change, 'void') && !wasProposal) {
    const successor = book.get('entries', entry.replacedById);
    const isCorrected = successor?.status === 'recorded';
    const notice = isCorrected ? notices.corrected(entry, successor) : notices.voided(entry);
    if (isCorrected || !isOneOfMany) post(ctx, book, event, readersOf(event, entry), notice);
    // The successor's own message says what it replaces, unless it was numbered before this void.
    const isWrongNumber = successor && successor.contributorPhone !== entry.contributorPhone;
    if (!isWrongNumber && (!isCorrected || before.replacedById)) await textVoid(ctx, book, entry);
  }
}

function followMove(ctx, book, change) {
  const { before, after: move } = change;
  const { event } = book;
  for (const [side, answer] of Object.entries(move.answers)) {
    const { memberId } = move[side];
    const news = answer !== before?.answers[side] && answer;
    if (news === 'waiting') {
      post(ctx, book, event, [memberId], notices.handoverRecorded(move, side));
    } else if (news === 'disputed') {
      post(ctx, book, event, organisersOf(event), notices.handoverDisputed(move, side));
    } else if (became(change, 'void') && memberId !== move.voidedBy) {
      post(ctx, book, event, [memberId], notices.handoverVoided(move, side));
    }
  }
}

/**
 * To be called once, after all of a transaction's effects.
 * @param {Context} ctx
 * @param {OpenBook} book
 */
async function followChanges(ctx, book) {
  const entries = book.changesTo('entries');
  const voids = entries
    .filter((change) => became(change, 'void') && !change.after.replacedById)
    .map(({ after }) => after)
    .filter(({ receiptNo, conflictReason }) => receiptNo || conflictReason);
  const areMany = voids.length > VOIDS_TOLD_SINGLY;
  for (const change of entries) await followEntry(ctx, book, change, areMany);
  if (areMany) {
    const readers = voids.flatMap((entry) => readersOf(book.event, entry));
    post(ctx, book, book.event, readers, notices.manyVoided(voids[0].voidReason));
  }
  for (const change of book.changesTo('moves')) followMove(ctx, book, change);
  const recorders = entries
    .filter((change) => became(change, 'conflict'))
    .map(({ after }) => after.recordedById);
  if (recorders.length) {
    post(ctx, book, book.event, [...organisersOf(book.event), ...recorders], notices.conflict());
  }
}

module.exports = { followChanges };
