// Decides whether a pending entry goes into the books. Nothing that the phone sent is trusted.

const { parse } = require('../../domain/fields');
const { Refusal, ensure } = require('../../domain/refusal');
const { can, roleOf } = require('../../domain/roles');
const { schemas } = require('../../domain/schemas');

function cleanValues(event, entry) {
  const values = parse(schemas.entry, entry);
  ensure(values.amountPesewas === entry.amountPesewas, 'malformed');
  ensure(Number.isFinite(entry.createdAt) && typeof entry.held === 'boolean', 'malformed');
  ensure(!values.givenTo || event.recipientsEver.includes(values.givenTo), 'malformed');
  return values;
}

function objection(event, { recordedById, collectorId }) {
  if (!can(event, recordedById, 'record')) return 'member-removed';
  if (event.status !== 'active') return 'event-closed';
  const mayName = can(event, recordedById, 'recordForOthers') && roleOf(event, collectorId);
  return collectorId === recordedById || mayName ? null : 'collector-not-allowed';
}

/** The entry's clean values, with a `conflictReason` that is null if it can be numbered. */
function judge(event, entry) {
  try {
    const values = cleanValues(event, entry);
    // Cash is never filed under someone whom the team does not know, such as a deleted account.
    if (!Object.hasOwn(event.roster, values.collectorId)) values.collectorId = entry.recordedById;
    return { ...values, conflictReason: objection(event, entry) };
  } catch (error) {
    if (error instanceof Refusal) return { conflictReason: 'malformed' };
    throw error;
  }
}

module.exports = { judge };
