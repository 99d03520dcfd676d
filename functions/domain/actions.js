// Everything that a user can ask of the server, as one table. The phone's queue, the server's
// dispatch and the access tests all read it.

const { firstPaymentId } = require('./accounts/moves');
const { readShares } = require('./accounts/shares');
const {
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
} = require('./actionRows');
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
  readWhole,
} = require('./fields');
const { LIMITS } = require('./limits');
const { THANKS_WORDINGS } = require('./messages');
const { PLEDGE_KINDS } = require('./pledges');
const { ensure } = require('./refusal');
const { PERMISSIONS, ROLES, can } = require('./roles');
const { schemas } = require('./schemas');

const yesOrNo = field(readChoice([true, false]));
const afterCode = {
  ticket: id,
  password: optional((value) => parse(schemas.newPassword, { password: value }).password),
};

/** @type {Object<string, ActionRow>} */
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
  // A sign-in's id is a secret of its account, so a phone that is already signed out can end its
  // own.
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
  admitContribution: onEntry('admit', { twinId: optional(readId) }, entries.admitContribution),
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
 * @param {?Event} event
 * @param {string} uid
 * @param {string} who as in a row of ACTIONS
 */
function ensureAllowed(event, uid, who) {
  ensure(event && Object.hasOwn(event.roster, uid), 'event-gone');
  ensure(!(who in PERMISSIONS) || can(event, uid, who), 'not-allowed');
}

/**
 * The records that an action concerns, as `<part>/<key>`. Actions on one record keep their order.
 * @param {string} name a key of ACTIONS; any other has no records
 * @param {object} data its input, which need not have been checked
 * @returns {string[]}
 */
const recordsOf = (name, data) =>
  (ACTIONS[name]?.concerns?.(data) ?? [])
    .filter(([, key]) => isKey(key))
    .map((record) => record.join('/'));

/** These are functions of their own. All other actions share `act`, which takes a list. */
const OWN_CALLABLES = ['requestCode', 'verifyCode'];

module.exports = { ACTIONS, ANYONE, OWN_CALLABLES, ensureAllowed, recordsOf };
