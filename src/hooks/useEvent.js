// An event, and what the signed-in user may do in it.

import { useSelector } from 'react-redux';
import { can } from '../../functions/domain/roles';
import { selectEvent } from '../store/events/selectors';
import { selectUid } from '../store/session/slice';

/**
 * @param {string} [eventId]
 * @returns {{ event: Event | undefined, uid: string, may: (permission: string) => boolean,
 *   takesEntries: boolean }} there is no `event` for someone who is not on its team
 */
export function useEvent(eventId) {
  const uid = useSelector(selectUid);
  const event = useSelector((state) => selectEvent(state, eventId));
  const may = (action) => can(event, uid, action);
  return { event, uid, may, takesEntries: may('record') && event.status === 'active' };
}
