// Builds the kinds of row that the table in ./actions.js is made of.

const { object } = require('yup');
const { field, optional, parse, readId, readList, readUuid, readWhole } = require('./fields');
const { LIMITS } = require('./limits');
const { pack, unpack } = require('./packing');
const { ensure } = require('./refusal');
const { schemas } = require('./schemas');
const { cleanText } = require('./text');

/**
 * A row of ACTIONS.
 * @typedef {object} ActionRow
 * @property {string} who may ask: ANYONE, SIGNED_IN, EVER_A_MEMBER or a key of PERMISSIONS
 * @property {import('yup').ObjectSchema} input
 * @property {boolean} [inEvent] its input has an `eventId`
 * @property {Effect<object>} [effect] only for an action that works with no signal
 * @property {(data: object) => [part: string, key: string][]} [concerns] the effect's records
 * @property {boolean} [minor] it moves no money
 * @property {boolean} [isBulk] it concerns many records, and is sent by itself
 * @property {boolean} [uploaded] the phone writes its document, and does not send it to `act`
 * @property {string} [otherwise] the action that it becomes if its user loses the right to it
 */

// Who may act, besides those with one of a role's PERMISSIONS in the event.
const ANYONE = 'anyone';
const SIGNED_IN = 'signedIn';
// A former member's phone may still hold cash, and what they did about it.
const EVER_A_MEMBER = 'everAMember';

const id = field(readId);
const { reason } = schemas.reason.fields;

/**
 * An action that is about no event, or one whose caller is not yet on its team.
 * @param {string} who
 * @param {YupFields} [input]
 * @returns {ActionRow}
 */
const general = (who, input = {}) => ({ who, input: object(input) });

/**
 * A way to sign in. The phone may say what it is called, and give an id that it made for itself.
 * @param {import('yup').ObjectSchema} schema
 * @param {YupFields} [more]
 * @returns {ActionRow}
 */
const signingIn = (schema, more) =>
  general(ANYONE, { ...schema.fields, ...more, phoneId: optional(readId), phoneName });

const phoneName = optional((value) => cleanText(cleanText(value).slice(0, LIMITS.recipient)));

/** Whether a value can name a record. @param {*} value @returns {boolean} */
const isKey = (value) => Boolean(value) && typeof value !== 'object';

/**
 * An action in an event that needs signal.
 * @param {string} who
 * @param {YupFields} [input] besides `eventId`
 * @returns {ActionRow}
 */
const online = (who, input) => ({ who, inEvent: true, input: object({ eventId: id, ...input }) });

/**
 * An action that is saved on the phone and sent when there is signal.
 * @param {string} who
 * @param {YupFields} input besides `eventId`
 * @param {Effect<object>} effect
 * @param {string} [part] the part of the book that it changes
 * @param {string[]} [keys] the inputs that name its records. A caller that leaves out these two
 *   sets `concerns` itself.
 * @returns {ActionRow}
 */
const queued = (who, input, effect, part, keys) => ({
  ...online(who, input),
  effect,
  concerns: (data) =>
    keys.filter((key) => isKey(data[key])).map((key) => [part, String(data[key])]),
});

/**
 * @param {string} who
 * @param {YupFields} input besides `contributionId`
 * @param {Effect<object>} effect
 * @param {...string} otherKeys other inputs that name an entry
 * @returns {ActionRow}
 */
const onEntry = (who, input, effect, ...otherKeys) =>
  queued(who, { contributionId: id, ...input }, effect, 'entries', [
    'contributionId',
    ...otherKeys,
  ]);

/**
 * @param {string} who
 * @param {YupFields} input besides `moveId`
 * @param {Effect<object>} effect
 * @returns {ActionRow}
 */
const onMove = (who, input, effect) =>
  queued(who, { moveId: id, ...input }, effect, 'moves', ['moveId']);

/** @param {YupFields} input @param {Effect<object>} effect @returns {ActionRow} */
const onExpense = (input, effect) =>
  queued('keepAccounts', { expenseId: id, ...input }, effect, 'expenses', ['expenseId']);

/** @param {YupFields} input @param {Effect<object>} effect @returns {ActionRow} */
const onPlan = (input, effect) => queued('keepAccounts', input, effect, 'plans', ['eventId']);

/** @param {ActionRow} row @returns {ActionRow} */
const minor = (row) => ({ ...row, minor: true });

/**
 * An action that also concerns the pledge that its input may name.
 * @param {ActionRow} row
 * @returns {ActionRow}
 */
const orPledge = (row) => ({
  ...row,
  concerns: (data) => [
    ...row.concerns(data),
    ...(data.pledgeId ? [['pledges', data.pledgeId]] : []),
  ],
});

/** @param {YupFields} input @param {Effect<object>} effect @returns {ActionRow} */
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

/** @param {Effect<object>} effect @param {string} part @returns {ActionRow} */
const voidingMany = (effect, part) =>
  onMany({ ids: field(readList(readId, LIMITS.recordsAtOnce)), reason }, effect, part, ({ ids }) =>
    [ids].flat(),
  );

/**
 * @param {string} list the name of the input that holds the packed rows
 * @param {import('yup').ObjectSchema} schema of one row
 * @param {YupFields} input the other inputs
 * @param {Effect<object>} effect
 * @param {string} part
 * @returns {ActionRow}
 */
const addingMany = (list, schema, input, effect, part) =>
  onMany({ [list]: packedList(schema), ...input }, effect, part, (data) =>
    rowsIn(data[list]).map((row) => row.id),
  );

/** @param {Effect<{ name: string }>} effect @returns {ActionRow} */
const onRecipients = (effect) =>
  minor({
    ...queued('manageEvent', schemas.recipient.fields, effect),
    concerns: () => [['event', 'recipients']],
  });

/**
 * An organiser's action that adds one record, under the input's `id`.
 * @param {string} part
 * @param {import('yup').ObjectSchema} schema
 * @param {Effect<object>} effect
 * @param {(data: object) => [part: string, key: ?string]} otherOf a second record that it may
 *   concern
 * @returns {ActionRow}
 */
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
