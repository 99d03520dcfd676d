// The last ten contributions as the whole team sees them, this phone's unsynced ones first.

import { canHandle } from '../../../functions/domain/roles';
import { useReckoning } from '../../hooks/useBook';
import { useDiscreet } from '../../hooks/useDiscreet';
import { t } from '../../i18n';
import { selectLatest } from '../../store/book/reckonings';
import EmptyState from '../common/EmptyState';
import Heading from '../common/Heading';
import Stack from '../common/Stack';
import EntryCard from '../contributions/EntryCard';

/**
 * `isEmpty` says that the event is known to have no contributions.
 * @param {{ event: Event, uid: string, isEmpty: boolean,
 *   onOpen: (entry: { id: string }) => void }} props that `id` may be a place in the run of
 *   receipts
 */
export default function RecentEntries({ event, uid, isEmpty, onOpen }) {
  const { veil } = useDiscreet();
  const entries = useReckoning(selectLatest, event.id);
  if (!entries.length) {
    return isEmpty ? (
      <EmptyState
        icon="book-open-outline"
        title={t('dashboard.emptyTitle')}
        text={t(`dashboard.empty.${event.status}`)}
      />
    ) : null;
  }
  return (
    <Stack>
      <Heading>{t('dashboard.recent')}</Heading>
      {entries.map((entry) => (
        <EntryCard
          key={entry.id}
          entry={entry}
          roster={event.roster}
          veil={veil}
          onOpen={canHandle(event, uid, entry) ? onOpen : undefined}
        />
      ))}
    </Stack>
  );
}
