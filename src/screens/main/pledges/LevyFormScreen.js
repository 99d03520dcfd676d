// Adds one person, or many at one amount, to the list of levies and pledges.

import { PLEDGE_KIND_NAMES } from '../../../../functions/domain/pledges';
import MoneyFormScreen from '../../../components/accounts/MoneyFormScreen';
import AmountField from '../../../components/forms/AmountField';
import ChoiceField from '../../../components/forms/ChoiceField';
import { named } from '../../../components/forms/options';
import TextField from '../../../components/forms/TextField';
import { useMoneyForm } from '../../../hooks/useMoneyForm';
import { useMoneyRecord } from '../../../hooks/useMoneyRecord';
import { t } from '../../../i18n';
import { addPledges } from '../../../store/pledges/operations';
import { idFrom } from '../../../utils/idFrom';

/** @param {ScreenProps<{ eventId: string }>} props */
export default function LevyFormScreen({ route }) {
  const books = useMoneyRecord({ eventId: route.params.eventId });
  const { id, eventId } = books.subject;

  // The ids follow from the form's own, so that saving it twice adds each person once.
  function save({ kind, people, amountPesewas }) {
    const pledges = people.map((person, at) => ({ ...person, amountPesewas, id: idFrom(id, at) }));
    return addPledges({ eventId, kind, pledges });
  }
  const blank = { kind: 'levy', people: '', amountPesewas: '' };
  const form = useMoneyForm('levies', blank, save, books.leave);
  const { control } = form;

  return (
    <MoneyFormScreen title={t('pledges.add')} form={form} books={books}>
      <TextField
        control={control}
        name="people"
        kind="lines"
        autoCapitalize="words"
        label={t('pledges.names')}
        placeholder={t('pledges.namesExample')}
        hint={t('pledges.namesHint')}
        autoFocus
      />
      <AmountField control={control} label={t('pledges.each')} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('fields.type')}
        options={named(PLEDGE_KIND_NAMES)}
      />
    </MoneyFormScreen>
  );
}
