// Records an expense.

import { memberName } from '../../../../functions/domain/event';
import { toDay } from '../../../../functions/domain/time';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import AmountField from '../../../components/forms/AmountField';
import DayField from '../../../components/forms/DayField';
import LargeAmountSheet from '../../../components/forms/LargeAmountSheet';
import LeaveGuard from '../../../components/forms/LeaveGuard';
import Submit from '../../../components/forms/Submit';
import TextField from '../../../components/forms/TextField';
import { useClock } from '../../../hooks/useClock';
import { useEvent } from '../../../hooks/useEvent';
import { useFormId } from '../../../hooks/useFormId';
import { useMoneyForm } from '../../../hooks/useMoneyForm';
import { t } from '../../../i18n';
import { recordExpense } from '../../../store/money/operations';

export default function ExpenseFormScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event, uid } = useEvent(eventId);
  const { time } = useClock();
  const id = useFormId();
  const blank = { what: '', amountPesewas: '', date: toDay(time), paidBy: memberName(event, uid) };
  const form = useMoneyForm(
    'expense',
    blank,
    (values) => recordExpense({ id, eventId, ...values }),
    () => navigation.popTo('Expenses', { eventId }),
  );
  const { control } = form;

  return (
    <Screen
      title={t('expenses.add')}
      subtitle={event.name}
      footer={<Submit form={form} label={t('expenses.save')} />}
    >
      <Card>
        <TextField
          control={control}
          name="what"
          label={t('fields.what')}
          placeholder={t('expenses.example')}
          autoFocus
        />
        <AmountField control={control} />
        <DayField control={control} />
        <TextField control={control} name="paidBy" kind="name" label={t('fields.paidBy')} />
      </Card>
      {form.question ? <LargeAmountSheet {...form.question} /> : null}
      <LeaveGuard control={control} />
    </Screen>
  );
}
