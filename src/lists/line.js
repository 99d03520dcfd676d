// What one line of a written list says: a gift, a total, a title, or something to ask about.

const { findAmount } = require('./lineAmount');
const { takeParts, trimmed } = require('./lineParts');
const { METHOD, labelOf, mayBeTotal, soundsLikeTitle } = require('./words');

const BY = '(?:by|via|in|on|through|thru)';
const METHOD_AFTER = new RegExp(`(?:\\b${BY} )?\\b(${METHOD})\\b(?! (?!paid)[a-z])`, 'i');
// "Rural Bank" and "Johnny Cash" are names, so before the amount a method must be set apart.
const METHOD_BEFORE = new RegExp(`(?:[-–—,(] ?| ${BY} | (?=momo))(${METHOD})\\)?$`, 'i');
const PAID = /\b(?:fully )?(?:paid|pd|received|redeemed)\b/i;
const VERB =
  /[ (-]+(?:(?:has|have) )?(?:paid|gave|given|donated|contributed|sent|brought|pledged|promised)\)?$/i;
const NO_GIFT =
  /\b(?:each|per (?:head|person|member)|target|budget|costs?|minimum|bought|spent|sent to|paid (?:to|for))\b/i;
// Only where a line has no number or bullet, since "God is Good Stores" can be a giver.
const TALK =
  /^(?:i|we)\b(?!\.)|\b(?:please|pls|kindly|every(?:one|body)|deadline|should|must|needs?|send|pay|is|are|was|aged?)\b/i;
const CLOCK = /\b\d\d?(?::\d\d ?(?:[ap]m)?|(?:\.\d\d)? ?[ap]m)\b/gi;

const faulty = (code, field = null, params = {}) => ({ code, params, field });

/** A gift in kind, a name that lacks its amount, or only words. */
function withoutAmount(rest, parts, listed) {
  const [name, ...more] = trimmed(rest.replace(/^[ |]*(?:from|by) /i, '')).split(
    / [-–—=] |: |\.{2,}/,
  );
  const typed = { ...parts, contributorName: name, note: trimmed(more.join(' ')) };
  if (listed) return { typed };
  const words = rest.replace(/\b(?:day|week|page|part|table) \d+/i, '');
  const hasPart = parts.item || parts.contributorPhone || (parts.givenOn && name);
  const mayBeGift = hasPart || more.length || /\d|cedi/i.test(words);
  const isTitle = !mayBeGift || soundsLikeTitle(rest) || TALK.test(rest) || /^momo\b/i.test(name);
  return isTitle ? { skipped: 'heading' } : { typed };
}

/** The words on both sides of the amount, as a name, a method and a note. */
function wordsAround({ before, after }) {
  const nameFirst = /[\p{L}\d]/u.test(before.replace(/^received\b/i, ''));
  const tail = /[([] *$/.test(before) ? after.replace(/[)\]]/, '') : after;
  const written = trimmed(nameFirst ? before : tail).replace(/^(?:received )?(?:from|by):? /i, '');
  const remarks = nameFirst ? tail : '';
  const note = trimmed(
    remarks
      .replace(METHOD_AFTER, '')
      .replace(PAID, '')
      .replace(/^ only\b/i, ''),
  );
  return {
    nameFirst,
    paid: PAID.test(tail),
    contributorName: trimmed(written.replace(METHOD_BEFORE, '').trim().replace(VERB, '')),
    method: (METHOD_AFTER.exec(remarks) ?? METHOD_BEFORE.exec(written))?.[1] ?? '',
    note: note.replace(/^\(([^()]*)\)$/, '$1').trim(),
  };
}

function doubtOf(amount, { contributorName, note }, nameFirst) {
  const { text, negative, runsOn, after } = amount;
  if (negative) return faulty('amount-negative', 'amountPesewas', { text: `-${text}` });
  if (text.startsWith('.')) return faulty('amount-separators', 'amountPesewas');
  if (/\b(?:\dx|x\d|twice)\b/i.test(note)) return faulty('amount-several', 'amountPesewas');
  if (mayBeTotal(contributorName)) return faulty('row-may-be-total', 'contributorName');
  const countsThings = nameFirst
    ? note && after.trim().startsWith(note) && !/^(?:from|for|to)\b/i.test(note)
    : / (?:from|by) /i.test(contributorName);
  return runsOn && countsThings ? faulty('amount-may-be-count', 'amountPesewas', { text }) : null;
}

/**
 * @param {string} line without its numbering and ornaments
 * @param {boolean} listed whether it had a number or a bullet, which a title does not
 * @returns {Partial<RowDraft>}
 */
function readLine(line, listed) {
  const { typed: parts, rest } = takeParts(line.replace(CLOCK, ' '));
  const amount = findAmount(rest);
  if (!amount) return withoutAmount(rest, parts, listed);
  const { nameFirst, paid, ...words } = wordsAround(amount);
  const typed = { ...parts, ...words, amountPesewas: amount.text };
  const isYear = /^20[2-4]\d$/.test(amount.text);
  const isTitle = isYear || (!nameFirst && amount.runsOn);
  if (!listed && isTitle && !amount.several && soundsLikeTitle(rest)) return { skipped: 'heading' };
  const skipped = labelOf(typed.contributorName);
  if (skipped && amount.several) {
    // As in "Total (12 people): 1,750".
    const last = findAmount(rest.split(/[:=]/).pop());
    return { typed: { ...typed, amountPesewas: last?.text ?? '' }, skipped };
  }
  if (skipped) return { typed, skipped };
  if (amount.several) {
    const fault = faulty('amount-several', 'amountPesewas');
    return { typed: { ...typed, amountPesewas: '', note: '' }, fault };
  }
  if (NO_GIFT.test(rest) || (!listed && TALK.test(rest))) {
    return { typed, fault: faulty('row-may-be-talk') };
  }
  return { typed, ticked: paid, fault: doubtOf(amount, words, nameFirst) };
}

module.exports = { readLine };
