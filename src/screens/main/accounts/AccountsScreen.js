// The accounts: the balance, who holds the cash, and where the money came from.

import { useState } from 'react';
import { METHOD_NAMES } from '../../../../functions/domain/entry';
import { memberName } from '../../../../functions/domain/event';
import { formatDate } from '../../../../functions/domain/time';
import BalanceCard from '../../../components/accounts/BalanceCard';
import Bars from '../../../components/accounts/Bars';
import CashCard from '../../../components/accounts/CashCard';
import StatementSheet from '../../../components/accounts/StatementSheet';
import Screen from '../../../components/common/Screen';
import Tiles from '../../../components/common/Tiles';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { largestFirst } from '../../../utils/filters';

export default function AccountsScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event } = useEvent(eventId);
  const [making, setMaking] = useState(false);
  const { summary } = event;
  const open = (screen, params) => navigation.navigate(screen, { eventId, ...params });
  const list = (filters) => open('Contributions', { filters: { status: 'recorded', ...filters } });

  return (
    <Screen title={t('accounts.title')} subtitle={event.name}>
      <BalanceCard event={event} />
      <Tiles
        tiles={[
          { icon: 'cart-outline', label: t('expenses.title'), onPress: () => open('Expenses') },
          { icon: 'file-sign', label: t('statement.title'), onPress: () => setMaking(true) },
          { icon: 'hand-heart-outline', label: t('thanks.title'), onPress: () => open('Thanks') },
        ]}
      />
      <CashCard event={event} onOpen={(collectorId) => open('Collector', { collectorId })} />
      <Bars
        title={t('accounts.byCollector')}
        rows={largestFirst(summary.byCollector)}
        nameOf={(id) => memberName(event, id)}
        onOpen={(collector) => list({ collector })}
      />
      <Bars
        title={t('accounts.byGivenTo')}
        rows={largestFirst(summary.byGivenTo)}
        nameOf={(name) => name || t('common.notStated')}
        onOpen={(givenTo) => list({ givenTo })}
      />
      <Bars
        title={t('accounts.byMethod')}
        rows={largestFirst(summary.byMethod.filter(({ key }) => key))}
        nameOf={(method) => METHOD_NAMES[method]}
        onOpen={(method) => list({ method })}
      />
      <Bars
        title={t('accounts.byDay')}
        rows={summary.byDay}
        nameOf={formatDate}
        onOpen={(day) => list({ firstDay: day, lastDay: day })}
      />
      {making ? <StatementSheet event={event} onClose={() => setMaking(false)} /> : null}
    </Screen>
  );
}
