// The announcer's list, and the ways to mark its gifts. Keeps the screen awake.

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { sameNameAs } from '../../functions/domain/recipients';
import { searchEntries } from '../../functions/domain/search';
import { selectAnnouncerLists } from '../store/book/reckonings';
import { markAnnounced, readNext } from '../store/entries/operations';
import { useAction } from './useAction';
import { useBookStatus, useReckoning } from './useBook';
import { useHeldList } from './useHeldList';
import { useServices } from './useServices';

/**
 * @typedef {Announcement & { id: string,
 *   key: { contributionId?: string, receiptSeq?: number, pledgeId?: string } }} AnnouncerRow `key`
 *   names the gift, by one of the three
 */

const MARK_LENGTH = 8;

/**
 * `rows` move only after one of this user's own steps, or `catchUp`, and a withdrawn gift's row has
 * only its id. `last` holds the marks that `undo` would take off.
 * @param {string} eventId
 * @param {{ list: 'unread' | 'announced', query: string, givenTo: ?string }} view
 * @returns {BookStatus & { rows: (AnnouncerRow | { id: string })[], isBehind: boolean,
 *   unreadCount: number, error: ?ShownError, last: ?{ rows: AnnouncerRow[], mark: string },
 *   catchUp: () => void, mark: (rows: AnnouncerRow[]) => void, undo: () => Promise<void>,
 *   putBack: (row: AnnouncerRow) => Promise<void>,
 *   readNext: (row: AnnouncerRow) => Promise<void> }}
 */
export function useAnnouncements(eventId, { list, query, givenTo }) {
  const { keepAwake, newId } = useServices();
  const { run, error } = useAction();
  const lists = useReckoning(selectAnnouncerLists, eventId);
  const status = useBookStatus(eventId, ['entries', 'announcements']);
  const [steps, setSteps] = useState(0);
  const [last, setLast] = useState(null);

  useFocusEffect(
    useCallback(() => {
      keepAwake.hold();
      return () => keepAwake.release();
    }, [keepAwake]),
  );

  const theirs = useMemo(
    () => lists[list].filter((row) => givenTo === null || sameNameAs(givenTo)(row.givenTo)),
    [lists, list, givenTo],
  );
  const live = useMemo(() => searchEntries(theirs, query), [theirs, query]);
  const findGone = useCallback(
    (id) => lists[list === 'unread' ? 'announced' : 'unread'].find((row) => row.id === id),
    [lists, list],
  );
  const held = useHeldList(live, findGone, [steps, list, query, givenTo, status.whole].join('\n'));

  const catchUp = () => setSteps((count) => count + 1);
  const step = (thunk, undoable = null) =>
    run(thunk, true, () => {
      setLast(undoable);
      catchUp();
    });
  const marking = (rows, announced, marksFor) =>
    markAnnounced(rows.map((row) => ({ eventId, ...row.key, announced, marks: marksFor(row) })));

  function mark(rows) {
    const made = { rows, mark: newId().slice(0, MARK_LENGTH) };
    step(
      marking(rows, true, () => [made.mark]),
      made,
    );
  }

  return {
    ...held,
    ...status,
    unreadCount: lists.unread.length,
    error,
    last,
    catchUp,
    mark,
    undo: () => step(marking(last.rows, false, () => [last.mark])),
    putBack: (row) => step(marking([row], false, ({ marks }) => marks)),
    readNext: ({ key }) => step(readNext({ eventId, ...key }), last),
  };
}
