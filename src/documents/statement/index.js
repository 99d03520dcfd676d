// The statement of accounts: a page to sign, and then every entry behind its figures.

import { attentionOf, notHeardFrom } from '../../../functions/domain/attention';
import { balanceOf, cashPositions } from '../../../functions/domain/cash';
import { markup } from '../../../functions/domain/html';
import { subtotalsOf } from '../../../functions/domain/subtotals';
import { countContributors, totalsOf } from '../../../functions/domain/totals';
import { exportRows } from '../exportRows';
import { printPage } from '../printPage';
import { collectorTable, expenseTable, handoverTable, subtotalTable } from './accountTables';
import { entryTables } from './entryTables';
import { firstPage } from './firstPage';
import { checkNumbering } from './numbering';
import { doubtsOn, lastHeard, remarksOn, warningsOn } from './remarks';
import { STYLE } from './style';
import { fullTableHtml } from './table';

const recount = (rows) => ({ ...totalsOf(rows), contributorCount: countContributors(rows) });

function subtotalTables(event, rows, sets) {
  const subtotals = subtotalsOf(rows);
  return sets.map((set) => subtotalTable(event, subtotals, set));
}

function forEvent({ event, handovers, expenses }, rows, doubts) {
  const summary = recount(rows);
  const positions = cashPositions({ entries: rows, handovers });
  const { raised, spent, balance } = balanceOf({ entries: rows, expenses });
  const { verdict, faults } = checkNumbering(event, rows);
  return {
    rows,
    requests: doubts.requests,
    heading: 'Statement of accounts',
    figures: [
      ['Total raised', raised],
      ['Expenses', spent],
      ['Balance', balance],
    ],
    remarks: remarksOn(summary).concat(faults.length ? [] : verdict),
    warnings: [
      ...doubtsOn(doubts),
      ...warningsOn(summary, positions),
      ...(faults.length ? [`${verdict} See the last page.`] : []),
    ],
    bands: [
      subtotalTables(event, rows, ['byGivenTo', 'byMethod', 'byDay']),
      [collectorTable(event, positions)],
      [handoverTable(event, handovers), expenseTable(event, expenses)],
    ],
    signers: ['Head of the family', 'Organiser', 'Witness'],
    numbering: [verdict, ...faults],
  };
}

function forRecipient({ event, recipient }, everyRow, { unheard, ...doubts }) {
  const isTheirs = (entry) => entry?.givenTo === recipient;
  const rows = everyRow.filter(isTheirs);
  const summary = recount(rows);
  const requests = doubts.requests.filter(({ entry, proposal }) =>
    [entry, proposal].some(isTheirs),
  );
  const doubles = doubts.doubles.filter(({ first, second }) => [first, second].some(isTheirs));
  return {
    rows,
    requests,
    heading: `Statement of gifts to ${recipient}`,
    figures: [['Total given', summary.totalPesewas]],
    remarks: remarksOn(summary),
    warnings: [...doubtsOn({ requests, doubles, unheard }), ...warningsOn(summary)],
    bands: [subtotalTables(event, rows, ['byCollector', 'byMethod', 'byDay'])],
    signers: ['Recipient', 'Organiser', 'Witness'],
    numbering: [
      'The whole event shares one run of numbers, so this list skips those of gifts to others.',
    ],
  };
}

const listHtml = (title, lines) =>
  lines.length > 0 &&
  markup`<section class="whole"><h2>${title}</h2>${lines.map((line) => markup`<p>${line}</p>`)}</section>`;

/**
 * Every figure is counted from the lists given, never taken from the server's totals.
 * @param {{ event, entries, handovers, expenses, syncedAt, recipient: ?string, madeAt: number }} book
 *   With a `recipient`, the statement holds only the gifts made to that person.
 */
export function statementHtml(book) {
  const { event, handovers, syncedAt, recipient, madeAt } = book;
  // An entry that the server has not taken is listed with the conflicts, outside every figure.
  const entries = exportRows(book.entries).map((entry) =>
    entry.status === 'pending_sync' ? { ...entry, status: 'conflict' } : entry,
  );
  const unheard = notHeardFrom(event, syncedAt, madeAt);
  const doubts = { ...attentionOf({ entries, handovers, messages: [] }), unheard };
  const lay = recipient == null ? forEvent : forRecipient;
  const { rows, requests, numbering, ...page } = lay(book, entries, doubts);
  const body = markup`${firstPage({ event, madeAt, ...page })}
${entryTables(event, rows, requests).map(fullTableHtml)}
${listHtml('Phones not heard from, and when each last synced', unheard.map(lastHeard))}
${listHtml('Receipt numbers', numbering)}`;
  return printPage({ title: `${page.heading}: ${event.name}`, style: STYLE, body });
}
