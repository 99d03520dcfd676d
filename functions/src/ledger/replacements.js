// Ties a re-entered gift to the entry that it replaces, so that the two are not both left counting.

const { numberOf } = require('../../domain/entry');
const { Refusal } = require('../../domain/refusal');
const { canHandle } = require('../../domain/roles');

/** The entry that stands in this one's place, following replacements that were voided in turn. */
async function standingReplacement(ledger, entry) {
  const seen = new Set([entry.id]);
  let last = entry;
  while (last.replacedById && !seen.has(last.replacedById)) {
    seen.add(last.replacedById);
    last = await ledger.read(last.replacedById);
    if (last.status !== 'void') return last;
  }
  return null;
}

async function ensureNotReplaced(ledger, entry) {
  const replacement = await standingReplacement(ledger, entry);
  if (replacement) throw new Refusal('replacement-stands', { number: numberOf(replacement) });
}

/** What to change in a new entry that names one to replace: nothing, unless it may not. */
async function judgeReplacement(ledger, entry) {
  const old = await ledger.read(entry.replacesId);
  const mayReplace =
    old?.eventId === entry.eventId &&
    old.id !== entry.id &&
    canHandle(ledger.event, entry.recordedById, old);
  if (!mayReplace) return { replacesId: null };
  // Two people can each re-enter the same gift before either hears of the other.
  return (await standingReplacement(ledger, old)) ? { conflictReason: 'already-replaced' } : {};
}

function link(ledger, old, fresh) {
  ledger.change(fresh, { replacesNo: old.receiptNo ?? null });
  if (fresh.status === 'conflict' && fresh.conflictReason === 'already-replaced') return;
  ledger.change(old, { replacedById: fresh.id, replacedByNo: fresh.receiptNo ?? null });
}

/** Makes an entry and its partners in a correction point to one another. */
async function linkReplacements(ledger, entry) {
  if (entry.replacesId) link(ledger, await ledger.read(entry.replacesId), entry);
  if (entry.replacedById) link(ledger, entry, await ledger.read(entry.replacedById));
}

module.exports = { ensureNotReplaced, judgeReplacement, linkReplacements };
