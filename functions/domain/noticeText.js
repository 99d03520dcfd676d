// The wording of inbox items. An item is stored as the name of its `message` and its `values`.

const { describeSum } = require('./accounts/sums');
const { describeGift } = require('./entry');
const { smsFault } = require('./smsFaults');

const receipt = ({ number, name, gift }) =>
  gift ? `${number} (${name}, ${describeGift(gift)})` : number;
const handover = (sum) => `A handover of ${describeSum(sum)}`;
const yours = ({ side = 'from', ...sum }) => `${handover(sum)} ${side} you`;

const WORDING = {
  invite: ({ person, role }) =>
    `${person ? `${person} invites you` : 'You are invited'} to join as an ${role}.`,
  invitationDeclined: ({ person }) => `${person ?? 'Someone'} declined the invitation.`,
  addedToOccasion: ({ role }) =>
    `This is a new occasion for your team. You are an ${role} here too.`,
  removed: () => 'You were removed from the team. What you collected stays in the books.',
  roleChanged: ({ role }) => `You are now an ${role}.`,
  madeOwner: () => 'You are now the owner of this event, and an organiser.',
  holderDeleted: ({ formerName, ...sum }) =>
    `A member who holds ${describeSum(sum)} deleted their account. The accounts now call them “${formerName}”.`,
  eventDeleted: () => 'The owner deleted this event, which had no records.',
  admitted: (values) => `An organiser admitted a conflict. It now counts as ${receipt(values)}.`,
  newPhone: ({ phoneName }) =>
    `${phoneName ? `A new phone, ${phoneName},` : 'A new phone'} signed in to your account. If it is not yours, sign it out under Account and change your password.`,
  newPassword: () => 'Your account has a new password. If you did not set it, reset it now.',
  closed: () => 'The event was closed. It takes no new contributions.',
  conflict: () =>
    'Some contributions could not go into the books. They are kept for an organiser to admit or void.',
  voided: (values) => `Receipt ${receipt(values)} was voided: ${values.reason}`,
  manyVoided: ({ reason }) => `Many contributions were voided at once: ${reason}`,
  corrected: (values) =>
    `Receipt ${receipt(values)} was replaced by ${values.replacedBy}: ${values.reason}`,
  voidDeclined: (values) => `Your request about ${receipt(values)} was declined.`,
  smsFailed: (values) => `The SMS about ${receipt(values)} did not reach the contributor.`,
  smsFailing: ({ error }) =>
    `An SMS failed, and others may too. ${smsFault(error).text} The receipts are not affected. Open this to see any that are still unsent.`,
  senderRefused: ({ name, fallback }) =>
    `The sender name ${name} was refused, so messages come from ${fallback}. Networks accept only names registered with them beforehand.`,
  handoverRecorded: (values) => `${yours(values)} was recorded. Confirm or dispute it.`,
  handoverDisputed: (values) => `${handover(values)} is disputed: ${values.reason}`,
  handoverVoided: (values) => `${yours(values)} was voided: ${values.reason}`,
};

/**
 * An item's sentence. One whose message this code does not know is shown by its stored `text`.
 * @param {{ message?: string, values?: object, text?: string }} item
 * @returns {string}
 */
const noticeText = ({ message, values, text }) => WORDING[message]?.(values) ?? text;

module.exports = { noticeText };
