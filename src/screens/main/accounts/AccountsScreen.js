// The accounts: what is in hand, owed and left, who holds it, and where it came from.

import { useState } from 'react';
import { useSelector } from 'react-redux';
import FiguresCard from '../../../components/accounts/FiguresCard';
import HoldersCard from '../../../components/accounts/HoldersCard';
import MoveMenu from '../../../components/accounts/MoveMenu';
import StatementSheet from '../../../components/accounts/StatementSheet';
import Subtotals from '../../../components/accounts/Subtotals';
import Card from '../../../components/common/Card';
import Chips from '../../../components/common/Chips';
import Screen from '../../../components/common/Screen';
import Tiles from '../../../components/common/Tiles';
import Waiting from '../../../components/common/Waiting';
import { useAccounts } from '../../../hooks/useAccounts';
import { t } from '../../../i18n';
import { selectOccasions } from '../../../store/money/selectors';

/** @param {ScreenProps<{ eventId: string }>} props */
export default function AccountsScreen({ navigation, route }) {
  const { eventId } = route.params;
  const hasOthers = useSelector((state) => selectOccasions(state, eventId).length > 1);
  // One occasion's cash often pays for another's costs, so only together do they say who holds
  // what.
  const [wantsAll, setWantsAll] = useState(true);
  const scope = { eventId, all: hasOthers && wantsAll };
  const { accounts, whole, problem } = useAccounts(scope);
  const [sheet, setSheet] = useState(null);
  const open = (screen, params) => navigation.navigate(screen, { ...scope, ...params });
  const shared = { scope, accounts, open, onClose: () => setSheet(null) };
  const tile = (words, icon, onPress) => ({ label: t(`${words}.title`), icon, onPress });

  return (
    <Screen title={t('accounts.title')} subtitle={accounts.event.name}>
      {hasOthers ? (
        <Card dense>
          <Chips
            fill
            label={t('occasions.title')}
            options={[
              { value: true, label: t('occasions.all') },
              { value: false, label: t('occasions.this') },
            ]}
            value={wantsAll}
            onChange={setWantsAll}
          />
        </Card>
      ) : null}
      {whole ? <FiguresCard {...shared} /> : <Waiting problem={problem} />}
      <Tiles
        tiles={[
          tile('expenses', 'cart-outline', () => open('Expenses')),
          tile('moves', 'swap-horizontal', () => setSheet('moves')),
          tile('settle', 'handshake-outline', () => open('Settle')),
          tile('pledges', 'calendar-clock', () => open('Pledges')),
          tile('statement', 'file-sign', () => setSheet('statement')),
          tile('thanks', 'hand-heart-outline', () => open('Thanks')),
        ]}
      />
      {whole ? <HoldersCard {...shared} /> : null}
      {whole ? <Subtotals scope={scope} open={open} /> : null}
      {sheet === 'moves' ? <MoveMenu {...shared} whole={whole} /> : null}
      {sheet === 'statement' ? <StatementSheet {...shared} /> : null}
    </Screen>
  );
}
