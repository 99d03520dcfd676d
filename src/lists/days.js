// Dates in their usual spellings, day first.

const { MONTHS } = require('../../functions/domain/cells');
const { ensure } = require('../../functions/domain/refusal');
const { DAY_MS, toDay } = require('../../functions/domain/time');

const MONTH_STARTS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH = new RegExp(`^(?:${MONTHS})$`);
const WEEKDAY = '(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?';
const TIME =
  /(?:t|\b)\d{1,2}(?::\d\d(?::\d\d(?:\.\d+)?)?(?: ?[ap]\.?m\.?)?| ?[ap]m\b) ?(?:z|gmt|utc)?(?:[+-]\d\d:?\d\d)?/;
const FILLER = new RegExp(`\\b(?:${WEEKDAY}|of|the|at|on)\\b|(?<=\\d)(?:st|nd|rd|th)`, 'g');
const ZONED = /^\d{4}-\d\d-\d\dT[\d:.]+[+-]\d\d:\d\d$/;
const IN_FIGURES = new RegExp(`^(?:${WEEKDAY},? )?(\\d\\d?) ?[/. -] ?(\\d\\d?)(?![\\d:])`, 'i');
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
// Reaches the last 29 February. A two-figure year before that is more likely a day.
const YEARS_BACK = [0, 1, 2, 3, 4, 5, 6, 7, 8];

/** The source of a pattern that finds a date among other words. */
const DATE = `(?:${WEEKDAY},? )?(?:${[
  '20\\d\\d[/.-]\\d\\d?[/.-]\\d\\d?',
  ...['/', '\\.', '-'].map((mark) => `\\d\\d?${mark}\\d\\d?${mark}(?:20)?\\d\\d`),
  `\\d\\d?-(?:${MONTHS})-(?:20)?\\d\\d`,
  `\\d\\d?(?:st|nd|rd|th)?(?: of)? ?(?:${MONTHS})(?:[.,]? 20[2-9]\\d)?`,
  `(?:${MONTHS})\\.? \\d\\d?(?:(?:st|nd|rd|th)?,? 20[2-9]\\d|st|nd|rd|th)`,
  '\\d\\d?/\\d\\d?',
].join('|')})`;

/** @returns {?{ day: string, month: string, year?: string }} in figures */
function partsOf(text) {
  if (/^[45]\d{4}(?:\.\d+)?$/.test(text)) return partsOf(toDay(EXCEL_EPOCH + text * DAY_MS));
  if (ZONED.test(text) && Date.parse(text)) return partsOf(toDay(Date.parse(text)));
  const parts = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(TIME, ' ')
    .replace(FILLER, ' ')
    .replace(/^(20\d\d)([01]\d)(\d\d)\b/, '$1 $2 $3')
    .match(/\d+|\p{L}+/gu);
  if (!parts || parts.length < 2 || parts.length > 3) return null;
  if (/^\d{4}$/.test(parts[0])) parts.reverse();
  else if (MONTH.test(parts[0])) parts.splice(0, 2, parts[1], parts[0]);
  const [day, named, year] = parts;
  const month = MONTH.test(named) ? String(MONTH_STARTS.indexOf(named.slice(0, 3)) + 1) : named;
  const fits = /^\d\d? \d\d? (?:(?:20)?\d\d)?$/.test(`${day} ${month} ${year ?? ''}`);
  return fits ? { day, month, year } : null;
}

/** Null if there is no such day. */
function dayOf(year, month, day) {
  const written = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return toDay(Date.UTC(year, month - 1, day)) === written ? written : null;
}

/** Whether a cell is a date and could not be an amount. @param {string} cell @returns {boolean} */
const isDate = (cell) => !/^[\d, ]*(?:\.\d*)?$/.test(cell) && Boolean(partsOf(cell));

/**
 * `2027-01-03` for `3/1/27` or `Sun 3rd Jan`. With no year it is the latest such day.
 * @param {string} text @param {string} today @returns {string}
 */
function readListDay(text, today) {
  const parts = partsOf(text);
  ensure(parts, 'date-unreadable', { text });
  const { day, month, year } = parts;
  ensure(!(month > 12 && month <= 31 && day <= 12), 'date-month-first', { text });
  const thisYear = Number(today.slice(0, 4));
  const recent = YEARS_BACK.map((back) => thisYear - back);
  const hasPassed = (each) => (dayOf(each, month, day) ?? 'never') <= today;
  const fullYear = year ? Number(year.padStart(4, '20')) : recent.find(hasPassed);
  const found = (year?.length === 4 || fullYear >= recent.at(-1)) && dayOf(fullYear, month, day);
  ensure(found, 'date-unreadable', { text });
  ensure(found <= today, 'date-not-yet', { text });
  return found;
}

/** @returns {?('day'|'month'|'either')} which comes first in a date of figures, if it matters */
function orderOf(text) {
  const [, first, second] = (IN_FIGURES.exec(text) ?? []).map(Number);
  if (!first || first === second || Math.min(first, second) > 12) return null;
  if (first > 12) return 'day';
  return second > 12 ? 'month' : 'either';
}

function doubt(draft) {
  const params = { text: draft.typed.givenOn };
  draft.fault ??= { code: 'date-two-ways', params, field: 'givenOn' };
}

/**
 * An Excel set to American dates takes 05/12 as 12 May and leaves 13/12 as text. Its mark is a
 * column whose real dates all have a day up to 12, and whose text dates all have a later one.
 */
function doubtSwappedCells(dated, today) {
  const cells = dated.filter(({ typed }) => /^\d{4}-\d\d-\d\d$/.test(typed.givenOn));
  const swapped = cells.map(({ typed }) => {
    const [year, month, day] = typed.givenOn.split('-');
    return dayOf(year, day, month);
  });
  if (swapped.includes(null)) return;
  cells
    .filter(({ typed }, at) => swapped[at] !== typed.givenOn && swapped[at] <= today)
    .forEach(doubt);
}

/**
 * Dates that can only be month first put the rest of their column in doubt. Two different ones,
 * with none against them, settle it.
 * @param {RowDraft[]} drafts are changed
 * @param {{ sheet?: string }} origin
 * @param {string} today
 */
function settleDays(drafts, { sheet }, today) {
  const dated = drafts.filter(({ typed, skipped }) => typed.givenOn && !skipped);
  const by = { day: [], month: [], either: [] };
  for (const draft of dated) by[orderOf(draft.typed.givenOn)]?.push(draft);
  const proofs = new Set(by.month.map(({ typed }) => IN_FIGURES.exec(typed.givenOn)[0]));
  if (proofs.size > 1 && !by.day.length) {
    for (const { typed } of dated) typed.givenOn = typed.givenOn.replace(IN_FIGURES, '$2/$1');
  } else if (proofs.size && by.month.length >= by.day.length) {
    by.either.forEach(doubt);
  } else if (sheet && by.day.length && !by.either.length) {
    doubtSwappedCells(dated, today);
  }
}

module.exports = { DATE, isDate, readListDay, settleDays };
