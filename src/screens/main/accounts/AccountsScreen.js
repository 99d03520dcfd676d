// The accounts: the balance, who holds the cash, and where the money came from.

import { useState } from 'react';
import BalanceCard from '../../../components/accounts/BalanceCard';
import CashCard from '../../../components/accounts/CashCard';
import StatementSheet from '../../../components/accounts/StatementSheet';
import Subtotals from '../../../components/accounts/Subtotals';
import Screen from '../../../components/common/Screen';
import Tiles from '../../../components/common/Tiles';
import WhenWhole from '../../../components/common/WhenWhole';
import { useBookStatus } from '../../../hooks/useBook';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';

export default function AccountsScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event } = useEvent(eventId);
  const { whole } = useBookStatus(eventId, ['entries']);
  const [making, setMaking] = useState(false);
  const open = (screen, params) => navigation.navigate(screen, { eventId, ...params });

  return (
    <Screen title={t('accounts.title')} subtitle={event.name}>
      <WhenWhole eventId={eventId} parts={['entries', 'expenses']}>
        <BalanceCard eventId={eventId} />
      </WhenWhole>
      <Tiles
        tiles={[
          { icon: 'cart-outline', label: t('expenses.title'), onPress: () => open('Expenses') },
          { icon: 'file-sign', label: t('statement.title'), onPress: () => setMaking(true) },
          { icon: 'hand-heart-outline', label: t('thanks.title'), onPress: () => open('Thanks') },
        ]}
      />
      <CashCard event={event} onOpen={(collectorId) => open('Collector', { collectorId })} />
      {whole ? (
        <Subtotals event={event} onOpen={(filters) => open('Contributions', { filters })} />
      ) : null}
      {making ? <StatementSheet event={event} onClose={() => setMaking(false)} /> : null}
    </Screen>
  );
}
