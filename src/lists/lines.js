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
 * Each member sends the list again with a line added, and the latest copy of a line stands. A line
 * that has moved to another number, or changed its amount, is asked about.
 * @param {Map<string, { draft: object, message: * }>} sent the numbered lines so far
 */
function settleRepeat(sent, draft, number, message) {
  const { contributorName: name, amountPesewas: amount } = draft.typed;
  const keys = [
    [number, amount],
    [null, amount],
    [number, null],
  ].map((parts) => [name, ...parts].map((part) => plain(`${part ?? ''}`)).join('|'));
  const [same, ...alike] = keys.map((key) => sent.get(key));
  const like = alike.find((each) => each && each.message !== message && !each.draft.skipped);
  const doubt = (code, earlier) => ({ code, params: { line: earlier.draft.line } });
  if (same && same.message !== message) {
    same.draft.skipped = 'repeated-line';
    if (same.draft.fault?.code === 'row-sent-before') draft.fault ??= same.draft.fault;
  } else if (same) draft.fault ??= doubt('row-repeated', same);
  else if (like) draft.fault ??= doubt('row-sent-before', like);
  keys.forEach((key) => sent.set(key, { draft, message }));
}

/**
 * @param {Passage[]} passages
 * @returns {RowDraft[]}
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
    if (number !== null && !draft.skipped) settleRepeat(sent, draft, number, message);
    return draft;
  });
}

module.exports = { lineDrafts };
