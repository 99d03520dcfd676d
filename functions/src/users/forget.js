// Takes a deleted user out of one event. Every step can be run again.

const { accountOf, accountsOf } = require('../../domain/accounts');
const { handsOf } = require('../../domain/accounts/parties');
const { isNothing, positivePart } = require('../../domain/accounts/sums');
const { FORMER_MEMBER, memberName } = require('../../domain/event');
const { roleOf } = require('../../domain/roles');
const { changeBook } = require('../book/change');
const { COLLECTIONS, eventRef } = require('../book/parts');
const { countOf, inPages, matching, readAll, writeEach } = require('../common/store');
const { drain } = require('../entries/drain');
const { purgeEvent } = require('../events/deletion');
const { notices } = require('../inbox/notices');
const { organisersOf, post } = require('../inbox/post');
const { dropInvitations } = require('../team/invitations');
const { saveMembers, saveRoster } = require('../team/roster');

// Where a member's id stands in each part of the book.
const MENTIONS = {
  entries: ['collectorId', 'recordedById', 'voidedBy', 'voidRequest.by'],
  moves: ['from.memberId', 'to.memberId', 'recordedById', 'voidedBy'],
  expenses: ['recordedById', 'voidedBy', 'paidById'],
  pledges: ['recordedById', 'voidedBy'],
  messages: ['collectorId'],
};

/**
 * Whether anyone but this user has recorded or collected anything in an event.
 * @param {Context} ctx
 * @param {Event} event
 * @param {string} uid
 * @returns {Promise<boolean>}
 */
async function hasOthersRecords(ctx, { id: eventId }, uid) {
  for (const [part, paths] of Object.entries(MENTIONS)) {
    const count = (fields) => countOf(matching(ctx, COLLECTIONS[part], { eventId, ...fields }));
    const makers = paths.includes('recordedById')
      ? paths.filter((path) => /^(collector|recordedBy)Id$/.test(path))
      : [];
    for (const path of makers) if ((await count({ [path]: uid })) < (await count())) return true;
  }
  return false;
}

/**
 * Leaves the team. An owner's event with nobody else on it is closed if others have records there,
 * whose receipts must go on verifying, and otherwise deleted. True if the event lives on.
 */
function leave(ctx, eventId, uid, formerId) {
  return changeBook(ctx, eventId, async (book) => {
    const { event } = book;
    if (!event) return false;
    const heir = [...organisersOf(event), ...event.memberIds].find((id) => id !== uid);
    if (event.ownerId === uid && !heir && !(await hasOthersRecords(ctx, event, uid))) {
      book.delete(eventRef(ctx, eventId));
      return false;
    }
    saveRoster(book, { [formerId]: { name: FORMER_MEMBER, role: 'agent', status: 'deleted' } });
    const changes = roleOf(event, uid) ? { [uid]: { status: 'removed' } } : {};
    if (event.ownerId !== uid) {
      saveMembers(ctx, book, changes);
    } else if (heir) {
      // An invitation was accepted, or the event handed to them, after the deletion began.
      saveMembers(ctx, book, { ...changes, [heir]: { role: 'organiser' } }, heir);
      post(ctx, book, event, [heir], notices.madeOwner());
    } else {
      saveMembers(ctx, book, changes, null);
      book.changeEvent({ status: 'closed', closedAt: event.closedAt ?? ctx.now() });
      await dropInvitations(ctx, book);
    }
    return true;
  });
}

/** The fields that put `formerId` at a path such as `voidRequest.by`. */
function renamed(record, path, formerId) {
  const [field, inner] = path.split('.');
  const id = { [field]: inner ? { ...record[field], [inner]: formerId } : formerId };
  return field === 'paidById' ? { ...id, paidBy: FORMER_MEMBER } : id;
}

async function anonymise(ctx, eventId, uid, formerId) {
  for (const [part, paths] of Object.entries(MENTIONS)) {
    for (const path of paths) {
      await inPages(matching(ctx, COLLECTIONS[part], { eventId, [path]: uid }), (refs) =>
        changeBook(ctx, eventId, async (book) => {
          await book.load(
            part,
            refs.map(({ id }) => id),
          );
          for (const { id } of refs)
            book.put(part, id, renamed(book.get(part, id), path, formerId));
        }),
      );
    }
  }
  const items = matching(ctx, 'notifications', { eventId, collectorId: uid });
  await writeEach(ctx, items, (batch, each) => batch.update(each, { collectorId: formerId }));

  const read = (part, fields) => readAll(matching(ctx, COLLECTIONS[part], { eventId, ...fields }));
  const [entries, moves] = [await read('entries', { collectorId: formerId }), await read('moves')];
  await changeBook(ctx, eventId, (book) => {
    const { event } = book;
    const accounts = accountsOf([{ event, entries, moves, expenses: [], plans: [] }]);
    const held = positivePart(accountOf(accounts, handsOf(formerId)));
    saveRoster(book, { [uid]: null });
    const notice = notices.holderDeleted(formerId, memberName(event, formerId), held);
    if (!isNothing(held)) post(ctx, book, event, organisersOf(event), notice);
  });
}

/**
 * @param {Context} ctx
 * @param {string} eventId
 * @param {string} uid
 * @param {string} formerId the random id that takes the place of `uid` in the event's records
 */
async function forgetMember(ctx, eventId, uid, formerId) {
  await drain(ctx, eventId);
  if (await leave(ctx, eventId, uid, formerId)) await anonymise(ctx, eventId, uid, formerId);
  // The user's own membership goes last of all: it is how a resumed deletion finds this event.
  else await purgeEvent(ctx, eventId, uid);
}

module.exports = { forgetMember, hasOthersRecords };
