// Creates an event, by itself or as another occasion of an earlier one.

const { ensureSameValues } = require('../../domain/fields');
const { FORMATS } = require('../../domain/formats');
const { summaryOf } = require('../../domain/totals');
const { changeBook } = require('../book/change');
const { readEvent } = require('../book/open');
const { eventRef, recordRef, writeLedger } = require('../book/parts');
const { sign } = require('../common/secrets');
const { membershipRef, read, serverTime, transact } = require('../common/store');
const { notices } = require('../inbox/notices');
const { post } = require('../inbox/post');
const { newMember } = require('../team/roster');
const { groupEvent, readOccasion } = require('./occasions');
const { prefixFor } = require('./prefix');

const USUAL_SETTINGS = { smsSenderName: null, autoSms: true, recipients: [], recipientsEver: [] };

function writeEvent(ctx, tx, { id: eventId, ...fields }, team) {
  const roster = Object.fromEntries(team.map(({ userId, member }) => [userId, member]));
  tx.create(eventRef(ctx, eventId), {
    ...fields,
    format: FORMATS.database,
    status: 'active',
    createdAt: serverTime(),
    closedAt: null,
    memberIds: Object.keys(roster),
    roster,
    revision: 0,
  });
  writeLedger(ctx, tx, eventId, { nextSeq: 1, revision: 0, latest: {}, summary: summaryOf([]) });
  for (const { userId, phone, member } of team) {
    const { role, status } = member;
    tx.create(membershipRef(ctx, eventId, userId), {
      eventId,
      userId,
      invitedPhone: phone,
      role,
      status,
      wasActive: true,
      createdAt: serverTime(),
    });
    if (userId === fields.ownerId) continue;
    post(ctx, tx, { ...fields, id: eventId, roster }, [userId], notices.addedToOccasion(role));
  }
}

/** Those who keep their own gifts at one occasion do so at the next. */
async function copyKeepers(ctx, fromId, eventId) {
  const { keepers } = (await read(recordRef(ctx, 'plans', fromId))) ?? {};
  if (!keepers?.length) return;
  await changeBook(ctx, eventId, async (book) => {
    await book.load('plans', [eventId]);
    if (!book.get('plans', eventId)) book.put('plans', eventId, { keepers });
  });
}

/** @type {Handler} resolves to `{ event: Event }` */
async function createEvent(ctx, { uid, data: { id, copyOf, ...details } }) {
  // Derived, so that nobody can choose the id of a deleted event and receive its late entries.
  const eventId = sign(ctx, 'event', `${uid}:${id}`).toString('hex').slice(0, 24);
  if (copyOf) await groupEvent(ctx, uid, copyOf);
  await transact(ctx, async (tx) => {
    const saved = await read(eventRef(ctx, eventId), tx);
    if (saved) {
      ensureSameValues(saved, details);
      return;
    }
    const owner = { userId: uid, ...(await newMember(ctx, tx, uid, 'organiser')) };
    const { settings, team = [] } = copyOf ? await readOccasion(ctx, tx, uid, copyOf) : {};
    const event = { ...USUAL_SETTINGS, ...settings, ...details, id: eventId, ownerId: uid };
    const receiptPrefix = await prefixFor(ctx, uid, event);
    writeEvent(ctx, tx, { ...event, receiptPrefix }, [owner, ...team]);
  });
  if (copyOf) await copyKeepers(ctx, copyOf, eventId);
  return { event: await readEvent(ctx, eventId) };
}

module.exports = { createEvent };
