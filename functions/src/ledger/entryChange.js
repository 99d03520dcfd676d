// A caller's change to one entry.

const { checkAccess, openEntry, openEvent } = require('../common/access');
const { read, ref } = require('../common/store');
const { changeLedger } = require('./change');
const { numberContribution } = require('./drain');

/**
 * Runs `decide(ledger, entry)` and answers with the entry as it then stands. An action can outrun
 * the trigger, so the entry is settled first.
 */
async function changeEntry(ctx, request, action, decide) {
  const event = await openEvent(ctx, request, action);
  const { id, status } = await openEntry(ctx, request, event);
  if (status === 'pending_sync') await numberContribution(ctx, id);
  await changeLedger(ctx, event.id, async (ledger) => {
    checkAccess(ledger.event, request.uid, action);
    await decide(ledger, await openEntry(ctx, request, ledger.event, ledger.tx));
  });
  const { searchTerms, ...entry } = await read(ref(ctx, 'contributions', id));
  return { entry };
}

module.exports = { changeEntry };
