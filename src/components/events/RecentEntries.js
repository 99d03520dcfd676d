// The last ten contributions as the whole team sees them, under this phone's unsynced ones.

import { canHandle } from '../../../functions/domain/roles';
import { RECENT } from '../../../functions/domain/totals';
import { useDiscreet } from '../../hooks/useDiscreet';
import { t } from '../../i18n';
import EmptyState from '../common/EmptyState';
import Heading from '../common/Heading';
import Stack from '../common/Stack';
import EntryCard from '../contributions/EntryCard';

export default function RecentEntries({ event, uid, unsynced, onOpen }) {
  const { veil } = useDiscreet();
  const recorded = event.summary.recent.map(({ gift, ...row }) => ({
    ...row,
    ...gift,
    id: row.receiptNo,
    status: 'recorded',
  }));
  const entries = [...unsynced.slice(-RECENT).reverse(), ...recorded];
  if (!entries.length) {
    return (
      <EmptyState
        icon="book-open-outline"
        title={t('dashboard.emptyTitle')}
        text={t(`dashboard.empty.${event.status}`)}
      />
    );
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
