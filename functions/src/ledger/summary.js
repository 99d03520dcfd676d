// Brings an event's summary up to date with some changed entries, without reading the rest.

const { teamView } = require('../../domain/entry');
const { RECENT, recentOf, tally } = require('../../domain/totals');
const { matching, readAll } = require('../common/store');
const { moveGivers } = require('./givers');

async function recentAfter(ctx, { event }, changes) {
  const { recent } = event.summary;
  const shown = changes.filter(({ before }) =>
    recent.some(({ receiptSeq }) => receiptSeq === before.receiptSeq),
  );
  const dropped = shown.filter(({ after }) => after.status !== 'recorded').length;
  const latest = matching(ctx, 'contributions', { eventId: event.id, status: 'recorded' })
    .orderBy('receiptSeq', 'desc')
    .limit(RECENT + changes.length);
  // Outside the transaction, where it locks nothing: holding the event keeps these entries still.
  const earlier = dropped ? (await readAll(latest)).map(teamView) : recent;
  const changed = new Set(changes.map(({ after }) => after.receiptSeq));
  return [
    ...recentOf(changes.map(({ after }) => after)),
    ...earlier.filter(({ receiptSeq }) => !changed.has(receiptSeq)),
  ]
    .sort((a, b) => b.receiptSeq - a.receiptSeq)
    .slice(0, RECENT);
}

async function summaryAfter(ctx, ledger, changes) {
  const { summary } = ledger.event;
  for (const { before, after } of changes) {
    tally(summary, before, -1);
    tally(summary, after, 1);
  }
  summary.contributorCount += await moveGivers(ctx, ledger, changes);
  summary.recent = await recentAfter(ctx, ledger, changes);
  return summary;
}

module.exports = { summaryAfter };
