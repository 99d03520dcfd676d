// Records an expense: its agreed price, and what has been paid so far.

import { useWatch } from 'react-hook-form';
import { PAID } from '../../../../functions/domain/accounts/schemas';
import MoneyFormScreen from '../../../components/accounts/MoneyFormScreen';
import PartyField from '../../../components/accounts/PartyField';
import AmountField from '../../../components/forms/AmountField';
import ChoiceField from '../../../components/forms/ChoiceField';
import DayField from '../../../components/forms/DayField';
import { worded } from '../../../components/forms/options';
import TextField from '../../../components/forms/TextField';
import { useMoneyForm } from '../../../hooks/useMoneyForm';
import { useMoneyRecord } from '../../../hooks/useMoneyRecord';
import { t } from '../../../i18n';
import { recordExpense } from '../../../store/money/operations';

/** @param {ScreenProps<Scope>} props */
export default function ExpenseFormScreen({ route }) {
  const books = useMoneyRecord(route.params);
  const { subject, today, own, leave } = books;
  const form = useMoneyForm(
    'expense',
    { what: '', amountPesewas: '', paid: 'all', paidPesewas: '', from: own, date: today },
    (values) => recordExpense({ ...subject, ...values }),
    leave,
  );
  const { control, setFocus } = form;
  const paid = useWatch({ control, name: 'paid' });

  return (
    <MoneyFormScreen title={t('expenses.add')} label={t('expenses.save')} form={form} books={books}>
      <TextField
        control={control}
        name="what"
        label={t('fields.what')}
        placeholder={t('expenses.example')}
        autoFocus
        onNext={() => setFocus('amountPesewas')}
      />
      <AmountField control={control} label={t('expenses.price')} />
      <ChoiceField
        control={control}
        name="paid"
        label={t('expenses.paidSoFar')}
        options={worded('expenses.paidChoices', PAID)}
      />
      {paid === 'part' ? (
        <AmountField
          control={control}
          name="paidPesewas"
          label={t('expenses.amountPaid')}
          autoFocus
        />
      ) : null}
      {paid === 'none' ? null : (
        <PartyField
          control={control}
          name="from"
          label={t('moves.paidFrom')}
          choosing="payer"
          {...books}
        />
      )}
      <DayField control={control} />
    </MoneyFormScreen>
  );
}
