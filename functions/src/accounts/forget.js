// Takes a deleted user out of one event. Every step can be run again.

const { FORMER_MEMBER } = require('../../domain/event');
const { searchKey } = require('../../domain/names');
const { roleOf } = require('../../domain/roles');
const { changeBook } = require('../book/change');
const { COLLECTIONS, eventRef } = require('../book/parts');
const { deleteAll, inPages, matching, readAll, writeEach } = require('../common/store');
const { drain } = require('../entries/drain');
const { saveMembers, saveRoster } = require('../team/roster');

// Where a member's id stands in each part of the book.
const MENTIONS = {
  entries: ['collectorId', 'recordedById', 'voidedBy', 'voidRequest.by'],
  handovers: ['collectorId', 'recordedById', 'voidedBy'],
  expenses: ['recordedById', 'voidedBy'],
  messages: ['collectorId'],
};

/** Leaves the team, or deletes the event if nobody else is on it. True if the event lives on. */
function leave(ctx, eventId, uid, formerId) {
  return changeBook(ctx, eventId, (book) => {
    const { event } = book;
    const heir = event?.memberIds.find((id) => id !== uid);
    if (!heir) {
      book.delete(eventRef(ctx, eventId));
      return false;
    }
    saveRoster(book, { [formerId]: { name: FORMER_MEMBER, role: 'agent', status: 'deleted' } });
    const changes = roleOf(event, uid) ? { [uid]: { status: 'removed' } } : {};
    // Still the owner only if an invitation was accepted after the deletion began.
    const ownerId = event.ownerId === uid ? heir : event.ownerId;
    saveMembers(ctx, book, { ...changes, [ownerId]: { role: 'organiser' } }, ownerId);
    return true;
  });
}

/** The fields that put `formerId` at a path such as `voidRequest.by`. */
function renamed(record, path, formerId) {
  const [field, inner] = path.split('.');
  return { [field]: inner ? { ...record[field], [inner]: formerId } : formerId };
}

async function changeEach(book, part, records, fieldsOf) {
  const ids = records.map(({ id }) => id);
  await book.load(part, ids);
  for (const id of ids) book.put(part, id, fieldsOf(book.get(part, id)));
}

async function anonymise(ctx, eventId, uid, formerId) {
  for (const [part, paths] of Object.entries(MENTIONS)) {
    for (const path of paths) {
      await inPages(matching(ctx, COLLECTIONS[part], { eventId, [path]: uid }), (refs) =>
        changeBook(ctx, eventId, (book) =>
          changeEach(book, part, refs, (record) => renamed(record, path, formerId)),
        ),
      );
    }
  }
  const notices = matching(ctx, 'notifications', { eventId, collectorId: uid });
  await writeEach(ctx, notices, (batch, each) => batch.update(each, { collectorId: formerId }));
  await changeBook(ctx, eventId, async (book) => {
    // "Paid by" is free text, which the form fills in with the member's own name.
    const name = searchKey(book.event.roster[uid]?.name);
    const expenses = await readAll(matching(ctx, COLLECTIONS.expenses, { eventId }));
    const theirs = expenses.filter(({ paidBy }) => searchKey(paidBy) === name);
    await changeEach(book, 'expenses', theirs, () => ({ paidBy: FORMER_MEMBER }));
    saveRoster(book, { [uid]: null });
  });
}

async function purge(ctx, eventId, uid) {
  // The user's own membership goes last of all: it is how a resumed deletion finds this event.
  await writeEach(ctx, matching(ctx, 'memberships', { eventId }), (batch, each) => {
    if (!each.id.endsWith(uid)) batch.delete(each);
  });
  for (const collection of [...Object.values(COLLECTIONS), 'notifications']) {
    await deleteAll(ctx, matching(ctx, collection, { eventId }));
  }
  for (const collection of await eventRef(ctx, eventId).listCollections()) {
    await deleteAll(ctx, collection);
  }
}

async function forgetMember(ctx, eventId, uid, formerId) {
  await drain(ctx, eventId);
  if (await leave(ctx, eventId, uid, formerId)) await anonymise(ctx, eventId, uid, formerId);
  else await purge(ctx, eventId, uid);
}

module.exports = { forgetMember };
