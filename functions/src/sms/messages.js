// The wording of text messages: fixed templates in GSM-7, two segments at most.

const { toPlainLetters } = require('../../domain/names');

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

/** The message for a receipt, as `describeReceipt` gives it. Its marks come first. */
function receiptMessage({ number, marks, gift, contributor, eventName, code, link }) {
  const [opening, closing] = marks.includes('VOID')
    ? [`VOID: receipt ${number} is cancelled.`, 'no longer counts.']
    : [[...marks, `Receipt ${number}:`].join('. '), 'is received with thanks.'];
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

const thanksMessage = (event, wording) => fit(THANKS[wording], [harmless(event.name) || 'Nkae']);

module.exports = { THANKS_WORDINGS, receiptMessage, thanksMessage };
