// What the event costs, against what has come in. Expenses that are not yet paid are its budget.

import { budgetOf } from '../../../../functions/domain/accounts';
import { byDate } from '../../../../functions/domain/accounts/moves';
import { formatMoney } from '../../../../functions/domain/money';
import { formatDate } from '../../../../functions/domain/time';
import { occasionName } from '../../../components/accounts/wording';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import Figure from '../../../components/common/Figure';
import Line from '../../../components/common/Line';
import Meter from '../../../components/common/Meter';
import Screen from '../../../components/common/Screen';
import SomeOf from '../../../components/common/SomeOf';
import Stack from '../../../components/common/Stack';
import SumRow from '../../../components/common/SumRow';
import Tag from '../../../components/common/Tag';
import Waiting from '../../../components/common/Waiting';
import { useAccounts } from '../../../hooks/useAccounts';
import { t } from '../../../i18n';
import { dotted } from '../../../utils/dotted';

function Budget({ accounts }) {
  const { agreed, surplus } = accounts;
  const { covered, paid, owed } = budgetOf(accounts);
  const sums = { covered: formatMoney(covered), gap: formatMoney(Math.abs(surplus)) };
  return (
    <Card>
      <Stack gap="xs">
        <Figure label={t('expenses.agreed')} value={formatMoney(agreed)} testID="agreed" />
        {owed ? (
          <>
            <Line label={t('expenses.paidSoFar')} value={formatMoney(paid)} />
            <Line label={t('accounts.owed')} value={formatMoney(owed)} />
          </>
        ) : null}
      </Stack>
      <Stack gap="xs">
        <AppText type="small">
          {t(surplus < 0 ? 'expenses.short' : 'expenses.covered', sums)}
        </AppText>
        <Meter share={covered / agreed} />
      </Stack>
    </Card>
  );
}

function stateOf({ pesewas }, { status, voidReason }) {
  if (status === 'void') return t('handover.status.void', { reason: voidReason });
  const words = (pesewas < 0 && 'owing') || (pesewas > 0 && 'overpaid') || 'paid';
  return t(`expenses.states.${words}`, { amount: formatMoney(Math.abs(pesewas)) });
}

/** @param {ScreenProps<Scope>} props */
export default function ExpensesScreen({ navigation, route }) {
  const { accounts, occasions, whole, problem } = useAccounts(route.params);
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
      {whole && accounts.agreed ? <Budget accounts={accounts} /> : null}
      {rows.length ? (
        <Card dense title={t('expenses.count', { count: rows.length })}>
          <SomeOf rows={rows}>
            {([account, expense]) => (
              <SumRow
                key={expense.id}
                title={expense.what}
                note={dotted(
                  formatDate(expense.date),
                  whole && stateOf(account, expense),
                  occasionName(occasions, account.lines[0]),
                )}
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
