// An event's dashboard: its total, what needs attention, the latest gifts and who collected what.

import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { memberName } from '../../../../functions/domain/event';
import { formatMoney } from '../../../../functions/domain/money';
import AddButton from '../../../components/common/AddButton';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Line from '../../../components/common/Line';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import DashboardActions from '../../../components/events/DashboardActions';
import { eventLine } from '../../../components/events/eventLine';
import RecentEntries from '../../../components/events/RecentEntries';
import TotalCard from '../../../components/events/TotalCard';
import { useDiscreet } from '../../../hooks/useDiscreet';
import { useEvent } from '../../../hooks/useEvent';
import { useEventRefresh } from '../../../hooks/useEventRefresh';
import { t } from '../../../i18n';
import { isToCome, selectUncounted } from '../../../store/ledger/selectors';
import { largestFirst } from '../../../utils/filters';

export default function DashboardScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event, uid, may, takesEntries } = useEvent(eventId);
  const refresh = useEventRefresh(eventId);
  const { veil } = useDiscreet();
  // While another screen covers this one, a save there need not wait for this to be drawn again.
  const covered = !useIsFocused();
  const unsynced = useSelector(
    (state) => selectUncounted(state, eventId),
    (a, b) => covered || a === b,
  );
  const { summary } = event;
  const open = (screen, params) => navigation.navigate(screen, { eventId, ...params });
  const conflicts = {
    count: summary.conflictCount,
    amount: veil(formatMoney(summary.conflictPesewas)),
  };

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
      floating={
        takesEntries && <AddButton label={t('dashboard.record')} onPress={() => open('Record')} />
      }
    >
      <TotalCard summary={summary} unsynced={unsynced.filter(isToCome)} />
      <Notice text={event.status === 'closed' && t('dashboard.closed')} />
      <Notice
        tone="waiting"
        text={may('admit') && conflicts.count > 0 && t('conflicts.sum', conflicts)}
      >
        <Button look="outline" label={t('conflicts.review')} onPress={() => open('Conflicts')} />
      </Notice>
      <DashboardActions may={may} uid={uid} open={open} />
      <RecentEntries
        event={event}
        uid={uid}
        unsynced={unsynced}
        onOpen={({ id }) => open('Receipt', { id })}
      />
      {summary.byCollector.length ? (
        <Card title={t('accounts.byCollector')} testID="by-collector">
          {largestFirst(summary.byCollector).map(({ key, pesewas }) => (
            <Line key={key} label={memberName(event, key)} value={veil(formatMoney(pesewas))} />
          ))}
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
