// Counts a receipt's reprints, each once however often its phone reports it.

const { isFirstSending } = require('./change');
const { changeEntry } = require('./entryChange');

function countReprint(ctx, request) {
  return changeEntry(ctx, request, null, async (ledger, entry) => {
    if (await isFirstSending(ctx, ledger, request.data.requestId)) {
      ledger.change(entry, { reprintCount: entry.reprintCount + 1 });
    }
  });
}

module.exports = { countReprint };
