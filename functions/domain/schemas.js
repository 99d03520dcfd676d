// Each input's rules, declared once for the app's forms and the server's checks.

const { object } = require('yup');
const { moneySchemas } = require('./accounts/schemas');
const { ANNOUNCE_CHOICES } = require('./entry');
const { EVENT_TYPES } = require('./event');
const {
  field,
  optional,
  readChoice,
  readDay,
  readName,
  readPesewas,
  readText,
} = require('./fields');
const { giftSchema } = require('./giftFields');
const { LIMITS } = require('./limits');
const { toE164, toGhanaMobile } = require('./phone');
const { PLEDGE_KINDS } = require('./pledges');
const { Refusal, ensure } = require('./refusal');
const { ROLES } = require('./roles');
const { readSenderName } = require('./senderName');
const { readPaperNumber } = require('./sources');
const { cleanText } = require('./text');

const DELETE_WORD = 'DELETE';

const name = field(readName(LIMITS.name));
const mobile = field(toGhanaMobile);
const reason = field(readText(LIMITS.reason, LIMITS.reasonMin));

const code = field((value) => {
  const digits = cleanText(value).normalize('NFKC').replace(/[ -]/g, '');
  ensure(/^\d+$/.test(digits) && digits.length === LIMITS.codeDigits, 'code-malformed');
  return digits;
});

const readPassword = (least) => (value) => {
  ensure(typeof value === 'string' && value, 'password-empty');
  ensure(value.length >= least, 'password-too-short', { least });
  ensure(value.length <= LIMITS.password, 'password-too-long', { most: LIMITS.password });
  return value;
};
const newPassword = field(readPassword(LIMITS.passwordMin));

const giftAmount = field(readPesewas(LIMITS.pesewas));

// A number or a bullet, a name, and a phone. Years, as in Old Students 1990-95, belong to the name.
const PERSON =
  /^(?:\d{1,4}[.)] ?|[-*•] ?)?(\D*(?:19|20)\d\d(?: ?[-–/] ?(?:(?:19|20)\d\d|\d\d))?\b\)?|.*?)[ ,:;–-]*(\(?\+?\d[\d ()-]{5,})?$/;

/** `[{ contributorName, contributorPhone }]` from a name on each line, with or without a phone. */
function readPeople(text) {
  const lines = String(text ?? '').split('\n');
  ensure(lines.length <= LIMITS.listRows, 'list-too-long', { most: LIMITS.listRows });
  const people = lines.flatMap((line, at) => {
    try {
      const [, typed, phone] = PERSON.exec(cleanText(line).slice(0, LIMITS.listLine));
      if (!typed && !phone) return [];
      return {
        contributorName: readName(LIMITS.name)(typed),
        contributorPhone: phone && toE164(phone.replace(/^\((.*)\)$/, '$1')),
      };
    } catch (error) {
      throw error instanceof Refusal ? new Refusal('line-unreadable', { line: at + 1 }) : error;
    }
  });
  ensure(people.length, 'name-empty');
  return people;
}

const schemas = {
  phone: object({ phone: mobile }),
  code: object({ phone: mobile, code }),
  passwordSignIn: object({ phone: mobile, password: field(readPassword(1)) }),
  passwordReset: object({ phone: mobile, code, password: newPassword }),
  passwordChange: object({ currentPassword: optional(readPassword(1)), password: newPassword }),
  newPassword: object({ password: newPassword }),
  proof: object({
    phone: mobile,
    answer: field((value) => readText(LIMITS.password)(value) && value),
  }),
  profile: object({ displayName: name }),
  deletion: object({
    confirmation: field((value) => {
      ensure(cleanText(value).toUpperCase() === DELETE_WORD, 'confirmation-wrong');
      return DELETE_WORD;
    }),
  }),
  event: object({
    name: field(readName(LIMITS.eventName, LIMITS.eventNameMin)),
    type: field(readChoice(EVENT_TYPES)),
    honoree: optional(readName(LIMITS.name)),
    date: field(readDay),
    venue: optional(readText(LIMITS.name)),
  }),
  sender: object({ smsSenderName: optional(readSenderName) }),
  recipient: object({ name: field(readName(LIMITS.recipient)) }),
  invitation: object({ phone: mobile, role: field(readChoice(ROLES)) }),
  entry: giftSchema,
  correction: giftSchema.shape({ correctionReason: reason }),
  leaf: giftSchema.shape({
    paperNo: field((value) => readPaperNumber(readText(LIMITS.reference)(value))),
  }),
  pledge: object({
    contributorName: name,
    contributorPhone: giftSchema.fields.contributorPhone,
    amountPesewas: giftAmount,
    from: giftSchema.fields.from,
    announce: field((value) => readChoice(ANNOUNCE_CHOICES)(value ?? 'full')),
  }),
  levies: object({
    kind: field(readChoice(PLEDGE_KINDS)),
    people: field(readPeople),
    amountPesewas: giftAmount,
  }),
  search: object({ query: field(readText(LIMITS.name)) }),
  reason: object({ reason }),
  ...moneySchemas,
};

module.exports = { DELETE_WORD, schemas };
