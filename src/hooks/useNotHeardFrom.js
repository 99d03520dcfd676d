// The other members whose phones may hold something that this phone's book lacks.

import { useSelector } from 'react-redux';
import { notHeardFrom } from '../../functions/domain/attention';
import { selectStoredBook } from '../store/book/selectors';
import { selectUid } from '../store/session/slice';
import { useClock } from './useClock';

/**
 * @param {Event} event
 * @returns {{ id: string, name: string, syncedAt: ?number }[]}
 */
export function useNotHeardFrom(event) {
  const uid = useSelector(selectUid);
  const syncedAt = useSelector((state) => selectStoredBook(state, event.id).syncedAt);
  return notHeardFrom(event, syncedAt, useClock().time).filter(({ id }) => id !== uid);
}
