// Voiding an entry, and asking an organiser to.

const { parse, readChoice } = require('../../domain/fields');
const { ensure } = require('../../domain/refusal');
const { schemas } = require('../../domain/schemas');
const { serverTime } = require('../common/store');
const { notices } = require('../inbox/notices');
const { organisersOf, post, readersOf, withdraw } = require('../inbox/post');
const { textAutomatically, textVoid } = require('../sms/receipts');
const { isFirstSending } = require('./change');
const { changeEntry } = require('./entryChange');
const { ensureNotReplaced } = require('./replacements');

const isAsked = (entry) => entry.voidRequest?.status === 'open';

function closeRequest(ctx, ledger, entry, status) {
  const everyone = Object.keys(ledger.event.roster);
  withdraw(ctx, ledger, ledger.event, everyone, notices.voidRequest(entry));
  return ledger.change(entry, { voidRequest: { ...entry.voidRequest, status } });
}

async function makeVoid(ctx, ledger, entry, voidedBy, voidReason) {
  if (isAsked(entry)) closeRequest(ctx, ledger, entry, 'granted');
  const fields = { status: 'void', voidReason, voidedBy, voidedAt: serverTime() };
  const voided = ledger.change(entry, fields);
  post(ctx, ledger, ledger.event, readersOf(ledger.event, voided), notices.voided(voided));
  await textVoid(ctx, ledger, voided);
}

function voidContribution(ctx, request) {
  return changeEntry(ctx, request, 'void', async (ledger, entry) => {
    const { reason } = parse(schemas.reason, request.data);
    if (entry.status !== 'void') await makeVoid(ctx, ledger, entry, request.uid, reason);
  });
}

/** Open to a former member too: their correction must follow their entry into the conflicts. */
function requestVoid(ctx, request) {
  return changeEntry(ctx, request, null, async (ledger, entry) => {
    const { reason } = parse(schemas.reason, request.data);
    const { requestId: id } = request.data;
    if (!(await isFirstSending(ctx, ledger, id)) || entry.status === 'void') return;
    const voidRequest = { id, by: request.uid, reason, status: 'open' };
    const asked = ledger.change(entry, { voidRequest });
    post(ctx, ledger, ledger.event, organisersOf(ledger.event), notices.voidRequest(asked));
  });
}

function answerVoidRequest(ctx, request) {
  return changeEntry(ctx, request, 'void', async (ledger, entry) => {
    const grant = readChoice([true, false])(request.data.grant);
    if (!isAsked(entry)) {
      ensure(entry.voidRequest?.status === (grant ? 'granted' : 'declined'), 'already-answered');
    } else if (grant) {
      await makeVoid(ctx, ledger, entry, request.uid, entry.voidRequest.reason);
    } else {
      await ensureNotReplaced(ledger, entry);
      const standing = closeRequest(ctx, ledger, entry, 'declined');
      post(ctx, ledger, ledger.event, [entry.voidRequest.by], notices.voidDeclined(standing));
      // The receipt stands after all, so the SMS that was held back can go.
      textAutomatically(ctx, ledger, standing);
    }
  });
}

module.exports = { answerVoidRequest, requestVoid, voidContribution };
