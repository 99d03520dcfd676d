// Shares the accounts.

import { combinedEvent } from '../../../functions/domain/occasions';
import { ensure } from '../../../functions/domain/refusal';
import { statementHtml } from '../../documents/statement';
import { summaryText } from '../../documents/summaryText';
import { workbookBytes } from '../../documents/workbook';
import { isLinkFailure } from '../../services/requests';
import { safeFileName } from '../../utils/fileName';
import { selectStoredBook } from '../book/selectors';
import { loadRows } from '../book/storage';
import { selectHasSignal } from '../feeds/slice';
import { selectBooks, selectHasAccounts, selectOccasions } from '../money/selectors';
import { readClock } from '../phone/operations';
import { selectHasUnsent } from '../queue/slice';
import { fetchWholeBook } from '../sync/operations';

const CAUSES_OF_A_DRAFT = ['sync-first', 'server-fault', 'update-app'];

/** Whether every book now agrees with the server's. */
const checkWithServer = (events) => async (dispatch, getState) => {
  if (!selectHasSignal(getState())) return false;
  try {
    for (const { id } of events) await dispatch(fetchWholeBook(id));
    return true;
  } catch (error) {
    if (isLinkFailure(error) || CAUSES_OF_A_DRAFT.includes(error.code)) return false;
    throw error;
  }
};

/** @returns {Thunk<Promise<AccountsSource>>} */
const gatherBooks =
  ({ eventId, all = false }) =>
  async (dispatch, getState) => {
    const events = selectOccasions(getState(), eventId, all);
    const agrees = await dispatch(checkWithServer(events));
    await Promise.all(events.map(({ id }) => dispatch(loadRows(id))));
    const state = getState();
    // The queue may hold an entry that the server refused, or one saved while the books were
    // checked.
    const isDraft = !agrees || events.some(({ id }) => selectHasUnsent(state, id));
    ensure(selectHasAccounts(state, eventId, all), 'books-incomplete');
    const books = selectBooks(state, eventId, all).map((book) => {
      const { totals, syncedAt, checkedAt } = selectStoredBook(state, book.event.id);
      return { ...book, event: { ...book.event, nextSeq: totals.nextSeq }, syncedAt, checkedAt };
    });
    return { books, isDraft, madeAt: dispatch(readClock()).time };
  };

function fileName({ books, isDraft }, extension, ...words) {
  const { name } = combinedEvent(books.map(({ event }) => event));
  return safeFileName([isDraft && 'Draft', ...words, name].filter(Boolean).join(' '), extension);
}

/**
 * @param {Scope} scope
 * @param {{ recipient?: ?string, firstPageOnly?: boolean }} [options] as `statementHtml` takes them
 * @returns {Thunk}
 */
export const exportStatement =
  (scope, options = {}) =>
  async (dispatch, getState, { sharing }) => {
    const source = await dispatch(gatherBooks(scope));
    const name = fileName(source, 'pdf', 'Statement', options.recipient);
    await sharing.sharePdf({ name, html: statementHtml({ ...source, ...options }) });
  };

/** @param {Scope} scope @returns {Thunk} */
export const exportSummary =
  (scope) =>
  async (dispatch, getState, { sharing }) =>
    sharing.shareText(summaryText(await dispatch(gatherBooks(scope))));

/** @param {Scope} scope @returns {Thunk} */
export const exportWorkbook =
  (scope) =>
  async (dispatch, getState, { sharing }) => {
    const source = await dispatch(gatherBooks(scope));
    const bytes = await workbookBytes(source);
    await sharing.shareWorkbook({ name: fileName(source, 'xlsx', 'Accounts'), bytes });
  };
