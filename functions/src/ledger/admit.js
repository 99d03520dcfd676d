// Lets a conflict into the books.

const { ensure } = require('../../domain/refusal');
const { changeEntry } = require('./entryChange');
const { giveNumber } = require('./numbering');
const { ensureNotReplaced, linkReplacements } = require('./replacements');

function admitContribution(ctx, request) {
  return changeEntry(ctx, request, 'admit', async (ledger, entry) => {
    if (entry.status === 'recorded') return;
    ensure(entry.status === 'conflict', 'already-void');
    ensure(entry.conflictReason !== 'malformed', 'malformed');
    ensure(ledger.event.status === 'active', 'reopen-first');
    await ensureNotReplaced(ledger, entry);
    await linkReplacements(ledger, giveNumber(ctx, ledger, entry));
  });
}

module.exports = { admitContribution };
