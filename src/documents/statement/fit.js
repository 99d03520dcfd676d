// How many rows go on a page. Nothing can be measured before printing, so heights are estimated
// from the sizes in style.js, in millimetres, with room to spare for a wider typeface.

const PAGE_WIDTH = 182;
const GUTTER = 6;
const CELL_GAP = 2;
const ROW_PADDING = 0.9;

/** What is left after the fixed parts, and what each band's headings and totals take of that. */
const ROOM = { firstPage: 204, listPage: 244, band: 17.5 };

const TYPE = {
  title: { letter: 3.5, line: 7.7 },
  text: { letter: 1.42, line: 3.75 },
  note: { letter: 1.22, line: 3.2 },
};

// Capitals, digits, m, w and anything beyond ASCII.
const BROAD_LETTERS = /[^ -/:-?a-ln-vx-z]/g;
const lettersIn = (text) => text.length + 0.45 * (text.match(BROAD_LETTERS)?.length ?? 0);

function heightOf(text, width, { letter, line }) {
  if (!text) return 0;
  const perLine = width / letter;
  let lines = 0;
  let used = Infinity;
  for (const letters of text.split(' ').map(lettersIn)) {
    used += 1 + letters;
    if (used <= perLine) continue;
    lines += Math.ceil(letters / perLine);
    used = letters % perLine;
  }
  return lines * line;
}

const wraps = (column) => !column.kind || column.wraps;

function rowHeight(columns, row, tableWidth) {
  const cellHeight = (column) => {
    const width = (tableWidth * column.width) / 100 - CELL_GAP;
    const text = wraps(column) ? heightOf(column.text(row), width, TYPE.text) : TYPE.text.line;
    return text + heightOf(column.note?.(row), width, TYPE.note);
  };
  return ROW_PADDING + Math.max(...columns.map(cellHeight));
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const widthIn = (band) => (PAGE_WIDTH - GUTTER * (band.length - 1)) / band.length;

// A longer run of letters than this is no word, and may be broken.
const LONGEST_WORD = 20;
// The estimate of a word's width can be this far out, in a wider typeface.
const SPARE = 1.2;

/** The width of the longest word in some texts. A line can end after a hyphen. */
function widestWord(texts, { letter }) {
  const words = [...new Set(texts)].flatMap((text) => (text || '').match(/[^ -]+-?/g) ?? []);
  const letters = words.reduce((most, word) => Math.max(most, lettersIn(word)), 0);
  return Math.min(letters, LONGEST_WORD) * letter * SPARE;
}

/** The share of a table's width that a column needs for its longest word. */
function needOf(column, rows, tableWidth) {
  if (!wraps(column)) return column.width;
  const { head, text, note } = column;
  const widest = Math.max(
    widestWord([head, ...rows.map(text)], TYPE.text),
    widestWord(note ? rows.map(note) : [], TYPE.note),
  );
  return (100 * (widest + CELL_GAP)) / tableWidth;
}

/** The columns that have something in them, sharing the whole width. */
function filledColumns({ columns, rows }) {
  const filled = columns.filter(({ text, note }) => rows.some((row) => text(row) || note?.(row)));
  const scale = 100 / sum(filled.map(({ width }) => width));
  return filled.map((column) => ({ ...column, width: column.width * scale }));
}

/** Widens each column that is too narrow for a word, at the cost of those with room to spare. */
function fitColumns(table, tableWidth) {
  const columns = filledColumns(table);
  const needs = columns.map((column) => needOf(column, table.rows, tableWidth));
  const gaps = columns.map(({ width }, at) => needs[at] - width);
  const [wanted, spare] = [1, -1].map((sign) => sum(gaps.map((gap) => Math.max(0, sign * gap))));
  const moved = Math.min(wanted, spare);
  return columns.map((column, at) => {
    const change = moved && (gaps[at] * moved) / (gaps[at] > 0 ? wanted : spare);
    return { ...column, width: Math.round(10 * (column.width + change)) / 10 };
  });
}

/**
 * Tables to go side by side: without the empty ones, and with columns that break no word.
 * @param {StatementTable[]} tables @returns {StatementTable[]}
 */
export function fitBand(tables) {
  const band = tables.filter(({ rows }) => rows.length);
  return band.map((table) => ({ ...table, columns: fitColumns(table, widthIn(band)) }));
}

/** For each table in a band, how far down each of its rows ends. */
const rowEnds = (band) =>
  band.map(({ columns, rows }) => {
    let end = 0;
    return rows.map((row) => (end += rowHeight(columns, row, widthIn(band))));
  });

/**
 * Shares out the first page so that the signatures stay on it. The longest tables give way first.
 * @param {{ title: string, lines: string[], bands: StatementTable[][] }} page
 * @returns {number[][]} how many rows of each table to show
 */
export function rowsThatFit({ title, lines, bands }) {
  const prose = sum(lines.map((line) => heightOf(line, PAGE_WIDTH, TYPE.text)));
  const headings = heightOf(title, PAGE_WIDTH, TYPE.title) + bands.length * ROOM.band;
  const room = ROOM.firstPage - headings - prose;
  const ends = bands.map(rowEnds);
  const heights = ends.map((band) => Math.max(0, ...band.flatMap((rows) => rows.slice(-1))));

  let tallest = room;
  while (sum(heights.map((height) => Math.min(height, tallest))) > room) tallest -= 1;

  const endingBy = (rows, limit) => rows.filter((end) => end <= limit).length;
  const othersRow = TYPE.text.line + ROW_PADDING;
  return ends.map((band) =>
    band.map((rows) =>
      endingBy(rows, tallest) === rows.length ? rows.length : endingBy(rows, tallest - othersRow),
    ),
  );
}

/**
 * A full-width table's rows, in lists that each fit one page.
 * @param {StatementTable} table @returns {object[][]}
 */
export function rowsByPage({ columns, rows }) {
  const pages = [];
  let used = Infinity;
  for (const row of rows) {
    const height = rowHeight(columns, row, PAGE_WIDTH);
    if (used + height > ROOM.listPage) {
      pages.push([]);
      used = 0;
    }
    pages[pages.length - 1].push(row);
    used += height;
  }
  return pages;
}
