// Makes the workbook, and reads it back with a spreadsheet library.

import readExcelFile from 'read-excel-file/node';
import { workbookBytes } from '../../src/documents/workbook';
import { MORNING } from '../support/books';

/** Each sheet's rows of cells, by its name. */
export async function sheetsIn(bytes) {
  const sheets = await readExcelFile(Buffer.from(bytes));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

export const workbookOf = (books, more) => workbookBytes({ books, madeAt: MORNING, ...more });

export const readWorkbook = async (books, more) => sheetsIn(await workbookOf(books, more));

/** A sheet's rows as objects, by its headings. */
export const recordsIn = ([headings, ...rows]) =>
  rows.map((cells) => Object.fromEntries(headings.map((heading, at) => [heading, cells[at]])));

/** The sum of a column, in hundredths. */
export const sumIn = (sheet, heading) =>
  recordsIn(sheet).reduce((sum, row) => sum + Math.round(row[heading] * 100), 0);
