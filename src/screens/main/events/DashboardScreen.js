// An event's dashboard: its total, what needs attention, the latest gifts and who collected what.

import { memberName } from '../../../../functions/domain/event';
import { formatMoney } from '../../../../functions/domain/money';
import { largestFirst } from '../../../../functions/domain/subtotals';
import AttentionCard from '../../../components/attention/AttentionCard';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ClockNotice from '../../../components/common/ClockNotice';
import Line from '../../../components/common/Line';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import DashboardActions from '../../../components/events/DashboardActions';
import { eventLine } from '../../../components/events/eventLine';
import RecentEntries from '../../../components/events/RecentEntries';
import TotalCard from '../../../components/events/TotalCard';
import { useAction } from '../../../hooks/useAction';
import { useReckoning } from '../../../hooks/useBook';
import { useDiscreet } from '../../../hooks/useDiscreet';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { selectTotals } from '../../../store/book/reckonings';
import { refreshBook } from '../../../store/sync/operations';

/** @param {ScreenProps<{ eventId: string }>} props */
export default function DashboardScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event, uid, may, takesEntries } = useEvent(eventId);
  const totals = useReckoning(selectTotals, eventId);
  const { veil } = useDiscreet();
  // If it fails, the banner says why.
  const { run, busy } = useAction();
  const refresh = { refreshing: Boolean(busy), onRefresh: () => run(refreshBook(eventId)) };
  const open = (screen, params) => navigation.navigate(screen, { eventId, ...params });

  return (
    <Screen
      title={event.name}
      subtitle={eventLine(event)}
      refresh={refresh}
      actions={[
        {
          icon: 'refresh',
          label: t('dashboard.refresh'),
          busy: refresh.refreshing,
          onPress: refresh.onRefresh,
        },
      ]}
      footer={
        takesEntries && (
          <Button icon="plus" label={t('dashboard.record')} onPress={() => open('Record')} />
        )
      }
    >
      <TotalCard eventId={eventId} totals={totals} />
      <Notice text={event.status === 'closed' && t('dashboard.closed')} />
      <ClockNotice />
      <AttentionCard eventId={eventId} open={open} />
      <DashboardActions may={may} uid={uid} takesEntries={takesEntries} open={open} />
      <RecentEntries
        event={event}
        uid={uid}
        isEmpty={totals?.contributionCount === 0}
        onOpen={({ id }) => open('Receipt', { id })}
      />
      {totals?.byCollector.length ? (
        <Card title={t('accounts.byCollector')} testID="by-collector">
          {largestFirst(totals.byCollector).map(({ key, pesewas }) => (
            <Line key={key} label={memberName(event, key)} value={veil(formatMoney(pesewas))} />
          ))}
          {totals.privateCount ? (
            <AppText type="small">{t('dashboard.withoutPrivate')}</AppText>
          ) : null}
        </Card>
      ) : null}
      {event.honoree || event.venue ? (
        <Card dense>
          {event.honoree ? (
            <Line prose label={t('dashboard.honoree')} value={event.honoree} />
          ) : null}
          {event.venue ? <Line prose label={t('dashboard.venue')} value={event.venue} /> : null}
        </Card>
      ) : null}
    </Screen>
  );
}
