// The balance: the total raised and what this phone has yet to add to it, less expenses.

import { formatMoney } from '../../../functions/domain/money';
import { useReckoning } from '../../hooks/useBook';
import { t } from '../../i18n';
import { selectBalance, selectTotals } from '../../store/book/reckonings';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Line from '../common/Line';
import Tag from '../common/Tag';
import OtherGifts from '../events/OtherGifts';

export default function BalanceCard({ eventId }) {
  const totals = useReckoning(selectTotals, eventId);
  const { unsynced, spent, balance } = useReckoning(selectBalance, eventId);
  const conflicts = { count: totals.conflictCount, amount: formatMoney(totals.conflictPesewas) };
  return (
    <Card dense>
      <Figure label={t('accounts.balance')} value={formatMoney(balance)} testID="balance" />
      {balance < 0 ? <Tag tone="bad" label={t('accounts.overspent')} /> : null}
      <Line label={t('dashboard.total')} value={formatMoney(totals.totalPesewas)} testID="raised" />
      {unsynced ? (
        <Line label={t('book.unsynced')} value={formatMoney(unsynced)} testID="unsynced" />
      ) : null}
      <Line label={t('accounts.lessExpenses')} value={formatMoney(spent)} testID="spent" />
      <OtherGifts totals={totals} />
      {conflicts.count ? <Tag tone="waiting" label={t('conflicts.sum', conflicts)} /> : null}
    </Card>
  );
}
