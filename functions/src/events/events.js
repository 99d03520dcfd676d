// Creating an event, changing its settings, closing and reopening it.

const { ensureSameValues } = require('../../domain/fields');
const { FORMATS } = require('../../domain/formats');
const { summaryOf } = require('../../domain/totals');
const { changeBookFor } = require('../book/change');
const { readEvent } = require('../book/open');
const { eventRef, writeLedger } = require('../book/parts');
const { sign } = require('../common/secrets');
const { eventsOf, membershipRef, read, readAll, serverTime, transact } = require('../common/store');
const { changeDrained } = require('../entries/drain');
const { notices } = require('../inbox/notices');
const { post, renameInInboxes, withdraw } = require('../inbox/post');
const { newMember } = require('../team/roster');
const { choosePrefix } = require('./prefix');

/** A prefix for an event, unlike those of a user's other events. */
async function prefixFor(ctx, uid, event) {
  const others = (await readAll(eventsOf(ctx, uid).select('receiptPrefix'))).filter(
    ({ id }) => id !== event.id,
  );
  return choosePrefix(
    event,
    others.map(({ receiptPrefix }) => receiptPrefix),
  );
}

async function createEvent(ctx, { uid, data: { id, ...details } }) {
  // Derived, so that nobody can choose the id of a deleted event and receive its late entries.
  const eventId = sign(ctx, 'event', `${uid}:${id}`).toString('hex').slice(0, 24);
  await transact(ctx, async (tx) => {
    const saved = await read(eventRef(ctx, eventId), tx);
    if (saved) {
      ensureSameValues(saved, details);
      return;
    }
    const { phone, member } = await newMember(ctx, tx, uid, 'organiser');
    const receiptPrefix = await prefixFor(ctx, uid, { ...details, id: eventId });
    tx.create(eventRef(ctx, eventId), {
      ...details,
      format: FORMATS.database,
      status: 'active',
      ownerId: uid,
      smsSenderName: null,
      autoSms: true,
      receiptPrefix,
      createdAt: serverTime(),
      closedAt: null,
      recipients: [],
      recipientsEver: [],
      memberIds: [uid],
      roster: { [uid]: member },
      revision: 0,
    });
    writeLedger(ctx, tx, eventId, { nextSeq: 1, revision: 0, latest: {}, summary: summaryOf([]) });
    tx.create(membershipRef(ctx, eventId, uid), {
      eventId,
      userId: uid,
      invitedPhone: phone,
      role: member.role,
      status: member.status,
      wasActive: true,
      createdAt: serverTime(),
    });
  });
  return { event: await readEvent(ctx, eventId) };
}

/** Saves only the details that the form `changed`, so that it undoes nobody else's. */
async function updateEvent(ctx, request) {
  const { eventId, changed, ...details } = request.data;
  const changes = Object.entries(details).filter(([name]) => !changed || changed.includes(name));
  await changeBookFor(ctx, request, async (book) => {
    const after = { ...book.event, ...Object.fromEntries(changes) };
    book.changeEvent(Object.fromEntries(changes));
    // Until a receipt carries it, the prefix follows the name.
    if (book.ledger.nextSeq === 1) {
      book.changeEvent({ receiptPrefix: await prefixFor(ctx, after.ownerId, after) });
    }
  });
  await renameInInboxes(ctx, eventId);
}

/** Saves a form's values on the event. */
function saveSetting(ctx, request) {
  const { eventId, ...values } = request.data;
  return changeBookFor(ctx, request, (book) => book.changeEvent(values));
}

const setStatus = (status, tell) => (ctx, request) =>
  changeDrained(ctx, request, (book) => {
    const { event } = book;
    if (event.status === status) return;
    book.changeEvent({ status, closedAt: status === 'closed' ? ctx.now() : null });
    tell(ctx, book, event, event.memberIds, notices.closed());
  });

module.exports = {
  createEvent,
  updateEvent,
  setSenderName: saveSetting,
  setAutoSms: saveSetting,
  closeEvent: setStatus('closed', post),
  reopenEvent: setStatus('active', withdraw),
};
