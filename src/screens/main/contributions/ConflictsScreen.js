// Entries that were refused a place in the books. Their recorder sees them even after removal.

import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { formatMoney } from '../../../../functions/domain/money';
import { sumPesewas } from '../../../../functions/domain/totals';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import CardList from '../../../components/common/CardList';
import EmptyState from '../../../components/common/EmptyState';
import Figure from '../../../components/common/Figure';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import Waiting from '../../../components/common/Waiting';
import AdmitButton from '../../../components/contributions/AdmitButton';
import EntryCard from '../../../components/contributions/EntryCard';
import VoidButton from '../../../components/forms/VoidButton';
import { GAP } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useEvent } from '../../../hooks/useEvent';
import { useFeed } from '../../../hooks/useFeed';
import { t } from '../../../i18n';
import { withQueued } from '../../../store/outbox/effects';
import { queueAction } from '../../../store/outbox/queue';
import { selectWaiting } from '../../../store/outbox/slice';
import { selectEventName } from '../../../store/receipts';
import { callServer } from '../../../store/server';

export default function ConflictsScreen({ route }) {
  const { eventId } = route.params;
  const { event, may } = useEvent(eventId);
  const eventName = useSelector((state) => selectEventName(state, eventId));
  const queue = useSelector(selectWaiting);
  const { rows, problem } = useFeed('conflicts', { eventId });
  const reopening = useAction();
  const conflicts = (rows ?? [])
    .filter((entry) => withQueued(entry, queue).status === 'conflict')
    .sort((a, b) => a.revision - b.revision);
  const mustReopen = may('admit') && event.status === 'closed';

  const top = (
    <Card style={styles.top}>
      <Figure
        label={t('conflicts.count', { count: conflicts.length })}
        value={formatMoney(sumPesewas(conflicts))}
        testID="conflict-sum"
      />
      <AppText type="small">
        {t(
          mustReopen
            ? 'conflicts.reopen'
            : may('admit')
              ? 'conflicts.forOrganiser'
              : 'conflicts.forRecorder',
        )}
      </AppText>
      <Notice error={reopening.error} />
      {mustReopen ? (
        <Button
          label={t('settings.reopenEvent.confirm')}
          busy={reopening.busy}
          onPress={() => reopening.run(callServer('reopenEvent', { eventId }))}
        />
      ) : null}
    </Card>
  );

  const renderRow = (entry) => (
    <EntryCard key={entry.id} entry={entry} roster={event?.roster}>
      <Stack>
        <AppText type="small">{t(`conflicts.reasons.${entry.conflictReason}`)}</AppText>
        {may('admit') && !mustReopen ? <AdmitButton entry={entry} /> : null}
        {may('void') ? (
          <VoidButton
            words="corrections.void"
            save={({ reason }) =>
              queueAction('voidContribution', { eventId, contributionId: entry.id, reason })
            }
          />
        ) : null}
      </Stack>
    </EntryCard>
  );

  return (
    <Screen fixed title={t('conflicts.title')} subtitle={eventName}>
      <CardList
        rows={conflicts}
        renderRow={renderRow}
        ListHeaderComponent={conflicts.length ? top : null}
        empty={
          rows ? (
            <EmptyState
              icon="check-circle-outline"
              title={t('conflicts.noneTitle')}
              text={t('conflicts.none')}
            />
          ) : (
            <Waiting problem={problem} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { marginBottom: GAP.md },
});
