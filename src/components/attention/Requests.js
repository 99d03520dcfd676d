// An event's open requests, each ready to answer.

import { useOpenBook, useReckoning } from '../../hooks/useBook';
import { selectAttention } from '../../store/book/reckonings';
import AppText from '../common/AppText';
import EntryCard from '../contributions/EntryCard';
import RequestDetails from './RequestDetails';

/**
 * With `named`, each says which event it is from.
 * @param {{ event: Event, named?: boolean }} props
 */
export default function Requests({ event, named }) {
  useOpenBook(event.id);
  const { requests } = useReckoning(selectAttention, event.id);
  return requests.map((request, place) => (
    <EntryCard key={request.entry.id} entry={request.entry} roster={event.roster}>
      {named ? <AppText type="caption">{event.name}</AppText> : null}
      <RequestDetails event={event} place={place} {...request} />
    </EntryCard>
  ));
}
