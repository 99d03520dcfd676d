// Makes a statement of accounts, and reads it as the text of its pages.

import { statementHtml } from '../../src/documents/statement';
import { MORNING, aBook } from '../support/books';

/** A line for each row or paragraph, with a bar between cells. */
export const textOf = (html) =>
  html
    .replace(/^[^]*<body>/, '')
    .replace(/<\/t[dh]><t[dh][^>]*>|<small>/g, ' | ')
    .replace(/<\/(tr|p|h\d)>/g, '\n')
    .replace(/<[^>]+>/g, '')
    .replace(/\n\s*/g, '\n');

/**
 * Takes `statementHtml`'s source, or in place of its `books` the parts of one book.
 * @returns {{ html: string, first: string, rest: string }} `first` is the page that is signed
 */
export function readStatement(source = {}) {
  const { books, recipient, isDraft, firstPageOnly, madeAt = MORNING, ...parts } = source;
  const options = { recipient, isDraft, firstPageOnly, madeAt };
  const html = statementHtml({ ...options, books: books ?? [aBook(parts)] });
  const [first, rest] = html.split('</article>').map(textOf);
  return { html, first, rest };
}
