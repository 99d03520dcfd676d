// Writes a part of a list of gifts as a phone would. They are then settled like any others.

const { withTimestamps } = require('../../domain/documents');
const { FORMATS } = require('../../domain/formats');
const { unpack } = require('../../domain/packing');
const { ensure } = require('../../domain/refusal');
const { requestRef } = require('../book/applyEffect');
const { recordRef } = require('../book/parts');
const { readEach, serverTime, transact } = require('../common/store');
const { drain } = require('./drain');

/** @type {Handler} */
async function importGifts(ctx, { uid, event, data, requestId, timeMade }) {
  const gifts = [...new Map(unpack(data.gifts).map((gift) => [gift.id, gift])).values()];
  const refs = gifts.map(({ id }) => recordRef(ctx, 'entries', id));
  const shared = {
    ...withTimestamps({ createdAt: timeMade(event) }),
    format: FORMATS.database,
    eventId: event.id,
    recordedById: uid,
    status: 'pending_sync',
    receivedAt: serverTime(),
  };
  await transact(ctx, async (tx) => {
    const stored = await readEach(refs, tx);
    ensure(
      stored.every((entry) => !entry || entry.eventId === event.id),
      'already-saved',
    );
    gifts.forEach(({ id, ...gift }, deviceSeq) => {
      if (!stored[deviceSeq]) tx.create(refs[deviceSeq], { ...gift, ...shared, deviceSeq });
    });
    if (requestId) tx.set(requestRef(ctx, event.id, requestId), { at: serverTime() });
  });
  await drain(ctx, event.id);
}

module.exports = { importGifts };
