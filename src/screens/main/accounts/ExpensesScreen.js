// What was spent on the event.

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
import { useBookStatus, useReckoning } from '../../../hooks/useBook';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { selectBalance } from '../../../store/book/reckonings';
import { selectBook } from '../../../store/book/selectors';
import { voidExpense } from '../../../store/money/operations';

export default function ExpensesScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event } = useEvent(eventId);
  const { whole, problem } = useBookStatus(eventId, ['expenses']);
  const { spent } = useReckoning(selectBalance, eventId);
  const expenses = [...useReckoning(selectBook, eventId).expenses].sort(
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
      {whole ? null : <Waiting problem={problem} />}
      {whole && !expenses.length ? (
        <EmptyState icon="cart-outline" title={t('expenses.noneTitle')} text={t('expenses.none')} />
      ) : null}
      {whole && expenses.length ? (
        <Card dense>
          <Figure label={t('expenses.spent')} value={formatMoney(spent)} />
        </Card>
      ) : null}
      {expenses.map(
        ({ id: expenseId, what, amountPesewas, date, paidBy, status, voidReason, unsynced }) => (
          <Card dense key={expenseId} testID="expense">
            <Line label={what} value={formatMoney(amountPesewas)} />
            <Stack row spread>
              <AppText type="small">
                {t('expenses.paid', { date: formatDate(date), name: paidBy })}
              </AppText>
              {status === 'void' ? null : (
                <VoidButton
                  words="expenses.void"
                  save={(values) => voidExpense({ eventId, expenseId, ...values })}
                />
              )}
            </Stack>
            {status === 'void' ? (
              <Tag tone="bad" label={t('handover.status.void', { reason: voidReason })} />
            ) : null}
            {unsynced ? <Tag tone="waiting" label={t('book.unsynced')} /> : null}
          </Card>
        ),
      )}
    </Screen>
  );
}
