// Lets a conflict into the books.

const { ensure } = require('../../domain/refusal');
const { changeEntry } = require('./entryChange');
const { giveNumber, linkCorrections } = require('./numbering');

function admitContribution(ctx, request) {
  return changeEntry(ctx, request, 'admit', async (ledger, entry) => {
    if (entry.status === 'recorded') return;
    ensure(entry.status === 'conflict', 'already-void');
    ensure(entry.conflictReason !== 'malformed', 'malformed');
    ensure(ledger.event.status === 'active', 'reopen-first');
    await linkCorrections(ctx, ledger, [giveNumber(ctx, ledger, entry)]);
  });
}

module.exports = { admitContribution };
