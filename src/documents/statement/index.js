// The statement of accounts: a page to sign, and then every record behind its figures.

import { describeForeign, totalOf } from '../../../functions/domain/accounts/sums';
import { sameNameAs } from '../../../functions/domain/recipients';
import { counts } from '../../../functions/domain/entry';
import { markup } from '../../../functions/domain/html';
import { formatMoney } from '../../../functions/domain/money';
import { allOf } from '../../../functions/domain/occasions';
import { asRecorded } from '../../../functions/domain/reckoning';
import { subtotalsOfBooks } from '../../../functions/domain/subtotals';
import { countContributors, totalsOf } from '../../../functions/domain/totals';
import { expenseRows, exportRows, moveRows } from '../exportRows';
import { printPage } from '../printPage';
import { summarise } from '../summary';
import { expenseTable, moveTable, pledgeTable, subtotalTable, summaryTable } from './accountTables';
import { entryTables } from './entryTables';
import { firstPage } from './firstPage';
import { checkNumbering } from './numbering';
import { doubtsIn, lastHeard, remarksOn, unheardIn, unsettledIn } from './remarks';
import { styleOf } from './style';
import { fullTableHtml } from './table';

function forEveryone({ books }, summary, subtotal) {
  const { accounts, steps, held, belowZero, owed, overpaid, shares, pledges } = summary;
  const toCome = `Levies and pledges still to come, and in no total: ${formatMoney(pledges.owing)}.`;
  const checks = books.map(({ event, entries }) => {
    const { verdict, faults } = checkNumbering(event, entries);
    const words = [books.length > 1 && `${event.name}:`, verdict, ...faults];
    return { isSound: !faults.length, text: words.filter(Boolean).join(' ') };
  });
  const numbering = (isSound) =>
    checks.filter((each) => each.isSound === isSound).map(({ text }) => text);
  return {
    heading: 'Statement of accounts',
    figures: summary.figures,
    remarks: [...(pledges.owing ? [toCome] : []), ...numbering(true)],
    warnings: numbering(false),
    bands: [
      [held, owed].map(summaryTable),
      [belowZero, overpaid].map(summaryTable),
      // A lone step is the total raised, which the remarks give.
      [...(steps.rows.length > 1 ? [steps] : []), shares].map(summaryTable),
    ],
    extras: ['byGivenTo', 'byMethod', books.length > 1 ? 'byOccasion' : 'byDay'].map(subtotal),
    signers: ['Head of the family', 'Organiser', 'Witness'],
    tables: [
      expenseTable(accounts.event, expenseRows(accounts)),
      moveTable(accounts.event, moveRows(books)),
      pledgeTable(pledges.rows),
      subtotal('byCollector'),
    ],
  };
}

/**
 * What became of the foreign notes that a recipient keeps, which their figures in cedis leave out.
 */
function notesOf(account) {
  if (!account) return [];
  const changes = account.lines.filter(({ move, side, isVoid }) => move && !side && !isVoid);
  const { pesewas, foreign } = totalOf(changes);
  const [changed, owed] = [foreign, account.owed.foreign].map((notes) =>
    describeForeign(notes).join(' and '),
  );
  return [
    changed && `${changed} of their notes became ${formatMoney(-pesewas)}, which is theirs too.`,
    owed && `Also still owed to them: ${owed}.`,
  ].filter(Boolean);
}

function forRecipient({ recipient }, { accounts }, subtotal, totals) {
  const account = accounts.creditors.find(
    ({ party }) => party.kind === 'recipient' && sameNameAs(recipient)(party.name),
  );
  const payments = account?.lines.filter(({ side }) => side).map(({ move }) => move) ?? [];
  return {
    heading: `Statement of contributions to ${recipient}`,
    figures: [
      ['Total given', totals.totalPesewas],
      ...(account ? [['Still owed to them', account.owed.pesewas]] : []),
    ],
    remarks: [...notesOf(account), 'Receipt numbers skip those of contributions to others.'],
    warnings: [],
    bands: [['byCollector', 'byMethod', 'byDay'].map(subtotal)],
    extras: [],
    signers: ['Recipient', 'Organiser', 'Witness'],
    tables: [moveTable(accounts.event, payments)],
  };
}

const listHtml = (title, lines) =>
  lines.length > 0 &&
  markup`<section class="whole"><h2>${title}</h2>${lines.map((line) => markup`<p>${line}</p>`)}</section>`;

/**
 * Every figure is counted from the books given, never taken from the server's totals.
 * @param {AccountsSource & { recipient?: ?string, firstPageOnly?: boolean }} source with a
 *   `recipient`, the statement holds only the gifts made to that person
 * @returns {string}
 */
export function statementHtml(source) {
  const { books, recipient, madeAt, firstPageOnly } = source;
  const summary = summarise(source);
  const { event } = summary.accounts;
  const isListed = ({ givenTo }) => recipient == null || sameNameAs(recipient)(givenTo);
  // In a draft, an entry that only lacks its number counts like any other.
  const shown = (entry) =>
    entry.status !== 'recorded' && counts(entry) ? asRecorded(entry) : entry;
  const listed = books.map((book) => ({
    ...book,
    entries: exportRows(book.entries.filter(isListed)).map(shown),
  }));
  const entries = allOf(listed, 'entries');
  const totals = { ...totalsOf(entries), contributorCount: countContributors(entries) };
  const subtotals = subtotalsOfBooks(listed);
  const events = books.map((book) => book.event);
  const subtotal = (set) => subtotalTable({ event, events }, subtotals, set);

  const lay = recipient == null ? forEveryone : forRecipient;
  const { tables, remarks, warnings, ...page } = lay(source, summary, subtotal, totals);
  const first = firstPage({
    ...{ ...page, title: event.name, events, madeAt, draft: summary.draft },
    remarks: [...remarksOn(totals), ...remarks],
    warnings: [...unsettledIn(source), ...warnings],
  });
  const lists = entryTables(event, entries, doubtsIn(source).requests);
  const rest =
    !firstPageOnly &&
    markup`${[...tables, ...first.leftOut, ...lists].map(fullTableHtml)}
${listHtml('Phones not heard from, and when each last synced', unheardIn(source).map(lastHeard))}`;
  const title = `${page.heading}: ${event.name}`;
  return printPage({ title, style: styleOf(source.isDraft), body: markup`${first.html}${rest}` });
}
