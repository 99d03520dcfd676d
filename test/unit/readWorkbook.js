// Makes the workbook, and reads it back.

import { workbookBytes } from '../../src/documents/workbook';
import { MORNING } from '../support/books';
import { sheetsIn } from '../support/sheets';

export const workbookOf = (books, more) => workbookBytes({ books, madeAt: MORNING, ...more });

export const readWorkbook = async (books, more) => sheetsIn(await workbookOf(books, more));
