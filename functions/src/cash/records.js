// What handovers and expenses share: saved once, voided with a reason, never edited.

const { parse } = require('../../domain/fields');
const { schemas } = require('../../domain/schemas');
const { openDocument, savedEarlier } = require('../common/access');
const { ref, serverTime } = require('../common/store');

/** Saves the record and returns it, or returns null if an earlier sending already did. */
async function saveRecord(ctx, tx, { uid, data }, collection, values, fields) {
  const target = ref(ctx, collection, data.id);
  const sent = { ...values, eventId: data.eventId };
  if (await savedEarlier(tx, target, sent)) return null;
  const record = { ...sent, ...fields, recordedById: uid, voidReason: null, voidedBy: null };
  tx.create(target, { ...record, createdAt: serverTime() });
  return { ...record, id: target.id };
}

/** Voids the record and returns it, or returns null if it is void already. */
async function voidRecord(ctx, tx, { uid, data }, event, collection, id) {
  const { reason } = parse(schemas.reason, data);
  const record = await openDocument(ctx, event, collection, id, tx);
  if (record.status === 'void') return null;
  const fields = { status: 'void', voidReason: reason, voidedBy: uid };
  tx.update(ref(ctx, collection, id), { ...fields, voidedAt: serverTime() });
  return { ...record, ...fields };
}

module.exports = { saveRecord, voidRecord };
