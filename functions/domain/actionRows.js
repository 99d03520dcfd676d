// Builds the kinds of row that the table in ./actions.js is made of.

const { object } = require('yup');
const { field, optional, parse, readId, readList, readUuid, readWhole } = require('./fields');
const { LIMITS } = require('./limits');
const { pack, unpack } = require('./packing');
const { ensure } = require('./refusal');
const { schemas } = require('./schemas');
const { cleanText } = require('./text');

// Who may act, besides those with one of a role's PERMISSIONS in the event.
const ANYONE = 'anyone';
const SIGNED_IN = 'signedIn';
// A former member's phone may still hold cash, and what they did about it.
const EVER_A_MEMBER = 'everAMember';

const id = field(readId);
const { reason } = schemas.reason.fields;

/** An action that is about no event, or one whose caller is not yet on its team. */
const general = (who, input = {}) => ({ who, input: object(input) });

/** A way to sign in. The phone may say what it is called, and give an id that it made for itself. */
const signingIn = (schema, more) =>
  general(ANYONE, { ...schema.fields, ...more, phoneId: optional(readId), phoneName });

const phoneName = optional((value) => cleanText(cleanText(value).slice(0, LIMITS.recipient)));

const isKey = (value) => Boolean(value) && typeof value !== 'object';

/** An action in an event that needs signal. */
const online = (who, input) => ({ who, inEvent: true, input: object({ eventId: id, ...input }) });

/**
 * An action that is saved on the phone and sent when there is signal.
 * @param {string} part the part of the book that it changes
 * @param {string[]} keys the inputs that name the records that it concerns
 */
const queued = (who, input, effect, part, keys) => ({
  ...online(who, input),
  effect,
  concerns: (data) =>
    keys.filter((key) => isKey(data[key])).map((key) => [part, String(data[key])]),
});

const onEntry = (who, input, effect, ...otherKeys) =>
  queued(who, { contributionId: id, ...input }, effect, 'entries', [
    'contributionId',
    ...otherKeys,
  ]);

const onMove = (who, input, effect) =>
  queued(who, { moveId: id, ...input }, effect, 'moves', ['moveId']);

const onExpense = (input, effect) =>
  queued('keepAccounts', { expenseId: id, ...input }, effect, 'expenses', ['expenseId']);

const onPlan = (input, effect) => queued('keepAccounts', input, effect, 'plans', ['eventId']);

const minor = (row) => ({ ...row, minor: true });

/** An action that also concerns the pledge that its input may name. */
const orPledge = (row) => ({
  ...row,
  concerns: (data) => [
    ...row.concerns(data),
    ...(data.pledgeId ? [['pledges', data.pledgeId]] : []),
  ],
});

const onAnnouncement = (input, effect) =>
  minor(
    orPledge(
      onEntry(
        EVER_A_MEMBER,
        {
          contributionId: optional(readId),
          receiptSeq: optional(readWhole),
          pledgeId: optional(readId),
          ...input,
        },
        effect,
        'receiptSeq',
      ),
    ),
  );

/** The rows of a packed list, which may be anything. */
const rowsIn = (packed) =>
  Array.isArray(packed) && packed.every(Array.isArray) && packed[0]?.every(isKey)
    ? unpack(packed)
    : [];

/** A packed list of new records, each with a UUID. */
const packedList = (schema) =>
  field((packed) => {
    const read = (row) => ({ ...parse(schema, row), id: readUuid(row.id) });
    const rows = readList(read, LIMITS.recordsAtOnce)(rowsIn(packed));
    ensure(rows.length, 'malformed');
    return pack(rows);
  });

/** An organiser's action on many records, whose ids are `idsOf(data)`. It is sent by itself. */
const onMany = (input, effect, part, idsOf) => ({
  ...queued('keepAccounts', input, effect),
  concerns: (data) => idsOf(data).map((key) => [part, key]),
  isBulk: true,
});

const voidingMany = (effect, part) =>
  onMany({ ids: field(readList(readId, LIMITS.recordsAtOnce)), reason }, effect, part, ({ ids }) =>
    [ids].flat(),
  );

const addingMany = (list, schema, input, effect, part) =>
  onMany({ [list]: packedList(schema), ...input }, effect, part, (data) =>
    rowsIn(data[list]).map((row) => row.id),
  );

const onRecipients = (effect) =>
  minor({
    ...queued('manageEvent', schemas.recipient.fields, effect),
    concerns: () => [['event', 'recipients']],
  });

/** `otherOf(data)` gives `[part, key]` for a second record that it may concern. */
const newRecord = (part, schema, effect, otherOf) => ({
  ...queued('keepAccounts', { id, ...schema.fields }, effect),
  concerns: (data) => [[part, data.id], otherOf(data)].filter(([, key]) => key),
});

module.exports = {
  ANYONE,
  EVER_A_MEMBER,
  SIGNED_IN,
  addingMany,
  general,
  id,
  isKey,
  minor,
  newRecord,
  onAnnouncement,
  onEntry,
  onExpense,
  onMove,
  onPlan,
  onRecipients,
  online,
  orPledge,
  queued,
  reason,
  signingIn,
  voidingMany,
};
