// Everything that the server answers, as plain functions of a context.

const { requestCode } = require('./users/codes');
const { deleteAccount, finishDeletion, planDeletion } = require('./users/deletion');
const { setName } = require('./users/profile');
const { checkSession, listPhones, signOutPhone } = require('./users/sessions');
const signIn = require('./users/signIn');
const { readBook } = require('./book/readBook');
const { drainEvent, numberContribution } = require('./entries/drain');
const { importGifts } = require('./entries/importing');
const { searchEvents } = require('./entries/search');
const { createEvent } = require('./events/creation');
const { deleteEvent } = require('./events/deletion');
const events = require('./events/events');
const { joinOccasion, leaveOccasions } = require('./events/occasions');
const { addRecipient } = require('./events/recipients');
const { markRead } = require('./inbox/post');
const { deletionPage } = require('./pages/deletion');
const { privacyPage } = require('./pages/privacy');
const { verifyPage } = require('./pages/verify');
const { checkDelivery, receiveReport } = require('./sms/delivery');
const { sendReminders } = require('./sms/reminders');
const { textReceipt } = require('./sms/resend');
const { sendQueued } = require('./sms/send');
const thanks = require('./sms/thanks');
const { stopFormerMember } = require('./team/formerMembers');
const { answerInvitation, cancelInvitation, inviteMember } = require('./team/invitations');
const members = require('./team/members');
const { reportSynced } = require('./team/synced');

/**
 * Carries out an action, or throws a Refusal. It resolves to nothing unless its comment says so.
 * @callback Handler
 * @param {Context} ctx
 * @param {ActionRequest} request
 * @returns {Promise<object | void> | object}
 */

/**
 * Answers a request for a public address. `query` and `body` may hold anything.
 * @callback PageHandler
 * @param {Context} ctx
 * @param {{ method: string, query: object, body: object, address: string }} request
 * @returns {PageAnswer | Promise<PageAnswer>}
 */

/**
 * For each action in domain/actions.js that needs more than its effect.
 * @type {Object<string, Handler>}
 */
const HANDLERS = {
  requestCode,
  ...signIn,
  checkSession,
  listPhones,
  signOutPhone,
  setName,
  planDeletion,
  deleteAccount,
  searchEvents,
  markRead,
  ...events,
  createEvent,
  joinOccasion,
  leaveOccasions,
  addRecipient,
  deleteEvent,
  inviteMember,
  answerInvitation,
  cancelInvitation,
  ...members,
  stopFormerMember,
  readBook,
  drainEvent,
  importGifts,
  reportSynced,
  sendReminders,
  textReceipt,
  checkDelivery,
  ...thanks,
};

/** `run(ctx, id)` when a document is created. Each is safe to run late, twice or all at once. */
const TRIGGERS = {
  numberContribution: { collection: 'contributions', run: numberContribution },
  sendReceiptSms: { collection: 'smsLogs', run: sendQueued },
  finishDeletion: { collection: 'deletions', run: finishDeletion },
};

/** @type {Object<string, PageHandler>} */
const PAGES = {
  verify: verifyPage,
  privacy: privacyPage,
  deleteMyAccount: deletionPage,
  smsDelivery: receiveReport,
};

module.exports = { HANDLERS, PAGES, TRIGGERS };
