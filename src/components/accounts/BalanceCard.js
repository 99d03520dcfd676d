// The balance: the total raised, less expenses.

import { balanceOf } from '../../../functions/domain/cash';
import { formatMoney } from '../../../functions/domain/money';
import { useFeed } from '../../hooks/useFeed';
import { t } from '../../i18n';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Line from '../common/Line';
import Tag from '../common/Tag';
import Waiting from '../common/Waiting';
import OtherGifts from '../events/OtherGifts';

export default function BalanceCard({ event: { id: eventId, summary } }) {
  const { rows, problem } = useFeed('expenses', { eventId });
  // Without the expenses the total would pass for the balance.
  if (!rows) return <Waiting problem={problem} />;
  const { raised, spent, balance } = balanceOf(summary, rows);
  const conflicts = { count: summary.conflictCount, amount: formatMoney(summary.conflictPesewas) };
  return (
    <Card dense>
      <Figure label={t('accounts.balance')} value={formatMoney(balance)} testID="balance" />
      {balance < 0 ? <Tag tone="bad" label={t('accounts.overspent')} /> : null}
      <Line label={t('dashboard.total')} value={formatMoney(raised)} testID="raised" />
      <Line label={t('accounts.lessExpenses')} value={formatMoney(spent)} testID="spent" />
      <OtherGifts summary={summary} />
      {conflicts.count ? <Tag tone="waiting" label={t('conflicts.sum', conflicts)} /> : null}
    </Card>
  );
}
