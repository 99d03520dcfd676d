// Finds contributors in all of the user's events, as they type.

import { useCallback, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { contributorsOf } from '../../functions/domain/contributors';
import { LIMITS } from '../../functions/domain/limits';
import { searchEntries } from '../../functions/domain/search';
import {
  loadAllBooks,
  searchServer,
  selectAbsentEvents,
  selectAllEntries,
} from '../store/search/operations';
import { useAnswer } from './useAnswer';
import { useReckoning } from './useBook';
import { useServices } from './useServices';

// The server is asked once the typing pauses.
const PAUSE_MS = 400;

function matchesOf(books, fetched, query) {
  const eventIds = new Map();
  const entries = [];
  for (const book of books) {
    const extra = fetched.filter(({ eventId }) => eventId === book.eventId);
    // The phone's own row is the newer, and has the queue's changes.
    const known = new Set(extra.length ? book.entries.map(({ id }) => id) : []);
    const lists = [book.entries, extra.filter(({ id }) => !known.has(id))];
    for (const entry of lists.flatMap((rows) => searchEntries(rows, query))) {
      eventIds.set(entry, book.eventId);
      entries.push(entry);
    }
  }
  if (entries.length > LIMITS.matches) return null;
  entries.sort((a, b) => b.givenAt - a.givenAt);
  // Once more, so that every event's exact matches come before any near one.
  return searchEntries(entries, query).map((entry) => ({ ...entry, eventId: eventIds.get(entry) }));
}

/**
 * @param {string} typed
 * @returns {{ people: object[], lacking: number, askedServer?: boolean, problem: ?string }}
 *   `people` are as `contributorsOf` gives them. `lacking` counts the events not searched yet, and
 *   `problem` is why they will not be.
 */
export function useSearch(typed) {
  const dispatch = useDispatch();
  const { reportError } = useServices();
  const query = useDeferredValue(typed.trim());
  const books = useReckoning(selectAllEntries);
  const absent = useReckoning(selectAbsentEvents);
  const [asked, setAsked] = useState('');

  useEffect(() => {
    dispatch(loadAllBooks()).catch(reportError);
  }, [dispatch, reportError]);
  useEffect(() => {
    const timer = setTimeout(() => setAsked(query), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const { answer, problem } = useAnswer(
    useCallback(() => searchServer(asked, absent), [asked, absent]),
  );
  const people = useMemo(() => {
    const matches = query ? matchesOf(books, answer?.entries ?? [], query) : [];
    return matches && contributorsOf(matches);
  }, [books, answer, query]);

  if (!people) return { people: [], lacking: books.length, problem: 'too-many-matches' };
  const lacking = query && answer?.query !== query ? absent.length : 0;
  return {
    people,
    lacking,
    askedServer: Boolean(query) && absent.length > 0,
    problem: lacking && asked === query ? problem : null,
  };
}
