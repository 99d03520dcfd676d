// What the event costs, against what has come in. Expenses that are not yet paid are its budget.

import { byDate } from '../../../../functions/domain/accounts/moves';
import { formatMoney } from '../../../../functions/domain/money';
import { formatDate } from '../../../../functions/domain/time';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import Figure from '../../../components/common/Figure';
import Line from '../../../components/common/Line';
import Meter from '../../../components/common/Meter';
import Screen from '../../../components/common/Screen';
import SomeOf from '../../../components/common/SomeOf';
import SumRow from '../../../components/common/SumRow';
import Tag from '../../../components/common/Tag';
import Waiting from '../../../components/common/Waiting';
import { useAccounts } from '../../../hooks/useAccounts';
import { t } from '../../../i18n';
import { dotted } from '../../../utils/dotted';

function Budget({ accounts: { raised, changed, recipientsOwn, agreed }, suppliers }) {
  const pooled = raised + changed - recipientsOwn;
  const sumOf = (amountOf) => suppliers.reduce((sum, account) => sum + amountOf(account), 0);
  const toPay = sumOf(({ owed }) => owed.pesewas);
  const gap = { pooled: formatMoney(pooled), gap: formatMoney(Math.abs(pooled - agreed)) };
  return (
    <Card dense>
      <Figure label={t('expenses.agreed')} value={formatMoney(agreed)} testID="agreed" />
      {toPay ? (
        <>
          <Line
            label={t('expenses.paidSoFar')}
            value={formatMoney(agreed + sumOf(({ pesewas }) => pesewas))}
          />
          <Line label={t('expenses.toPay')} value={formatMoney(toPay)} />
        </>
      ) : null}
      <Meter share={agreed ? Math.min(1, pooled / agreed) : 1} />
      <AppText type="small">
        {t(pooled < agreed ? 'expenses.short' : 'expenses.covered', gap)}
      </AppText>
    </Card>
  );
}

function stateOf({ pesewas }, { status, voidReason }) {
  if (status === 'void') return t('handover.status.void', { reason: voidReason });
  const words = (pesewas < 0 && 'owing') || (pesewas > 0 && 'overpaid') || 'paid';
  return t(`expenses.states.${words}`, { amount: formatMoney(Math.abs(pesewas)) });
}

export default function ExpensesScreen({ navigation, route }) {
  const { accounts, whole, problem } = useAccounts(route.params);
  const open = (screen, params) => navigation.navigate(screen, { ...route.params, ...params });
  const suppliers = accounts.creditors.filter(({ party }) => party.kind === 'expense');
  const rows = suppliers
    .map((account) => [account, account.lines.find(({ expense }) => expense)?.expense])
    .filter(([, expense]) => expense)
    .sort(([, a], [, b]) => byDate(b, a));

  return (
    <Screen
      title={t('expenses.title')}
      subtitle={accounts.event.name}
      footer={<Button icon="plus" label={t('expenses.add')} onPress={() => open('ExpenseForm')} />}
    >
      {whole ? null : <Waiting problem={problem} />}
      {whole && !rows.length ? (
        <EmptyState icon="cart-outline" title={t('expenses.noneTitle')} text={t('expenses.none')} />
      ) : null}
      {whole && rows.length ? <Budget accounts={accounts} suppliers={suppliers} /> : null}
      {rows.length ? (
        <Card dense title={t('expenses.count', { count: rows.length })}>
          <SomeOf rows={rows}>
            {([account, expense]) => (
              <SumRow
                key={expense.id}
                title={expense.what}
                note={dotted(formatDate(expense.date), whole && stateOf(account, expense))}
                value={formatMoney(expense.amountPesewas)}
                struck={expense.status === 'void'}
                testID="expense"
                onPress={() => open('Movements', { party: account.party })}
              >
                {expense.unsynced ? <Tag tone="waiting" label={t('book.unsynced')} /> : null}
              </SumRow>
            )}
          </SomeOf>
        </Card>
      ) : null}
    </Screen>
  );
}
