// Records money that leaves the pockets or comes into them: a payment, a loan, a share or a refund.

import { useWatch } from 'react-hook-form';
import { partyName } from '../../../../functions/domain/accounts/parties';
import { describeSum } from '../../../../functions/domain/accounts/sums';
import { formatFigures } from '../../../../functions/domain/money';
import MoneyFormScreen from '../../../components/accounts/MoneyFormScreen';
import NotesField from '../../../components/accounts/NotesField';
import PartyField from '../../../components/accounts/PartyField';
import Line from '../../../components/common/Line';
import AmountField from '../../../components/forms/AmountField';
import DayField from '../../../components/forms/DayField';
import { useMoneyForm } from '../../../hooks/useMoneyForm';
import { useMoneyRecord } from '../../../hooks/useMoneyRecord';
import { t } from '../../../i18n';
import { recordMove } from '../../../store/money/operations';

const NEW_LENDER = { kind: 'lender', name: '', isTyped: true };

/**
 * Its route names whom money goes `to`, or whom it comes `from`, with the sum that is `due`. With
 * neither it is a loan.
 * @param {ScreenProps<Scope & { to?: Party, from?: Party, due?: Sum | { pesewas: number } }>} props
 */
export default function PaymentFormScreen({ route }) {
  const { from, to, due } = route.params;
  const other = to ?? from;
  const isExpense = other?.kind === 'expense';
  const books = useMoneyRecord(route.params, isExpense);
  const { subject, today, own, accounts, leave } = books;
  const form = useMoneyForm(
    'move',
    {
      from: to ? own : (from ?? NEW_LENDER),
      to: to ?? own,
      amountPesewas: due?.pesewas ? formatFigures(due.pesewas) : '',
      foreign: {},
      arrivedPesewas: '',
      date: today,
    },
    (values) => recordMove({ ...subject, ...values }),
    leave,
  );
  const { control } = form;
  const [payer, arrived] = useWatch({ control, name: ['from', 'arrivedPesewas'] });
  const party = (name, words, choosing) => (
    <PartyField control={control} name={name} label={t(words)} choosing={choosing} {...books} />
  );
  const name = other && partyName(accounts.event, other);
  const title = `moves.${to ? 'pay' : 'receive'}${isExpense ? 'For' : ''}`;

  return (
    <MoneyFormScreen title={other ? t(title, { name }) : t('moves.loan')} form={form} books={books}>
      {due ? <Line label={t('moves.due')} value={describeSum(due)} /> : null}
      {other ? null : party('from', 'moves.lender', 'lender')}
      <AmountField control={control} />
      <NotesField control={control} currencies={Object.keys(due?.foreign ?? {})} />
      {to ? party('from', 'moves.paidFrom', 'payer') : party('to', 'moves.paidTo')}
      {['bank', 'mobile_money'].includes(payer.kind) || arrived ? (
        <AmountField control={control} name="arrivedPesewas" label={t('moves.arrived')} />
      ) : null}
      <DayField control={control} />
    </MoneyFormScreen>
  );
}
