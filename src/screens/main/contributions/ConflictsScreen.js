// Entries that were refused a place in the books. Their recorder sees them even after removal.

import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { CONFLICT_REASONS } from '../../../../functions/domain/entry';
import { formatMoney } from '../../../../functions/domain/money';
import { sumPesewas } from '../../../../functions/domain/totals';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import CardList from '../../../components/common/CardList';
import EmptyState from '../../../components/common/EmptyState';
import Figure from '../../../components/common/Figure';
import Notice from '../../../components/common/Notice';
import PartialTag from '../../../components/common/PartialTag';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import Waiting from '../../../components/common/Waiting';
import AdmitButton from '../../../components/contributions/AdmitButton';
import EntryCard from '../../../components/contributions/EntryCard';
import FormerFilers from '../../../components/contributions/FormerFilers';
import RepeatedGifts, { Twin } from '../../../components/contributions/RepeatedGifts';
import VoidButton from '../../../components/forms/VoidButton';
import { GAP } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useBookStatus, useReckoning } from '../../../hooks/useBook';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { selectAttention } from '../../../store/book/reckonings';
import { voidContribution } from '../../../store/entries/operations';
import { reopenEvent } from '../../../store/events/operations';
import { selectEventName } from '../../../store/events/selectors';

/** @param {ScreenProps<{ eventId: string }>} props */
export default function ConflictsScreen({ route }) {
  const { eventId } = route.params;
  const { event, may } = useEvent(eventId);
  const eventName = useSelector((state) => selectEventName(state, eventId));
  const { whole, problem } = useBookStatus(eventId, ['entries']);
  const { conflicts } = useReckoning(selectAttention, eventId);
  const reopening = useAction();
  const mustReopen = may('admit') && event.status === 'closed';

  const top = (
    <Card style={styles.top}>
      <Figure
        label={t('conflicts.count', { count: conflicts.length })}
        value={formatMoney(sumPesewas(conflicts))}
        testID="conflict-sum"
      />
      <PartialTag whole={whole} problem={problem} />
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
          onPress={() => reopening.run(reopenEvent({ eventId }))}
        />
      ) : null}
      {may('void') ? <RepeatedGifts eventId={eventId} conflicts={conflicts} /> : null}
      {may('manageTeam') ? (
        <FormerFilers event={event} filerIds={conflicts.map(({ recordedById }) => recordedById)} />
      ) : null}
    </Card>
  );

  const renderRow = (entry, place) => (
    <EntryCard key={entry.id} entry={entry} roster={event?.roster}>
      <Stack>
        <AppText type="small">{CONFLICT_REASONS[entry.conflictReason]}</AppText>
        <Twin eventId={eventId} entry={entry} />
        <Stack row wrap>
          {may('void') ? (
            <VoidButton
              words="corrections.void"
              save={({ reason }) => voidContribution({ eventId, contributionId: entry.id, reason })}
            />
          ) : null}
          {may('admit') && !mustReopen ? (
            <Stack grow>
              <AdmitButton eventId={eventId} entry={entry} place={place} />
            </Stack>
          ) : null}
        </Stack>
      </Stack>
    </EntryCard>
  );

  return (
    <Screen fixed title={t('conflicts.title')} subtitle={eventName}>
      <CardList
        rows={conflicts}
        renderRow={renderRow}
        top={conflicts.length ? top : null}
        empty={
          whole ? (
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
