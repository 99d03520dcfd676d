// Records money going from one pocket to another: a handover, banking or a cash-out.

import { useWatch } from 'react-hook-form';
import { accountOf } from '../../../../functions/domain/accounts';
import { partyKey } from '../../../../functions/domain/accounts/parties';
import { sumCounted } from '../../../../functions/domain/cash';
import { formatMoney } from '../../../../functions/domain/money';
import CashField from '../../../components/accounts/CashField';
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

const NO_SUMS = { amountPesewas: '', counted: null, chequesPesewas: '', foreign: {} };

/** @param {ScreenProps<Scope & { from?: Party }>} props */
export default function MoveFormScreen({ route }) {
  const books = useMoneyRecord(route.params);
  const { subject, today, own, accounts, leave } = books;
  const first = route.params.from ?? null;
  const receiver = first && partyKey(first) === partyKey(own) ? null : own;
  const form = useMoneyForm(
    'move',
    { ...NO_SUMS, from: first, to: receiver, arrivedPesewas: '', date: today },
    (values) => recordMove({ ...subject, ...values }),
    leave,
  );
  const { control } = form;
  const { from, to, counted, chequesPesewas, arrivedPesewas } = useWatch({ control });
  const held = from && accountOf(accounts, from);
  const isByHand = from?.kind === 'hands';
  const mayCost = [from, to].some((party) => party && party.kind !== 'hands');

  return (
    <MoneyFormScreen
      title={t(first?.kind === 'hands' ? 'handover.record' : 'moves.move')}
      form={form}
      books={books}
      above={
        counted && <Line label={t('handover.counted')} value={formatMoney(sumCounted(counted))} />
      }
    >
      <PartyField control={control} name="from" label={t('moves.from')} {...books} />
      <PartyField control={control} name="to" label={t('moves.to')} {...books} />
      {isByHand || counted ? (
        <CashField form={form} label={t('moves.cash')} />
      ) : (
        <AmountField control={control} />
      )}
      {held?.cheques > 0 || chequesPesewas ? (
        <AmountField control={control} name="chequesPesewas" label={t('moves.cheques')} />
      ) : null}
      <NotesField control={control} currencies={Object.keys(held?.foreign ?? {})} />
      {mayCost || arrivedPesewas ? (
        <AmountField control={control} name="arrivedPesewas" label={t('moves.arrived')} />
      ) : null}
      <DayField control={control} />
    </MoneyFormScreen>
  );
}
