// What each action on a levy or a pledge does to the book. Both are records in `pledges`.

const { unpack } = require('../packing');
const { ensure } = require('../refusal');
const { openEntry } = require('./entries');
const { latestVersion } = require('./corrections');
const { openRecord, stampOf, voidRecord } = require('./records');

function addPledge(book, pledge, by) {
  if (book.get('pledges', pledge.id)) return;
  book.put('pledges', pledge.id, { ...pledge, status: 'recorded', ...stampOf(by) });
}

/** Adds a pledge made at the table, which is announced. @type {Effect<PledgeValues>} */
const notePledge = (book, values, by) => addPledge(book, { ...values, kind: 'pledge' }, by);

/**
 * Adds a packed list of PledgeValues. They are not announced.
 * @type {Effect<{ kind: 'levy' | 'pledge', importId: ?string, pledges: any[][] }>}
 */
function addPledges(book, { kind, importId, pledges }, by) {
  const shared = { kind, importId, skipAnnouncing: true };
  for (const pledge of unpack(pledges)) addPledge(book, { ...pledge, ...shared }, by);
}

/**
 * Their payments stay, as ordinary contributions.
 * @type {Effect<{ ids: string[], reason: string }>}
 */
function voidPledges(book, { ids, reason }, by) {
  for (const id of ids) if (book.get('pledges', id)) voidRecord(book, 'pledges', id, reason, by);
}

/**
 * Counts a contribution that was recorded by itself towards a levy or a pledge.
 * @type {Effect<{ contributionId: string, pledgeId: string }>}
 */
function linkPayment(book, { contributionId, pledgeId }, by) {
  const { id } = latestVersion(book, openEntry(book, contributionId, by));
  ensure(openRecord(book, 'pledges', pledgeId).status !== 'void', 'already-void');
  book.put('entries', id, { pledgeId });
}

module.exports = { addPledges, linkPayment, notePledge, voidPledges };
