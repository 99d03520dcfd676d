// The accounts in brief, as the statement's first page, the short text and the workbook all give
// them.

import { accountsOf, surplusSteps, unagreedOf } from '../../functions/domain/accounts';
import { describeForeign, describeSum, isNothing } from '../../functions/domain/accounts/sums';
import { formatMoney } from '../../functions/domain/money';
import { allOf } from '../../functions/domain/occasions';
import { pledgeListOf } from '../../functions/domain/pledges';
import { formatDateTime } from '../../functions/domain/time';
import { dotted } from '../utils/dotted';

/**
 * @typedef {object} AccountsSource what the statement, the short text and the workbook are made
 *   from
 * @property {(Book & Pick<StoredBook, 'syncedAt' | 'checkedAt'>)[]} books
 * @property {number} madeAt
 * @property {boolean} [isDraft] they are the phone's own books with its queue, which the server has
 *   not confirmed
 */

/**
 * @typedef {{ title: string, result?: string, rows: { name: string, pesewas: number,
 *   foreign?: object, note?: string, progress?: string | false }[] }} SummaryList a share has its
 *   `progress` once any of it is paid
 */

const DEBTS = { lender: 'Loan or own money', recipient: 'Their own contributions' };

function pocketRow(pocket) {
  const { name, pesewas, cheques, foreign } = pocket;
  const unagreed = (answer, words) => {
    const sum = unagreedOf(pocket, answer);
    return !isNothing(sum) && `${describeSum(sum)} ${words}`;
  };
  const note = dotted(
    Math.min(pesewas - cheques, cheques, ...Object.values(foreign)) < 0 && 'Below zero',
    cheques && `${formatMoney(cheques)} in cheques`,
    ...describeForeign(foreign).map((notes) => `and ${notes}`),
    unagreed('disputed', 'disputed'),
    unagreed('waiting', 'not yet confirmed'),
  );
  return { name, pesewas, foreign, note };
}

const debtRows = (creditors, sum) =>
  creditors
    .filter((account) => !isNothing(account[sum]))
    .map(({ name, party, [sum]: { pesewas, foreign } }) => ({
      name,
      pesewas,
      foreign,
      note: dotted(DEBTS[party.kind], ...describeForeign(foreign).map((notes) => `and ${notes}`)),
    }));

function shareRow({ name, share, part, due }) {
  const left = due
    ? `${formatMoney(Math.abs(due))} to ${due < 0 ? 'pay in' : 'be paid'}`
    : 'settled';
  const progress = due !== part && left;
  return { name, pesewas: Math.abs(part), note: `Share ${share} · ${left}`, progress };
}

function draftNote(books) {
  const since = Math.min(...books.map(({ checkedAt }) => checkedAt ?? 0));
  const known = since ? ` It has what other phones had sent by ${formatDateTime(since)}.` : '';
  return `DRAFT, made from one phone's books and not checked with the server.${known}`;
}

/**
 * What is below zero is listed apart, so that it never hides what another holds.
 * @param {AccountsSource} source
 * @returns {{ accounts: Accounts, pledges: object, draft: ?string, figures: [label, pesewas][],
 *   steps, held, belowZero, owed, overpaid, shares, toCome }} each of the last seven is a
 *   SummaryList, and `pledges` are from `pledgeListOf`
 */
export function summarise({ books, isDraft }) {
  const accounts = accountsOf(books);
  const { inHand, owed, surplus, toShare, creditors } = accounts;
  const pockets = accounts.pockets.map(pocketRow).filter(({ pesewas, note }) => pesewas || note);
  const result = surplus < 0 ? 'Deficit' : 'Surplus';
  const steps = surplusSteps(accounts).map(([name, pesewas]) => ({ name, pesewas }));
  const shared = `Shares of the ${toShare < 0 ? 'deficit' : 'surplus'}`;
  const pledges = pledgeListOf({
    entries: allOf(books, 'entries'),
    pledges: allOf(books, 'pledges'),
  });
  const owing = pledges.owing ? [{ name: 'Levies and pledges', pesewas: pledges.owing }] : [];
  return {
    accounts,
    pledges,
    toCome: { title: 'Still to come, and in no total', rows: owing },
    draft: isDraft ? draftNote(books) : null,
    figures: [
      ['In hand', inHand],
      ['Still owed', owed],
      [result, Math.abs(surplus)],
    ],
    steps: { title: `How the ${result.toLowerCase()} is reached`, rows: steps, result },
    held: { title: 'Who holds the money', rows: pockets.filter(({ pesewas }) => pesewas >= 0) },
    belowZero: {
      title: 'Gave out more than was held',
      rows: pockets.filter(({ pesewas }) => pesewas < 0),
    },
    owed: { title: 'Who is still owed', rows: debtRows(creditors, 'owed') },
    overpaid: { title: 'Overpaid, and to come back', rows: debtRows(creditors, 'overpaid') },
    shares: { title: shared, rows: accounts.shares.map(shareRow) },
  };
}

/**
 * A summary's lists in reading order, without the empty ones.
 * @param {ReturnType<typeof summarise>} summary @returns {SummaryList[]}
 */
export const listsOf = ({ steps, held, belowZero, owed, overpaid, shares, toCome }) =>
  [steps, held, belowZero, owed, overpaid, shares, toCome].filter(({ rows }) => rows.length);
