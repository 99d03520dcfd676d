// How many rows go on a page. Nothing can be measured before printing, so heights are estimated
// from the sizes in style.js, in millimetres, with room to spare for a wider typeface.

const PAGE_WIDTH = 182;
const GUTTER = 6;
const CELL_GAP = 2;
const ROW_PADDING = 0.9;

/** What is left after the fixed parts: headings, totals and, on the first page, signatures. */
const ROOM = { firstPage: 152, listPage: 244 };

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

function rowHeight(columns, row, tableWidth) {
  const cellHeight = (column) => {
    const width = (tableWidth * column.width) / 100 - CELL_GAP;
    const text = column.kind ? TYPE.text.line : heightOf(column.text(row), width, TYPE.text);
    return text + heightOf(column.note?.(row), width, TYPE.note);
  };
  return ROW_PADDING + Math.max(...columns.map(cellHeight));
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** For each table in a band, how far down each of its rows ends. */
const rowEnds = (band) =>
  band.map(({ columns, rows, share = 1 / band.length }) => {
    const width = (PAGE_WIDTH - GUTTER * (band.length - 1)) * share;
    let end = 0;
    return rows.map((row) => (end += rowHeight(columns, row, width)));
  });

/**
 * Shares out the first page so that the signatures stay on it. The longest tables give way first.
 * @param {{ title: string, lines: string[], bands: object[][] }} page A band is tables side by side.
 * @returns {number[][]} how many rows of each table to show
 */
export function rowsThatFit({ title, lines, bands }) {
  const prose = sum(lines.map((line) => heightOf(line, PAGE_WIDTH, TYPE.text)));
  const room = ROOM.firstPage - heightOf(title, PAGE_WIDTH, TYPE.title) - prose;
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

/** A full-width table's rows, in lists that each fit one page. */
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
