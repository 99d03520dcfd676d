// Changes an expense's agreed price.

import { formatFigures } from '../../../../functions/domain/money';
import MoneyFormScreen from '../../../components/accounts/MoneyFormScreen';
import AppText from '../../../components/common/AppText';
import AmountField from '../../../components/forms/AmountField';
import { useMoneyForm } from '../../../hooks/useMoneyForm';
import { useMoneyRecord } from '../../../hooks/useMoneyRecord';
import { t } from '../../../i18n';
import { repriceExpense } from '../../../store/money/operations';

/** @param {ScreenProps<{ eventId: string, expense: Expense }>} props */
export default function PriceFormScreen({ route }) {
  const { eventId, expense } = route.params;
  const books = useMoneyRecord({ eventId });
  const form = useMoneyForm(
    'price',
    { amountPesewas: formatFigures(expense.amountPesewas) },
    (values) => repriceExpense({ eventId, expenseId: expense.id, ...values }),
    books.leave,
  );
  return (
    <MoneyFormScreen title={expense.what} form={form} books={books}>
      <AmountField
        control={form.control}
        label={t('expenses.price')}
        autoFocus
        onSubmit={form.submit}
      />
      <AppText type="small">{t('expenses.repriceText')}</AppText>
    </MoneyFormScreen>
  );
}
