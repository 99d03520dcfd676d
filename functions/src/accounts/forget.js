// Takes a deleted user out of one event. Every step can be run again.

const { FORMER_MEMBER } = require('../../domain/event');
const { searchKey } = require('../../domain/names');
const { roleOf } = require('../../domain/roles');
const {
  deleteAll,
  inPages,
  matching,
  read,
  readAll,
  readEach,
  ref,
  writeEach,
  transact,
} = require('../common/store');
const { changeLedger } = require('../ledger/change');
const { drain } = require('../ledger/drain');
const { saveMembers, saveRoster } = require('../team/roster');

// Where a member's id stands, outside the ledger.
const MENTIONS = {
  smsLogs: ['collectorId'],
  notifications: ['collectorId'],
  handovers: ['collectorId', 'recordedById', 'voidedBy'],
  expenses: ['recordedById', 'voidedBy'],
};
const ENTRY_MENTIONS = ['collectorId', 'recordedById', 'voidedBy'];

/** Leaves the team, or deletes the event if nobody else is on it. True if the event lives on. */
function leave(ctx, eventId, uid, formerId) {
  return transact(ctx, async (tx) => {
    const event = await read(ref(ctx, 'events', eventId), tx);
    const heir = event?.memberIds.find((id) => id !== uid);
    if (!heir) {
      tx.delete(ref(ctx, 'events', eventId));
      return false;
    }
    const former = { name: FORMER_MEMBER, role: 'agent', status: 'deleted' };
    const withFormer = { ...event, roster: { ...event.roster, [formerId]: former } };
    const changes = roleOf(event, uid) ? { [uid]: { status: 'removed' } } : {};
    // Still the owner only if an invitation was accepted after the deletion began.
    const ownerId = event.ownerId === uid ? heir : event.ownerId;
    saveMembers(ctx, tx, withFormer, { ...changes, [ownerId]: { role: 'organiser' } }, ownerId);
    return true;
  });
}

function renamed(entry, uid, formerId) {
  const fields = ENTRY_MENTIONS.filter((field) => entry[field] === uid);
  return {
    ...Object.fromEntries(fields.map((field) => [field, formerId])),
    ...(entry.voidRequest?.by === uid && { voidRequest: { ...entry.voidRequest, by: formerId } }),
  };
}

async function anonymise(ctx, eventId, uid, formerId) {
  for (const field of [...ENTRY_MENTIONS, 'voidRequest.by']) {
    await inPages(matching(ctx, 'contributions', { eventId, [field]: uid }), (refs) =>
      changeLedger(ctx, eventId, async (ledger) => {
        for (const entry of await readEach(refs, ledger.tx)) {
          ledger.change(entry, renamed(entry, uid, formerId));
        }
      }),
    );
  }
  for (const [collection, fields] of Object.entries(MENTIONS)) {
    for (const field of fields) {
      await writeEach(ctx, matching(ctx, collection, { eventId, [field]: uid }), (batch, each) =>
        batch.update(each, { [field]: formerId }),
      );
    }
  }
  await transact(ctx, async (tx) => {
    const event = await read(ref(ctx, 'events', eventId), tx);
    // "Paid by" is free text, which the form fills in with the member's own name.
    const name = searchKey(event.roster[uid]?.name);
    for (const { id, paidBy } of await readAll(matching(ctx, 'expenses', { eventId }))) {
      if (searchKey(paidBy) === name)
        tx.update(ref(ctx, 'expenses', id), { paidBy: FORMER_MEMBER });
    }
    delete event.roster[uid];
    saveRoster(ctx, tx, event, {});
  });
}

async function purge(ctx, eventId, uid) {
  // The user's own membership goes last of all: it is how a resumed deletion finds this event.
  await writeEach(ctx, matching(ctx, 'memberships', { eventId }), (batch, each) => {
    if (!each.id.endsWith(uid)) batch.delete(each);
  });
  for (const collection of ['contributions', ...Object.keys(MENTIONS)]) {
    await deleteAll(ctx, matching(ctx, collection, { eventId }));
  }
  for (const collection of await ref(ctx, 'events', eventId).listCollections()) {
    await deleteAll(ctx, collection);
  }
}

async function forgetMember(ctx, eventId, uid, formerId) {
  await drain(ctx, eventId);
  if (await leave(ctx, eventId, uid, formerId)) await anonymise(ctx, eventId, uid, formerId);
  else await purge(ctx, eventId, uid);
}

module.exports = { forgetMember };
