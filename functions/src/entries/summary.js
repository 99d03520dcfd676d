// Brings an event's summary up to date with some changed entries, without reading the rest.

const { teamView } = require('../../domain/entry');
const { RECENT, recentOf, tally, tallyForTeam } = require('../../domain/totals');
const { matching, readAll } = require('../common/store');
const { moveGivers } = require('./givers');

async function recentAfter(ctx, { event, ledger }, changes) {
  const { recent } = ledger.summary;
  const shown = changes.filter(({ before }) =>
    recent.some(({ receiptSeq }) => receiptSeq === before.receiptSeq),
  );
  const dropped = shown.filter(({ after }) => after.status !== 'recorded').length;
  const latest = matching(ctx, 'contributions', { eventId: event.id, status: 'recorded' })
    .orderBy('receiptSeq', 'desc')
    .limit(RECENT + changes.length);
  // Outside the transaction, where it locks nothing: holding the ledger keeps these entries still.
  const earlier = dropped ? (await readAll(latest)).map(teamView) : recent;
  const changed = new Set(changes.map(({ after }) => after.receiptSeq));
  return [
    ...recentOf(changes.map(({ after }) => after)),
    ...earlier.filter(({ receiptSeq }) => !changed.has(receiptSeq)),
  ]
    .sort((a, b) => b.receiptSeq - a.receiptSeq)
    .slice(0, RECENT);
}

// Of a settled entry's fields that can change, these are the ones that the summary depends on.
const SUMMED = ['status', 'voidRequest', 'announce', 'collectorId'];

/**
 * Changes `book.ledger` in place. A mark or a reprint leaves it alone, so no totals are resent.
 * @param {Context} ctx
 * @param {OpenBook} book
 */
async function updateSummary(ctx, book) {
  const { ledger } = book;
  const { summary } = ledger;
  const changes = book
    .changesTo('entries')
    .filter(({ before, after }) => SUMMED.some((field) => before[field] !== after[field]));
  if (!changes.length) return;
  for (const { before, after } of changes) {
    tally(summary.all, before, -1);
    tally(summary.all, after, 1);
    tallyForTeam(summary.team, before, -1);
    tallyForTeam(summary.team, after, 1);
  }
  summary.contributorCount += await moveGivers(ctx, book, changes);
  summary.recent = await recentAfter(ctx, book, changes);
  ledger.latest.totals = ledger.revision + 1;
}

module.exports = { updateSummary };
