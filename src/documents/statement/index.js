// The statement of accounts: a page to sign, and then every entry behind its figures.

import { balanceOf, cashPositions } from '../../../functions/domain/cash';
import { markup } from '../../../functions/domain/html';
import { recount } from '../../../functions/domain/totals';
import { exportRows } from '../exportRows';
import { printPage } from '../printPage';
import { collectorTable, expenseTable, handoverTable, subtotalTable } from './accountTables';
import { entryTables } from './entryTables';
import { firstPage } from './firstPage';
import { checkNumbering } from './numbering';
import { remarksOn, warningsOn } from './remarks';
import { STYLE } from './style';
import { fullTableHtml } from './table';

function forEvent({ event, handovers, expenses }, rows) {
  const summary = recount(rows);
  const positions = cashPositions(summary, handovers);
  const { raised, spent, balance } = balanceOf(summary, expenses);
  const { verdict, faults } = checkNumbering(event, rows);
  return {
    rows,
    heading: 'Statement of accounts',
    figures: [
      ['Total raised', raised],
      ['Expenses', spent],
      ['Balance', balance],
    ],
    remarks: remarksOn(summary).concat(faults.length ? [] : verdict),
    warnings: warningsOn(summary, positions).concat(
      faults.length ? `${verdict} See the last page.` : [],
    ),
    bands: [
      ['byGivenTo', 'byMethod', 'byDay'].map((set) => subtotalTable(event, summary, set)),
      [collectorTable(event, positions)],
      [handoverTable(event, handovers), expenseTable(event, expenses)],
    ],
    signers: ['Head of the family', 'Organiser', 'Witness'],
    numbering: [verdict, ...faults],
  };
}

function forRecipient({ event, recipient }, everyRow) {
  const rows = everyRow.filter((entry) => entry.givenTo === recipient);
  const summary = recount(rows);
  return {
    rows,
    heading: `Statement of gifts to ${recipient}`,
    figures: [['Total given', summary.totalPesewas]],
    remarks: remarksOn(summary),
    warnings: warningsOn(summary),
    bands: [['byCollector', 'byMethod', 'byDay'].map((set) => subtotalTable(event, summary, set))],
    signers: ['Recipient', 'Organiser', 'Witness'],
    numbering: [
      'The whole event shares one run of numbers, so this list skips those of gifts to others.',
    ],
  };
}

/**
 * Every figure is counted from the lists given, never taken from the event's summary.
 * @param {{ event, entries, handovers, expenses, recipient: ?string, madeAt: number }} books
 *   With a `recipient`, the statement holds only the gifts made to that person.
 */
export function statementHtml(books) {
  const { event, entries, recipient, madeAt } = books;
  const { rows, numbering, ...page } = (recipient == null ? forEvent : forRecipient)(
    books,
    exportRows(entries),
  );
  const body = markup`${firstPage({ event, madeAt, ...page })}
${entryTables(event, rows).map(fullTableHtml)}
<section class="whole">
  <h2>Receipt numbers</h2>${numbering.map((line) => markup`<p>${line}</p>`)}
</section>`;
  return printPage({ title: `${page.heading}: ${event.name}`, style: STYLE, body });
}
