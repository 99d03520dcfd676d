// Records foreign notes being changed into cedis.

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { notesByOwner, takenFrom } from '../../../../functions/domain/accounts/notes';
import { formatMoney } from '../../../../functions/domain/money';
import MoneyFormScreen from '../../../components/accounts/MoneyFormScreen';
import NotesField from '../../../components/accounts/NotesField';
import PartyField from '../../../components/accounts/PartyField';
import Chips from '../../../components/common/Chips';
import AmountField from '../../../components/forms/AmountField';
import DayField from '../../../components/forms/DayField';
import FieldFrame from '../../../components/forms/FieldFrame';
import { useMoneyForm } from '../../../hooks/useMoneyForm';
import { useMoneyRecord } from '../../../hooks/useMoneyRecord';
import { t } from '../../../i18n';
import { recordMove } from '../../../store/money/operations';

const EVERYONE = 'everyone';

/** @param {ScreenProps<Scope & { from: Party }>} props `from` is a pocket that holds notes */
export default function ChangeFormScreen({ route }) {
  const books = useMoneyRecord(route.params);
  const { subject, today, accounts, leave } = books;
  const { from } = route.params;
  const [whose, setWhose] = useState(EVERYONE);

  function save(values) {
    const [[currency, amount] = []] = Object.entries(values.foreign ?? {});
    const all = notesByOwner(accounts, currency);
    const chosen = all.filter(({ name }) => `${currency} ${name}` === whose);
    const owners = all.length ? takenFrom(all, amount, chosen) : null;
    return recordMove({ ...subject, ...values, owners });
  }
  const blank = { from, foreign: {}, arrivedPesewas: '', to: from, date: today };
  const form = useMoneyForm('change', blank, save, leave);
  const { control } = form;
  const foreign = useWatch({ control, name: 'foreign' });
  const currency = Object.keys(foreign).find((each) => foreign[each]);
  const owners = notesByOwner(accounts, currency).map(({ name, amount }) => ({
    value: `${currency} ${name}`,
    label: `${name ?? t('common.notStated')}: ${formatMoney(amount, currency)}`,
  }));

  return (
    <MoneyFormScreen title={t('moves.change')} form={form} books={books}>
      <PartyField control={control} name="from" label={t('moves.from')} {...books} />
      <NotesField control={control} currencies={Object.keys(accounts.foreignHeld)} />
      {owners.length > 1 ? (
        <FieldFrame label={t('moves.whose')}>
          <Chips
            label={t('moves.whose')}
            options={[{ value: EVERYONE, label: t('moves.everyones') }, ...owners]}
            value={owners.some(({ value }) => value === whose) ? whose : EVERYONE}
            onChange={setWhose}
          />
        </FieldFrame>
      ) : null}
      <AmountField control={control} name="arrivedPesewas" label={t('moves.cedisGot')} />
      <PartyField control={control} name="to" label={t('moves.cedisTo')} {...books} />
      <DayField control={control} />
    </MoneyFormScreen>
  );
}
