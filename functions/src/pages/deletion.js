// Account deletion by phone and code, for someone who no longer has the app.

const { codeErrorText } = require('../../domain/codeErrors');
const { parse } = require('../../domain/fields');
const { markup } = require('../../domain/html');
const { Refusal, ensure } = require('../../domain/refusal');
const { DELETE_WORD, schemas } = require('../../domain/schemas');
const { isDormant, readAccount } = require('../users/account');
const { sendCode, spendCode } = require('../users/codes');
const { removeAccount } = require('../users/deletion');
const { holderOf } = require('../users/numbers');
const { input, note, page, typed } = require('./layout');

const TITLE = 'Delete your account';

// After these the same code can be tried again. Any other refusal starts from the phone number.
const RETYPE = ['code-malformed', 'code-wrong', 'code-resend-wait', 'confirmation-wrong'];

const OWN_ERRORS = {
  'confirmation-wrong': () => `Type ${DELETE_WORD} to confirm.`,
  'account-dormant': () =>
    'This account has not been used for six months, so its number may have changed hands. Sign in to the app first, to show that it is yours.',
  'hand-over-first': ({ events }) =>
    `Hand these events over to another member in the app first: ${events}.`,
};

const phoneForm = (phone) => markup`<p>Deleting your account cannot be undone.</p><ul>
<li>Events in which nobody else is a member or has recorded are deleted, and their receipts stop verifying. Export them in the app first.</li>
<li>Contributions that are still waiting on your phone will not reach the books. Let the app sync first.</li>
<li>In shared events the amounts stay, and you become “Former member”.</li></ul>
<form method="post">${input('phone', 'Phone number', phone, markup`type="tel" autocomplete="tel"`)}
<button>Send code</button></form>`;

const codeForm = (phone) => markup`<p>Enter the code sent to ${phone}.</p>
<form method="post"><input type="hidden" name="phone" value="${phone}">
${input('code', 'Code', '', markup`inputmode="numeric" autocomplete="one-time-code"`)}
${input('confirmation', `Type ${DELETE_WORD} to confirm`, '', markup`autocomplete="off"`)}
<button>Delete my account</button></form><a href="deleteMyAccount">Start again</a>`;

const explain = (error) =>
  OWN_ERRORS[error.code]?.(error.params) ??
  codeErrorText(error) ??
  'Enter one Ghanaian mobile number, like 024 123 4567.';

async function step(ctx, form, address) {
  if (!form.code) {
    await sendCode(ctx, 'deletion', parse(schemas.phone, form).phone, address);
    return codeForm(form.phone);
  }
  const { phone, code } = parse(schemas.code, form);
  parse(schemas.deletion, form);
  await spendCode(ctx, 'deletion', phone, code);
  const uid = await holderOf(ctx, phone);
  ensure(!isDormant(ctx, await readAccount(ctx, uid)), 'account-dormant');
  await removeAccount(ctx, uid);
  return note('good', 'Deleted', 'Nkae no longer has an account for this number.');
}

/** @type {PageHandler} */
async function deletionPage(ctx, { method, body, address }) {
  if (method !== 'POST') return page(TITLE, phoneForm(''));
  const [phone, code, confirmation] = [body.phone, body.code, body.confirmation].map(typed);
  try {
    return page(TITLE, await step(ctx, { phone, code, confirmation }, address));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const form = RETYPE.includes(error.code) ? codeForm : phoneForm;
    return page(TITLE, markup`${note('bad', 'Not deleted', explain(error))}${form(phone)}`, 400);
  }
}

module.exports = { deletionPage };
