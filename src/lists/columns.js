// Which field each column of a table holds: by its heading, or else by what is in it.

const { isAmount } = require('./amounts');
const { isDate } = require('./days');
const { isNeverGuessed, readHeading } = require('./headings');
const { isBlank, methodOf, standingOf } = require('./words');

const NEEDED = ['contributorName', 'amountPesewas'];

const mostly = (cells, test) => cells.filter(test).length > cells.length / 2;
const isPhone = (cell) => /^(\+\d{9,15}|(233|0)?[235]\d{8})$/.test(cell.replace(/[ ()-]/g, ''));
const isWords = (cell) => /\p{L}{2}/u.test(cell) && !isAmount(cell);

function countsUp(cells) {
  const numbers = cells.filter((cell) => /^\d+[.)]?$/.test(cell)).map((cell) => parseInt(cell, 10));
  if (numbers.length <= cells.length / 2) return false;
  if (numbers.length === 1) return numbers[0] === 1;
  return mostly(numbers.slice(1), (number, at) => number === numbers[at] + 1);
}

const CONTENTS = [
  ['contributorPhone', isPhone],
  ['givenOn', isDate],
  ['reference', (cell) => /^\d{10,}$/.test(cell)],
  ['amountPesewas', isAmount],
  ['method', methodOf],
  ['status', standingOf],
  ['contributorName', isWords],
];

const fieldOfContents = (cells) => CONTENTS.find(([, test]) => mostly(cells, test))?.[0] ?? null;

/** "Paid", "Payment" and "Gift" head amounts, but also ticks, methods, dates and goats. */
function recognise(heading, cells) {
  const found = readHeading(heading);
  if (found?.field !== 'amountPesewas' || found.rank < 2 || cells.some(isAmount)) return found;
  const field = fieldOfContents(cells);
  return field ? { field: field === 'contributorName' ? 'item' : field, rank: Infinity } : found;
}

/**
 * @param {string[]} headings one for each column, blank where there is none
 * @param {{ cells: string[] }[]} rows some of those below the headings
 * @param {boolean} headed whether the headings are known ones, which leaves little to guess
 * @returns {(?string)[]}
 */
function fieldsOf(headings, rows, headed) {
  const contents = headings.map((_, at) =>
    rows.map(({ cells }) => cells[at] ?? '').filter((cell) => !isBlank(cell)),
  );
  const found = headings.map((heading, at) => recognise(heading, contents[at]));
  const isOutranked = ({ field, rank }) =>
    found.some((other) => other?.field === field && other.rank < rank);
  const known = found.map((each) => (each && !isOutranked(each) ? each.field : null));
  const firstFilled = contents.findIndex((cells) => cells.length > rows.length / 2);
  const isNumbering = (at) => at <= firstFilled && countsUp(contents[at]);
  const guesses = headings.map((heading, at) =>
    found[at] || isNeverGuessed(heading) || isNumbering(at) ? null : fieldOfContents(contents[at]),
  );
  return guesses.map((guess, at) => {
    if (!guess || known.includes(guess)) return known[at];
    const isFirst = guesses.indexOf(guess) === at;
    const isOnly = isFirst && guesses.lastIndexOf(guess) === at;
    if (headed) return isOnly && NEEDED.includes(guess) ? guess : null;
    // Two columns of figures are both kept, so that their rows are asked about.
    return isFirst || guess === 'amountPesewas' ? guess : null;
  });
}

module.exports = { NEEDED, fieldsOf };
