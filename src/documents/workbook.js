// The accounts as an Excel workbook. Amounts and dates are typed cells, and all else is plain text.

import writeExcelFile from 'write-excel-file/universal-single-thread';
import { cleanText } from '../../functions/domain/text';
import { DAY_MS, formatDateTime, toDay } from '../../functions/domain/time';
import { ENTRY_COLUMNS, EXPENSE_COLUMNS, PLEDGE_COLUMNS, moveColumns, text } from './columns';
import { expenseRows, exportRows, moveRows } from './exportRows';
import { unsettledIn } from './statement/remarks';
import { listsOf, summarise } from './summary';

const MINUTE_MS = 60_000;

// The indent keeps a figure off the text in the next column.
const [LEFT, RIGHT] = [{ align: 'left' }, { align: 'right', indent: 1 }];

// Without a named typeface, bold cells get another one than the rest.
const FONT = { fontFamily: 'Calibri', fontSize: 11 };

const CELLS = {
  text: (words) => ({ type: String, value: cleanText(words), format: '@' }),
  money: (hundredths) => ({ type: Number, value: hundredths / 100, format: '#,##0.00', ...RIGHT }),
  day: (when) => ({ type: Date, value: new Date(toDay(when)), format: 'd mmm yyyy', ...LEFT }),
  time: (ms) => ({
    type: Number,
    value: ((ms % DAY_MS) - (ms % MINUTE_MS)) / DAY_MS,
    format: 'hh:mm',
    ...LEFT,
  }),
};

const heading = (words) => ({ ...CELLS.text(words), fontWeight: 'bold' });

// In letters.
const NARROWEST = 13;
const WIDEST = 40;

function listSheet(sheet, event, columns, rows) {
  const widths = columns.map(({ header }) => Math.max(NARROWEST, header.length + 4));
  // Most of a column's values repeat, so each cell is made once.
  const made = columns.map(() => new Map());
  const cellsOf = (row) =>
    columns.map(({ type, read }, at) => {
      const value = read(row, event);
      if (value?.length >= widths[at]) widths[at] = Math.min(WIDEST, value.length + 2);
      if (!value) return null;
      return made[at].get(value) ?? made[at].set(value, CELLS[type](value)).get(value);
    });
  const headings = columns.map(({ header, type }) => ({
    ...heading(header),
    ...(type === 'money' ? RIGHT : LEFT),
  }));
  const data = [headings, ...rows.map(cellsOf)];
  return { sheet, data, columns: widths.map((width) => ({ width })), stickyRowsCount: 1 };
}

function summarySheet(source, summary) {
  const sentence = (words) => [CELLS.text(words)];
  const data = [
    [heading(summary.accounts.event.name)],
    sentence(`Accounts as of ${formatDateTime(source.madeAt)} GMT, in GHS`),
    ...(summary.draft ? [[heading(summary.draft)]] : []),
    [],
    ...summary.figures.map(([label, pesewas]) => [heading(label), CELLS.money(pesewas)]),
    ...listsOf(summary).flatMap(({ title, rows }) => [
      [],
      [heading(title)],
      ...rows.map(({ name, pesewas, note }) => [
        CELLS.text(name),
        CELLS.money(pesewas),
        note ? CELLS.text(note) : null,
      ]),
    ]),
    [],
    ...unsettledIn(source).map(sentence),
  ];
  return { sheet: 'Summary', data, columns: [WIDEST, 16, WIDEST].map((width) => ({ width })) };
}

/** @param {AccountsSource} source @returns {Promise<Uint8Array>} */
export async function workbookBytes(source) {
  const { books } = source;
  const summary = summarise(source);
  const { event } = summary.accounts;
  const names = new Map(books.map((book) => [book.event.id, book.event.name]));
  const occasion = books.length > 1 ? [text('Occasion', ({ eventId }) => names.get(eventId))] : [];
  const entries = books.flatMap((book) =>
    exportRows(book.entries).map((entry) => ({ ...entry, eventId: book.event.id })),
  );
  const moves = moveRows(books);
  const currencies = [...new Set(moves.flatMap(({ foreign }) => Object.keys(foreign ?? {})))];
  const lists = [
    ['Contributions', ENTRY_COLUMNS, entries],
    ['Money movements', moveColumns(currencies), moves],
    ['Expenses', EXPENSE_COLUMNS, expenseRows(summary.accounts)],
  ].map(([sheet, columns, rows]) => listSheet(sheet, event, [...columns, ...occasion], rows));
  const { rows: pledges } = summary.pledges;
  if (pledges.length) lists.push(listSheet('Levies', event, PLEDGE_COLUMNS, pledges));
  const file = writeExcelFile([summarySheet(source, summary), ...lists], FONT);
  return new Uint8Array(await file.toArrayBuffer());
}
