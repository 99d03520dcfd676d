// The wording of text messages: fixed templates in GSM-7, two segments at most.

const { formatMoney } = require('./money');
const { toPlainLetters } = require('./names');

const TWO_SEGMENTS = 306;

/** Users' text in plain letters, with nothing left that a phone would offer as a link. */
const harmless = (text) =>
  toPlainLetters(
    toPlainLetters(text)
      .replace(/\S*(:\/\/|www\.)\S*/gi, '')
      .replace(/[.:](?=[a-z]|\d+\.\d)/gi, '$& '),
  );

/** Fills a template, shortening the longest of the users' texts until the message fits. */
function fit(template, texts) {
  const room = TWO_SEGMENTS - template(...texts.map(() => '')).length;
  let most = room;
  while (texts.reduce((sum, text) => sum + Math.min(text.length, most), 0) > room) most -= 1;
  const shorten = (text) => (text.length > most ? `${text.slice(0, most - 2).trim()}..` : text);
  return template(...texts.map(shorten));
}

/**
 * The message for a receipt. Its marks come first.
 * @param {Receipt} receipt
 * @param {?string} [corrects] the number of the giver's receipt, if this one replaces it
 * @returns {string}
 */
function receiptMessage(receipt, corrects) {
  const { number, marks, gift, contributor, eventName, code, link } = receipt;
  const title = corrects
    ? `Corrected receipt ${number} replaces ${corrects}:`
    : `Receipt ${number}:`;
  const [opening, closing] = receipt.isVoid
    ? [`VOID: receipt ${number} is cancelled.`, 'no longer counts.']
    : [[...marks, title].join('. '), 'is received with thanks.'];
  return fit(
    (what, who, event) =>
      `${opening} ${what} from ${who} for ${event} ${closing} Code ${code}. ${link}`,
    [
      harmless(gift) || 'A gift',
      harmless(contributor) || 'you',
      harmless(eventName) || 'the family',
    ],
  );
}

const THANKS = {
  family: (event) =>
    `${event}: the family thanks you sincerely for your gift and for standing with us in our time of loss.`,
  blessing: (event) =>
    `${event}: thank you for your kindness, your gift and your prayers. May God richly bless you.`,
  twi: (event) => `${event}: Yeda mo ase. The family is deeply grateful for your gift and support.`,
};

const THANKS_WORDINGS = Object.keys(THANKS);

/** @param {Event} event @param {string} wording one of THANKS_WORDINGS @returns {string} */
const thanksMessage = (event, wording) => fit(THANKS[wording], [harmless(event.name) || 'Nkae']);

/**
 * Each wording as this event would send it.
 * @param {Event} event
 * @returns {{ key: string, text: string }[]}
 */
const thanksWordingsOf = (event) =>
  THANKS_WORDINGS.map((key) => ({ key, text: thanksMessage(event, key) }));

/** @param {Event} event @param {number} pesewas still owing @returns {string} */
const reminderMessage = (event, pesewas) =>
  fit(
    (name) =>
      `${name}: a gentle reminder that ${formatMoney(pesewas)} of your contribution is still to come. If you have paid it, please excuse this message. Thank you.`,
    [harmless(event.name) || 'Nkae'],
  );

module.exports = {
  THANKS_WORDINGS,
  receiptMessage,
  reminderMessage,
  thanksMessage,
  thanksWordingsOf,
};
