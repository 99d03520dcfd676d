// Everything that a user can ask of the server, as one table. The phone's queue, the server's
// dispatch and the access tests all read it.

const { object } = require('yup');
const { firstPaymentId } = require('./accounts/moves');
const { readShares } = require('./accounts/shares');
const announcing = require('./effects/announcing');
const entries = require('./effects/entries');
const money = require('./effects/money');
const pledges = require('./effects/pledges');
const receipts = require('./effects/receipts');
const recipients = require('./effects/recipients');
const {
  always,
  field,
  optional,
  parse,
  readChoice,
  readId,
  readList,
  readUuid,
  readWhole,
} = require('./fields');
const { LIMITS } = require('./limits');
const { THANKS_WORDINGS } = require('./messages');
const { pack, unpack } = require('./packing');
const { PLEDGE_KINDS } = require('./pledges');
const { ensure } = require('./refusal');
const { PERMISSIONS, ROLES, can } = require('./roles');
const { schemas } = require('./schemas');
const { cleanText } = require('./text');

// Who may act, besides those with one of a role's PERMISSIONS in the event.
const ANYONE = 'anyone';
const SIGNED_IN = 'signedIn';
// A former member's phone may still hold cash, and what they did about it.
const EVER_A_MEMBER = 'everAMember';

const id = field(readId);
const yesOrNo = field(readChoice([true, false]));
const { reason } = schemas.reason.fields;

/** An action that is about no event, or one whose caller is not yet on its team. */
const general = (who, input = {}) => ({ who, input: object(input) });

/** A way to sign in. The phone may say what it is called, and give an id that it made for itself. */
const signingIn = (schema, more) =>
  general(ANYONE, { ...schema.fields, ...more, phoneId: optional(readId), phoneName });

const phoneName = optional((value) => cleanText(cleanText(value).slice(0, LIMITS.recipient)));
const afterCode = {
  ticket: id,
  password: optional((value) => parse(schemas.newPassword, { password: value }).password),
};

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
  isLarge: true,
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

/**
 * A row has `who` may ask, and the schema of its `input`. One that works with no signal also has an
 * `effect` on the book, and `concerns(data)`: its records, as `[part, key]`. Of those, one that moves
 * no money is `minor`, and `otherwise` names what it becomes if its user loses the right to it.
 */
const ACTIONS = {
  requestCode: general(ANYONE, schemas.phone.fields),
  verifyCode: signingIn(schemas.code),
  signInWithPassword: signingIn(schemas.passwordSignIn),
  resetPassword: signingIn(schemas.passwordReset),
  proveAccount: signingIn(schemas.proof, {
    ...afterCode,
    isPassword: field((value) => value === true),
  }),
  startAfresh: signingIn(schemas.phone, afterCode),
  // A sign-in's id is a secret of its account, so a phone that is already signed out can end its own.
  signOutPhone: general(ANYONE, { userId: id, sessionId: id }),
  listPhones: general(SIGNED_IN),
  checkSession: general(SIGNED_IN),
  setName: general(SIGNED_IN, schemas.profile.fields),
  setPassword: general(SIGNED_IN, schemas.passwordChange.fields),
  planDeletion: general(SIGNED_IN),
  deleteAccount: general(SIGNED_IN, schemas.deletion.fields),
  searchEvents: general(SIGNED_IN, {
    ...schemas.search.fields,
    eventIds: optional(readList(readId, LIMITS.events)),
  }),
  markRead: minor(general(SIGNED_IN, { ids: field(readList(readId, LIMITS.idsAtOnce)) })),

  createEvent: general(SIGNED_IN, { id, ...schemas.event.fields, copyOf: optional(readId) }),
  updateEvent: online('manageEvent', {
    ...schemas.event.fields,
    changed: optional(readList(readChoice(Object.keys(schemas.event.fields)), 5)),
  }),
  joinOccasion: online('manageEvent', { otherId: id }),
  leaveOccasions: online('manageEvent'),
  deleteEvent: online('manageEvent'),
  setSenderName: online('manageEvent', schemas.sender.fields),
  setAutoSms: online('manageEvent', { autoSms: yesOrNo }),
  addRecipient: onRecipients(recipients.addRecipient),
  removeRecipient: onRecipients(recipients.removeRecipient),
  closeEvent: online('manageEvent'),
  reopenEvent: online('manageEvent'),

  inviteMember: online('manageTeam', schemas.invitation.fields),
  answerInvitation: general(SIGNED_IN, { eventId: id, accept: yesOrNo }),
  cancelInvitation: online('manageTeam', { userId: id }),
  changeRole: online('manageTeam', { userId: id, role: field(readChoice(ROLES)) }),
  removeMember: online('manageTeam', { userId: id }),
  stopFormerMember: online('manageTeam', { userId: id, reason }),
  handOverEvent: online('manageTeam', { userId: id }),
  leaveEvent: online(EVER_A_MEMBER),

  readBook: online(EVER_A_MEMBER, {
    role: optional(readChoice(ROLES)),
    after: optional(readWhole),
    seen: optional(readWhole),
    syncedAfter: optional(readWhole),
    limit: optional(readWhole),
    also: optional(readList(readList(readId, 2), LIMITS.idsAtOnce)),
  }),
  drainEvent: online(EVER_A_MEMBER),
  reportSynced: online(EVER_A_MEMBER),

  checkDelivery: online('record', { contributionId: id }),
  thanksProgress: online('thank'),
  sendThanks: online('thank', { wording: field(readChoice(THANKS_WORDINGS)) }),

  // The phone writes an entry's document itself, so the callable does not take this one.
  recordContribution: {
    ...queued(
      EVER_A_MEMBER,
      { id, ...schemas.entry.fields },
      entries.recordContribution,
      'entries',
      ['id', 'replacesId'],
    ),
    uploaded: true,
  },
  importGifts: addingMany('gifts', schemas.entry, {}, entries.importGifts, 'entries'),
  voidContributions: voidingMany(entries.voidContributions, 'entries'),
  voidContribution: {
    ...onEntry('void', { reason }, entries.voidContribution),
    otherwise: 'requestVoid',
  },
  requestVoid: onEntry(EVER_A_MEMBER, { reason, requestId: id }, entries.requestVoid),
  answerVoidRequest: onEntry(
    'void',
    { grant: yesOrNo, voidRequestId: optional(readId) },
    entries.answerVoidRequest,
    // A correction's request has the id of the entry that it proposes.
    'voidRequestId',
  ),
  admitContribution: onEntry('admit', {}, entries.admitContribution),
  keepSeparate: onEntry('admit', {}, entries.keepSeparate),

  markPrinted: minor(onEntry(EVER_A_MEMBER, {}, receipts.markPrinted)),
  countReprint: minor(onEntry(EVER_A_MEMBER, { requestId: id }, receipts.countReprint)),
  textReceipt: minor(
    onEntry(
      'record',
      { requestId: id, reprint: field((value) => value === true), sentBefore: optional(readWhole) },
      receipts.textReceipt,
    ),
  ),
  dismissMessage: minor(
    queued('record', { messageId: id }, receipts.dismissMessage, 'messages', ['messageId']),
  ),

  markAnnounced: onAnnouncement(
    { announced: yesOrNo, marks: optional(readList(readId, announcing.MOST_MARKS)) },
    announcing.markAnnounced,
  ),
  readNext: onAnnouncement({}, announcing.readNext),

  notePledge: queued('record', { id, ...schemas.pledge.fields }, pledges.notePledge, 'pledges', [
    'id',
  ]),
  addPledges: addingMany(
    'pledges',
    schemas.pledge,
    { kind: field(readChoice(PLEDGE_KINDS)), importId: optional(readId) },
    pledges.addPledges,
    'pledges',
  ),
  voidPledges: voidingMany(pledges.voidPledges, 'pledges'),
  linkPayment: orPledge(onEntry('keepAccounts', { pledgeId: id }, pledges.linkPayment)),
  sendReminders: online('keepAccounts', { pledgeId: optional(readId) }),

  recordMove: newRecord('moves', schemas.move, money.recordMove, ({ from, to }) => [
    'expenses',
    to?.expenseId ?? from?.expenseId,
  ]),
  answerMove: onMove(
    EVER_A_MEMBER,
    { confirm: yesOrNo, reason: reason.when('confirm', { is: true, then: () => always(null) }) },
    money.answerMove,
  ),
  statePocket: onMove('keepAccounts', schemas.pocket.fields, money.statePocket),
  voidMove: onMove('keepAccounts', { reason }, money.voidMove),
  recordExpense: newRecord('expenses', schemas.expense, money.recordExpense, (data) => [
    'moves',
    data.from && firstPaymentId(data.id),
  ]),
  repriceExpense: onExpense(schemas.price.fields, money.repriceExpense),
  voidExpense: onExpense({ reason }, money.voidExpense),
  setKeeping: onPlan({ ...schemas.recipient.fields, keeps: yesOrNo }, money.setKeeping),
  setShares: onPlan({ shares: field(readShares) }, money.setShares),
};

/**
 * Refuses unless a user may act in an event. A stranger and a missing event get one answer.
 * @param {string} who as in a row of ACTIONS
 */
function ensureAllowed(event, uid, who) {
  ensure(event && Object.hasOwn(event.roster, uid), 'event-gone');
  ensure(!(who in PERMISSIONS) || can(event, uid, who), 'not-allowed');
}

/** The records that an action concerns, as `<part>/<key>`. Actions on one record keep their order. */
const recordsOf = (name, data) =>
  (ACTIONS[name]?.concerns?.(data) ?? [])
    .filter(([, key]) => isKey(key))
    .map((record) => record.join('/'));

/** These are functions of their own. All other actions share `act`, which takes a list. */
const OWN_CALLABLES = ['requestCode', 'verifyCode'];

module.exports = { ACTIONS, ANYONE, OWN_CALLABLES, ensureAllowed, recordsOf };
