// The headings that people put over their columns, and the field that each stands for.

const { CURRENCIES, FOREIGN_SIGN, currencyIn } = require('../../functions/domain/currencies');
const { PLAIN_FIELDS } = require('../../functions/domain/giftFields');
const { CEDI } = require('../../functions/domain/money');
const { searchKey } = require('../../functions/domain/names');

const GIVER = '(contributor|donor|doner|giver|sender|payer|sympathi[sz]er|well ?wisher|mourner)s?';
const MEMBER = '(member|person|guest|customer)s?';
const NUMBER = '( ?(no|nos|num|numbers?))?';
const AMOUNT = '(am+ounts?|amt|sum)';
const GIFT = '(contribution|donation|payment|nsawa|nsaa|gift)s?';
const PAID = '(paid|received|given|donated|contributed|collected|redeemed)';

/** For each field, its headings from the surest to the least sure. */
const HEADINGS = {
  contributorName: [
    `(full ?)?names? of (the )?${GIVER}( .+)?|${GIVER} ?(full )?names?|full ?names?`,
    `((first|last|middle|other|given|family|sur|fore) ?)?names?|title|din`,
    `${GIVER}|received from|(given|donated|paid|sent) by|${MEMBER} names?`,
    `(?!.*collector)names? .+|${MEMBER}|who|particulars`,
  ],
  amountPesewas: [
    `(total )?${AMOUNT} ?${PAID}|${PAID} ${AMOUNT}`,
    `${AMOUNT}( figures| of ${GIFT})?|${GIFT} ${AMOUNT}|not counted|cedis|sika`,
    PAID,
    `${GIFT}|money|(cash|momo|mobile money|cheque|bank)( ${AMOUNT}| ${GIFT})?`,
    `total( ${AMOUNT})?|value|credit`,
    `(${AMOUNT} )?(levy|levies|dues?|pledge[ds]?|promised|expected)( ${AMOUNT})?`,
  ],
  contributorPhone: [
    `(${GIVER} )?((tele|cell ?|mobile |contact )?phones?|tel|mobile|mob|cell|contacts?)${NUMBER}`,
    `whatsapp${NUMBER}|(momo|mobile money) (no|number)|msisdn`,
  ],
  givenOn: [
    `${PAID} (on|date)|date ${PAID}|date of ${GIFT}|(${GIFT}|transaction) date`,
    'dates?( ?(and )?time| d+ m+ y+)?',
    'day|when|time ?stamp',
  ],
  from: [
    '(where )?from',
    '(home ?)?town|city|village|location|place|residence|address',
    'group|church|organi[sz]ation|company|association',
  ],
  givenTo: ['given to', 'to|for|(to|for) whom|recipient|beneficiary|in support of|donated to'],
  method: ['(payment |pay )?(method|mode)( of payment)?|payment type|channel|(paid )?via|how paid'],
  reference: [
    `(financial |momo )?(transaction|trans|txn|trx|tx) ?(id|ref|reference|no|number)|momo id`,
    `(momo |payment )?(reference|ref)( id)?${NUMBER}|(cheque|chq) (no|number)`,
  ],
  note: ['notes?|remarks?|comments?', 'message|description|details|narration|purpose'],
  item: [`items?( ${PAID})?|(${GIFT} )?in kind`],
  foreignCurrency: ['(foreign )?currency'],
  foreignAmount: [`foreign ${AMOUNT}`],
  leaf: [`(book |paper )?(leaf|stub|counterfoil)${NUMBER}`],
  receipt: [`(receipt|rcpt|provisional)${NUMBER}`],
  status: ['(payment )?status'],
  collector: ['collectors?( name)?|name of collector|(collected|received) by|agent|cashier'],
  announce: ['announce(ment)?'],
  replaces: ['replaces'],
};

// Any other field of plain text is found by the heading that the CSV gives it.
for (const { name, label } of PLAIN_FIELDS) HEADINGS[name] ??= [searchKey(label)];

/** What a column can hold. Several columns can hold one field, as a first name and a surname do. */
const COLUMN_FIELDS = Object.keys(HEADINGS);

const PATTERNS = Object.entries(HEADINGS).flatMap(([field, sources]) =>
  sources.map((source, rank) => ({ field, rank, pattern: new RegExp(`^(?:${source})$`) })),
);
const unit = (sign) => new RegExp(`(?:\\bin )?(?<![a-z])(${sign})(?![a-z])`, 'i');
const CEDI_UNIT = unit(CEDI);
const FOREIGN_UNIT = unit(FOREIGN_SIGN);
const NEVER_GUESSED =
  /\b(no|s ?n|serial|id|age|year|qty|quantity|count|bal|balance|owing|arrears|fees?|cost|price|pesewas|000|type|by)\b/;

/**
 * The foreign currency that a heading or a cell names, or null.
 * @param {string} text @returns {?string}
 */
function currencyNamed(text) {
  if (CURRENCIES.includes(text)) return text;
  const [, sign] = FOREIGN_UNIT.exec(text) ?? [];
  return sign ? currencyIn(`1 ${sign}`) : null;
}

/**
 * @param {string} heading
 * @returns {?{ field: string, rank: number }} of two columns for one field, the lower rank wins
 */
function readHeading(heading) {
  const key = searchKey(heading.replace(CEDI_UNIT, ' ').replace(FOREIGN_UNIT, ' '));
  const isUnit = !key && (CEDI_UNIT.test(heading) || FOREIGN_UNIT.test(heading));
  const found = PATTERNS.find(({ pattern }) => pattern.test(isUnit ? 'amount' : key)) ?? null;
  const isForeign = found?.field === 'amountPesewas' && FOREIGN_UNIT.test(heading);
  return isForeign ? { field: 'foreignAmount', rank: 0 } : found;
}

/**
 * Whether a heading says that its column is neither the givers nor their gifts.
 * @param {string} heading @returns {boolean}
 */
const isNeverGuessed = (heading) => NEVER_GUESSED.test(searchKey(heading));

module.exports = { COLUMN_FIELDS, currencyNamed, isNeverGuessed, readHeading };
