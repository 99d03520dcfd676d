// What was spent on the event.

import { balanceOf } from '../../../../functions/domain/cash';
import { formatMoney } from '../../../../functions/domain/money';
import { formatDate } from '../../../../functions/domain/time';
import AddButton from '../../../components/common/AddButton';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import Figure from '../../../components/common/Figure';
import Line from '../../../components/common/Line';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import Tag from '../../../components/common/Tag';
import Waiting from '../../../components/common/Waiting';
import VoidButton from '../../../components/forms/VoidButton';
import { useEvent } from '../../../hooks/useEvent';
import { useFeed } from '../../../hooks/useFeed';
import { t } from '../../../i18n';
import { callServer } from '../../../store/server';

export default function ExpensesScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event } = useEvent(eventId);
  const { rows, problem } = useFeed('expenses', { eventId });
  const expenses = [...(rows ?? [])].sort(
    (a, b) => b.date.localeCompare(a.date) || b.createdAt - a.createdAt,
  );

  return (
    <Screen
      title={t('expenses.title')}
      subtitle={event.name}
      floating={
        <AddButton
          label={t('expenses.add')}
          onPress={() => navigation.navigate('ExpenseForm', { eventId })}
        />
      }
    >
      {rows ? null : <Waiting problem={problem} />}
      {rows?.length === 0 ? (
        <EmptyState icon="cart-outline" title={t('expenses.noneTitle')} text={t('expenses.none')} />
      ) : null}
      {expenses.length ? (
        <Card dense>
          <Figure
            label={t('expenses.spent')}
            value={formatMoney(balanceOf(event.summary, expenses).spent)}
          />
        </Card>
      ) : null}
      {expenses.map(({ id: expenseId, what, amountPesewas, date, paidBy, status, voidReason }) => (
        <Card dense key={expenseId} testID="expense">
          <Line label={what} value={formatMoney(amountPesewas)} />
          <Stack row spread>
            <AppText type="small">
              {t('expenses.paid', { date: formatDate(date), name: paidBy })}
            </AppText>
            {status === 'void' ? null : (
              <VoidButton
                words="expenses.void"
                save={(values) => callServer('voidExpense', { eventId, expenseId, ...values })}
              />
            )}
          </Stack>
          {status === 'void' ? (
            <Tag tone="bad" label={t('handover.status.void', { reason: voidReason })} />
          ) : null}
        </Card>
      ))}
    </Screen>
  );
}
