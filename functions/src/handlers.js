// Everything that the server answers, as plain functions of a context.

const { requestCode, verifyCode } = require('./accounts/codes');
const { deleteAccount, finishDeletion } = require('./accounts/deletion');
const { resetPassword, setPassword, signInWithPassword } = require('./accounts/passwords');
const { spreadName } = require('./accounts/profile');
const { identify } = require('./accounts/sessions');
const expenses = require('./cash/expenses');
const handovers = require('./cash/handovers');
const events = require('./events/events');
const { admitContribution } = require('./ledger/admit');
const { markAnnounced } = require('./ledger/announcements');
const { drainEvent, numberContribution } = require('./ledger/drain');
const { countReprint } = require('./ledger/reprints');
const { searchEvents } = require('./ledger/search');
const voids = require('./ledger/voids');
const { deletionPage } = require('./pages/deletion');
const { privacyPage } = require('./pages/privacy');
const { verifyPage } = require('./pages/verify');
const { checkDelivery, receiveReport } = require('./sms/delivery');
const { textReceipt } = require('./sms/resend');
const { sendQueued } = require('./sms/send');
const { sendThanks, thanksProgress } = require('./sms/thanks');
const invitations = require('./team/invitations');
const members = require('./team/members');

/** `(ctx, { data, address })` */
const OPEN_CALLABLES = { requestCode, verifyCode, signInWithPassword, resetPassword };

/** `(ctx, { uid, data })`, reached only with a live sign-in. */
const USER_CALLABLES = {
  // Being reached at all is its answer.
  checkSession: () => null,
  setPassword,
  deleteAccount,
  ...events,
  ...invitations,
  ...members,
  drainEvent,
  admitContribution,
  ...voids,
  countReprint,
  markAnnounced,
  searchEvents,
  textReceipt,
  checkDelivery,
  thanksProgress,
  sendThanks,
  ...handovers,
  ...expenses,
};

const CALLABLE_NAMES = Object.keys({ ...OPEN_CALLABLES, ...USER_CALLABLES });

/** `run(ctx, documentId)`. Each is safe to deliver late, twice or all at once. */
const TRIGGERS = {
  numberContribution: { on: 'created', collection: 'contributions', run: numberContribution },
  sendReceiptSms: { on: 'created', collection: 'smsLogs', run: sendQueued },
  finishDeletion: { on: 'created', collection: 'deletions', run: finishDeletion },
  spreadName: { on: 'updated', collection: 'users', run: spreadName },
};

/** `(ctx, { method, query, body, address })`, giving `{ status, html }`. */
const PAGES = {
  verify: verifyPage,
  privacy: privacyPage,
  deleteMyAccount: deletionPage,
  smsDelivery: receiveReport,
};

/** Runs a callable for whoever holds `auth`, the verified token as Firebase gives it. */
async function runCallable(ctx, name, { auth, data, address }) {
  const request = { data: data ?? {}, address };
  if (OPEN_CALLABLES[name]) return OPEN_CALLABLES[name](ctx, request);
  return USER_CALLABLES[name](ctx, { ...request, uid: await identify(ctx, auth) });
}

module.exports = { CALLABLE_NAMES, PAGES, TRIGGERS, runCallable };
