// Makes a statement of accounts, and reads it as the text of its pages.

import { statementHtml } from '../../src/documents/statement';
import { MORNING, PEOPLE, anEvent } from '../support/books';

/** Empty books, with every phone just heard from. */
const USUAL = {
  event: anEvent(),
  entries: [],
  handovers: [],
  expenses: [],
  syncedAt: Object.fromEntries(Object.values(PEOPLE).map((id) => [id, MORNING])),
  recipient: null,
  madeAt: MORNING,
};

/** A line for each row or paragraph, with a bar between cells. */
export const textOf = (html) =>
  html
    .replace(/^[^]*<body>/, '')
    .replace(/<\/t[dh]><t[dh][^>]*>|<small>/g, ' | ')
    .replace(/<\/(tr|p|h\d)>/g, '\n')
    .replace(/<[^>]+>/g, '')
    .replace(/\n\s*/g, '\n');

/** @returns {{ html: string, first: string, rest: string }} `first` is the page that is signed */
export function readStatement(book) {
  const html = statementHtml({ ...USUAL, ...book });
  const [first, rest] = html.split('</article>').map(textOf);
  return { html, first, rest };
}
