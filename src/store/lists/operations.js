// Reading a list of gifts from a file or the clipboard, and putting it in the books.

import { weakMapMemoize } from '@reduxjs/toolkit';
import { provisionalNumber } from '../../../functions/domain/entry';
import { memberNamed } from '../../../functions/domain/event';
import { LIMITS } from '../../../functions/domain/limits';
import { pack } from '../../../functions/domain/packing';
import { Refusal, ensure } from '../../../functions/domain/refusal';
import { oneSpelling } from '../../../functions/domain/recipients';
import { transactionIdOf } from '../../../functions/domain/sources';
import { toDay } from '../../../functions/domain/time';
import { openFile, openText, readRows } from '../../lists';
import { paperNumberOf } from '../../lists/repeats';
import { selectBook, selectDraft } from '../book/selectors';
import { voidContributions } from '../entries/operations';
import { readClock } from '../phone/operations';
import { addPledges, voidPledges } from '../pledges/operations';
import { queuedInParts } from '../queue/operations';
import { withIds } from './rowIds';

/** @returns {Thunk<Promise<?Source>>} null if the user chose no file */
export const pickList =
  () =>
  async (dispatch, getState, { picker }) => {
    const most = LIMITS.listMegabytes;
    const file = await picker.pickFile(most * 2 ** 20);
    ensure(!file || file.bytes, 'list-too-large', { most });
    return file && openFile(file.bytes, file.name);
  };

/** @returns {Thunk<Promise<Source>>} */
export const readCopiedList =
  () =>
  async (dispatch, getState, { clipboard }) => {
    const text = await clipboard.readText();
    ensure(text.trim(), 'nothing-copied');
    return openText(text);
  };

/** @returns {Thunk<Promise<ListGift>>} the one mobile-money gift in the copied text */
export const readCopiedGift = () => async (dispatch) => {
  const today = toDay(dispatch(readClock()).time);
  const { rows } = readRows(await dispatch(readCopiedList()), { today });
  const [row, another] = rows.filter(({ skipped }) => !skipped);
  ensure(!another, 'alerts-several');
  if (row?.fault && row.typed.method) throw new Refusal(row.fault.code, row.fault.params);
  ensure(row?.gift?.method === 'mobile_money', 'alert-no-gift');
  return row.gift;
};

/** Makes the function from a list's gift to an entry's values. */
function entryMaker(state, eventId, choices) {
  const { event } = selectDraft(state, eventId);
  const { entries } = selectBook(state, eventId);
  const collectorNamed = weakMapMemoize((name) => name && memberNamed(event, name));
  // A list's own first spelling of a new recipient stands for its others.
  const recipientNamed = oneSpelling(event.recipientsEver);
  const numbered = (number) =>
    entries.find((each) => [each.receiptNo, provisionalNumber(each.id)].includes(number));

  return ({ collectorName, replaces, receiptNo, provisionalNo, leaf, ...gift }) => {
    const guessed = transactionIdOf(gift.reference) ? 'mobile_money' : choices.method;
    const method = gift.kind === 'cedis' ? (gift.method ?? guessed) : null;
    // Cash has no reference, so one that the list gives goes in the note.
    const stray = method === 'cash' && gift.reference;
    const corrected = provisionalNo && replaces && numbered(replaces);
    return {
      ...gift,
      ...(stray && {
        reference: null,
        note: `${gift.note ?? ''} ${stray}`.trim().slice(0, LIMITS.note),
      }),
      method,
      givenOn: gift.givenOn ?? (choices.givenOn || null),
      givenTo: recipientNamed(gift.givenTo),
      collectorId: collectorNamed(collectorName) ?? choices.collectorId,
      announce: gift.announce ?? 'full',
      paperNo: paperNumberOf({ provisionalNo, leaf }),
      replacesId: corrected?.id,
      importId: choices.importId,
      skipAnnouncing: !choices.announces || null,
      skipSms: !choices.texts || null,
    };
  };
}

/**
 * Saves a list on the phone, all of it or none.
 * @param {string} eventId
 * @param {ListGift[]} gifts
 * @param {{ as: 'gifts' | 'levy' | 'pledge', importId: string, collectorId: string, method: string,
 *   givenOn: ?string, announces: boolean, texts: boolean }} choices the collector, method and day
 *   are for rows that do not say
 * @param {Row[]} list all its rows, as they were read
 * @returns {Thunk<?Promise<void>>} null if that `importId` is already in the book
 */
export const importList = (eventId, gifts, choices, list) => (dispatch, getState) => {
  const { as, importId } = choices;
  const state = getState();
  const part = as === 'gifts' ? 'entries' : 'pledges';
  if (selectBook(state, eventId)[part].some((record) => record.importId === importId)) return null;
  const rows = withIds(state, eventId, part, gifts, list);
  if (as === 'gifts') {
    const entries = rows.map(entryMaker(state, eventId, choices));
    return dispatch(
      queuedInParts('importGifts', entries, (some) => ({ eventId, gifts: pack(some) })),
    );
  }
  const pledges = rows.map(
    ({ id, contributorName, contributorPhone, amountPesewas, from, announce }) => ({
      id,
      contributorName,
      contributorPhone,
      amountPesewas,
      from,
      announce: announce ?? 'full',
    }),
  );
  return dispatch(addPledges({ eventId, kind: as, importId, pledges }));
};

/**
 * Voids all that still stands of one of `selectImports`.
 * @param {string} eventId
 * @param {{ part: 'entries' | 'pledges', ids: string[] }} list
 * @param {string} reason
 * @returns {Thunk}
 */
export const voidImport = (eventId, { part, ids }, reason) =>
  (part === 'entries' ? voidContributions : voidPledges)({ eventId, ids, reason });
