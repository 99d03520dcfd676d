// The three answers: what is in hand, what is still owed, and what is left.

import { useState } from 'react';
import { surplusSteps } from '../../../functions/domain/accounts';
import { describeForeign, totalOf } from '../../../functions/domain/accounts/sums';
import { formatMoney } from '../../../functions/domain/money';
import { useReckoning } from '../../hooks/useBook';
import { t } from '../../i18n';
import {
  selectConflictTotals,
  selectToCome,
  selectUnsyncedPesewas,
} from '../../store/money/selectors';
import { dotted } from '../../utils/dotted';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Icon from '../common/Icon';
import Line from '../common/Line';
import Sheet from '../common/Sheet';
import Stack from '../common/Stack';
import SumRow from '../common/SumRow';
import Tag from '../common/Tag';
import Tap from '../common/Tap';

function andForeign(foreign) {
  const notes = describeForeign(foreign).join(', ');
  return notes && t('accounts.andNotes', { notes });
}

const ifAny = (words, pesewas) => pesewas !== 0 && t(words, { amount: formatMoney(pesewas) });

/** @param {{ scope: Scope, accounts: Accounts, open: Open }} props */
export default function FiguresCard({ scope: { eventId, all }, accounts, open }) {
  const { inHand, belowZero, owed, overpaid, surplus, foreignHeld, creditors } = accounts;
  const [explaining, setExplaining] = useState(false);
  const conflicts = useReckoning(selectConflictTotals, eventId, all);
  const unsynced = useReckoning(selectUnsyncedPesewas, eventId, all);
  const toCome = useReckoning(selectToCome, eventId, all);
  const result = [t(surplus < 0 ? 'accounts.deficit' : 'accounts.surplus'), Math.abs(surplus)];
  const apart = { held: formatMoney(inHand + belowZero), amount: formatMoney(belowZero) };
  const tags = [
    ifAny('accounts.unsynced', unsynced),
    conflicts.conflictCount > 0 &&
      t('conflicts.sum', {
        count: conflicts.conflictCount,
        amount: formatMoney(conflicts.conflictPesewas),
      }),
  ];

  return (
    <Card dense>
      <Tap onPress={() => setExplaining(true)}>
        <Stack row spread>
          <Figure label={result[0]} value={formatMoney(result[1])} testID="surplus" />
          <Icon name="chevron-right" size={18} />
        </Stack>
      </Tap>
      <Stack gap={null}>
        <SumRow
          title={t('accounts.inHand')}
          note={dotted(andForeign(foreignHeld), belowZero && t('accounts.afterBelowZero', apart))}
          value={formatMoney(inHand)}
          testID="in-hand"
          onPress={() => open('Movements')}
        />
        <SumRow
          title={t('accounts.owed')}
          note={dotted(
            andForeign(totalOf(creditors.map((each) => each.owed)).foreign),
            ifAny('accounts.overpaid', overpaid),
          )}
          value={formatMoney(owed)}
          testID="owed"
          onPress={() => open('Settle')}
        />
        {toCome.map(({ event, owing }) => (
          <SumRow
            key={event.id}
            title={t('pledges.toCome')}
            note={dotted(all && event.name, t('pledges.outside'))}
            value={formatMoney(owing)}
            testID="to-come"
            onPress={() => open('Pledges', { eventId: event.id })}
          />
        ))}
      </Stack>
      {tags.filter(Boolean).map((label) => (
        <Tag key={label} tone="waiting" label={label} />
      ))}
      {explaining ? (
        <Sheet title={result[0]} closeLabel={t('common.done')} onClose={() => setExplaining(false)}>
          {surplusSteps(accounts).map(([label, pesewas]) => (
            <Line key={label} label={label} value={formatMoney(pesewas)} />
          ))}
          <Figure label={result[0]} value={formatMoney(result[1])} />
          {unsynced ? <Tag tone="waiting" label={ifAny('accounts.unsynced', unsynced)} /> : null}
        </Sheet>
      ) : null}
    </Card>
  );
}
