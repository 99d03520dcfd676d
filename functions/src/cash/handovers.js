// Cash passed from a collector to the family: an organiser records it, the collector answers.

const { sumCounted } = require('../../domain/cash');
const { parse, readChoice } = require('../../domain/fields');
const { ensure } = require('../../domain/refusal');
const { schemas } = require('../../domain/schemas');
const { inEvent, openDocument } = require('../common/access');
const { ref } = require('../common/store');
const { notices } = require('../inbox/notices');
const { organisersOf, post } = require('../inbox/post');
const { saveRecord, voidRecord } = require('./records');

function recordHandover(ctx, request) {
  return inEvent(ctx, request, 'keepAccounts', async (tx, event) => {
    const values = parse(schemas.handover, request.data);
    const { collectorId, counted, amountPesewas } = values;
    ensure(Object.hasOwn(event.roster, collectorId), 'not-a-member');
    ensure(!counted || sumCounted(counted) === amountPesewas, 'count-invalid');
    const own = collectorId === request.uid;
    const fields = { status: own ? 'confirmed' : 'waiting', disputeReason: null };
    const handover = await saveRecord(ctx, tx, request, 'handovers', values, fields);
    if (handover && !own) post(ctx, tx, event, [collectorId], notices.handoverRecorded(handover));
  });
}

function answerHandover(ctx, request) {
  const { uid, data } = request;
  return inEvent(ctx, request, null, async (tx, event) => {
    const handover = await openDocument(ctx, event, 'handovers', data.handoverId, tx);
    ensure(handover.collectorId === uid, 'not-allowed');
    const status = readChoice([true, false])(data.confirm) ? 'confirmed' : 'disputed';
    if (handover.status === status) return;
    ensure(handover.status !== 'void', 'already-void');
    ensure(handover.status !== 'confirmed', 'already-answered');
    const fields = { status };
    if (status === 'disputed') {
      fields.disputeReason = parse(schemas.reason, data).reason;
      const notice = notices.handoverDisputed(handover, fields.disputeReason);
      post(ctx, tx, event, organisersOf(event), notice);
    }
    tx.update(ref(ctx, 'handovers', handover.id), fields);
  });
}

function voidHandover(ctx, request) {
  return inEvent(ctx, request, 'keepAccounts', async (tx, event) => {
    const voided = await voidRecord(ctx, tx, request, event, 'handovers', request.data.handoverId);
    if (voided && voided.collectorId !== request.uid) {
      post(ctx, tx, event, [voided.collectorId], notices.handoverVoided(voided, voided.voidReason));
    }
  });
}

module.exports = { answerHandover, recordHandover, voidHandover };
