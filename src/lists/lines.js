// A list as it is written in a chat: its numbering, its ornaments, and its being sent twice.

const { LIMITS } = require('../../functions/domain/limits');
const { cleanText } = require('../../functions/domain/text');
const { readLine } = require('./line');
const { TICK, plain, saysSomething, saysUnpaid } = require('./words');

const KEYCAPS = /(?:\d\ufe0f?\u20e3)+/g;
const ORNAMENTS = /[\p{So}\u{1f3fb}-\u{1f3ff}*_~`"√•‣◦·]|\ufe0f|\u200d|<[a-z ]{1,30}>/giu;
const BULLET = /^(?:[-–—>+] |[-–—>](?=\p{L}))/u;
const DRAWN_BULLET = /^(?:[•‣◦·▪●○■➢➤]|\* )/;
const NUMBERING = /^(?:no\.? ?|#|\()?(\d{1,5}) ?(?:\.?[)\]]\.?|\.(?![\d.]))/i;
const BARE_NUMBER = /^#?(\d{1,5})(?: ?[-–—:,/] ?(?!\d)| [-–—] | (?![\d ])|$)/;
const STRUCK_OUT = /~[^~ ][^~]*~/;

const withoutOrnaments = (text) =>
  cleanText(
    text
      .replace(KEYCAPS, (keys) => `${keys.replace(/\D/g, '')}) `)
      .replace(/_{2,}|·{2,}/g, '..')
      .replace(ORNAMENTS, ' ')
      .normalize('NFKC'),
  );

/** A line's number and the rest. A bare number is an amount unless it counts on from `last`. */
function numbered(text, last, nextText = '') {
  const [marked, number] = NUMBERING.exec(text) ?? [];
  if (marked) return { number: Number(number), rest: text.slice(marked.length).trim() };
  const [bare, figures] = BARE_NUMBER.exec(text) ?? [];
  const countsOn = [1, last + 1, BARE_NUMBER.exec(nextText)?.[1] - 1].includes(Number(figures));
  if (!bare || !countsOn || /^(?:cedis?|gh[sc₵¢]?) \D/i.test(text.slice(bare.length))) {
    return { number: null, rest: text };
  }
  return { number: Number(figures), rest: text.slice(bare.length) };
}

/** What the marks around a line say against it. */
function doubtOf(text, rest, last) {
  if (STRUCK_OUT.test(text)) return { code: 'row-struck-out' };
  // As line 3, "3.50 Kofi" may be fifty cedis.
  if (rest.startsWith(`${last + 1}.`)) return { code: 'amount-separators', field: 'amountPesewas' };
  return saysUnpaid(text) ? { code: 'row-not-paid' } : null;
}

/**
 * @param {import('./pasted').Passage[]} passages
 * @returns {import('./rows').Draft[]}
 */
function lineDrafts(passages) {
  const bare = passages.map(({ text }) => withoutOrnaments(text.slice(0, LIMITS.listLine)));
  const sent = new Map();
  let last = 0;
  return passages.flatMap(({ line, text, message }, at) => {
    if (text.length > LIMITS.listLine) {
      return { line, text: `${bare[at]}…`, fault: { code: 'row-too-long' } };
    }
    const { number, rest } = numbered(bare[at].replace(BULLET, ''), last, bare[at + 1]);
    last = number ?? last;
    if (!saysSomething(rest)) return [];
    const listed = number !== null || BULLET.test(bare[at]) || DRAWN_BULLET.test(text);
    const draft = { line, text, ...readLine(rest, listed) };
    draft.ticked ||= TICK.test(text);
    draft.fault = doubtOf(text, number === null ? rest : '', last) ?? draft.fault;
    if (number === null || draft.skipped) return draft;

    // Each member sends the list again with a line added. The latest copy is the one that stands.
    const key = plain(`${number} ${draft.typed.contributorName} ${draft.typed.amountPesewas}`);
    const earlier = sent.get(key);
    if (earlier && earlier.message !== message) earlier.draft.skipped = 'repeated-line';
    else if (earlier)
      draft.fault ??= { code: 'row-repeated', params: { line: earlier.draft.line } };
    sent.set(key, { draft, message });
    return draft;
  });
}

module.exports = { lineDrafts };
