// Reads a workbook back with a spreadsheet library.

import readExcelFile from 'read-excel-file/node';

/** Each sheet's rows of cells, by its name. */
export async function sheetsIn(bytes) {
  const sheets = await readExcelFile(Buffer.from(bytes));
  return Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data]));
}

/** A sheet's rows as objects, by its headings. */
export const recordsIn = ([headings, ...rows]) =>
  rows.map((cells) => Object.fromEntries(headings.map((heading, at) => [heading, cells[at]])));

export const columnOf = (sheet, heading) => recordsIn(sheet).map((row) => row[heading]);

/** The sum of a column, in hundredths. */
export const sumIn = (sheet, heading) =>
  columnOf(sheet, heading).reduce((sum, cedis) => sum + Math.round(cedis * 100), 0);
