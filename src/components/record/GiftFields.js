// What was given: cedis with the event's usual amounts or foreign notes, and any gift in kind.

import { useWatch } from 'react-hook-form';
import { withImpliedChoices } from '../../../functions/domain/giftFields';
import { formatFigures } from '../../../functions/domain/money';
import { useOnceTrue } from '../../hooks/useOnceTrue';
import { t } from '../../i18n';
import Chips from '../common/Chips';
import Stack from '../common/Stack';
import AmountField from '../forms/AmountField';
import CurrencyField from '../forms/CurrencyField';
import { fillIn } from '../forms/fillIn';
import { plain } from '../forms/options';
import TextField from '../forms/TextField';

const FIRST_FIELDS = { cedis: 'amountPesewas', in_kind: 'item', foreign: 'foreignAmount' };

/** @param {UseFormReturn} form */
export const focusGift = (form) => form.setFocus(FIRST_FIELDS[form.getValues('kind')]);

/**
 * Changes the kind of gift. A typed amount moves to the field that then shows.
 * @param {UseFormReturn} form
 * @param {'cedis' | 'in_kind' | 'foreign'} kind
 */
export function chooseKind(form, kind) {
  const [from, to] =
    kind === 'foreign' ? ['amountPesewas', 'foreignAmount'] : ['foreignAmount', 'amountPesewas'];
  const typed = form.getValues(from);
  form.clearErrors([...Object.values(FIRST_FIELDS), 'foreignCurrency']);
  fillIn(form, { kind, ...(typed && { [from]: '', [to]: typed }) });
}

function Cedis({ form, amounts, ...field }) {
  const typed = useWatch({ control: form.control, name: 'amountPesewas' });
  return (
    <Stack gap="xs">
      <AmountField control={form.control} {...field} />
      <Chips
        fill
        label={t('record.usualAmounts')}
        options={plain(amounts.map((pesewas) => formatFigures(pesewas).replace(/\.00$/, '')))}
        value={typed}
        onChange={(amountPesewas) => fillIn(form, { amountPesewas })}
      />
    </Stack>
  );
}

function ForeignNotes({ control, onNext }) {
  const [chosen, foreignAmount] = useWatch({ control, name: ['foreignCurrency', 'foreignAmount'] });
  const typed = { kind: 'foreign', foreignCurrency: chosen, foreignAmount };
  const currency = withImpliedChoices(typed).foreignCurrency;
  return (
    <>
      <TextField
        control={control}
        name="foreignAmount"
        kind="amount"
        prefix={currency}
        label={t('fields.amount')}
        hint={t('record.notInTotal')}
        autoFocus
        onNext={onNext}
      />
      <CurrencyField control={control} name="foreignCurrency" implied={currency} />
    </>
  );
}

/**
 * `amounts` are the usual ones, in pesewas.
 * @param {{ form: UseFormReturn, amounts: number[], onNext: () => void }} props
 */
export default function GiftFields({ form, amounts, onNext }) {
  const { control, setFocus } = form;
  const kind = useWatch({ control, name: 'kind' });
  const item = useWatch({ control, name: 'item', compute: Boolean });
  // A field that holds text is never hidden, and does not vanish as it is emptied.
  const showsItem = useOnceTrue(item) || kind === 'in_kind';
  return (
    <>
      {showsItem ? (
        <TextField
          control={control}
          name="item"
          label={t('fields.item')}
          placeholder={t('record.itemExample')}
          autoFocus={kind === 'in_kind'}
          onNext={() => setFocus(kind === 'foreign' ? 'foreignAmount' : 'amountPesewas')}
        />
      ) : null}
      {kind === 'foreign' ? (
        <ForeignNotes control={control} onNext={onNext} />
      ) : (
        <Cedis
          form={form}
          amounts={amounts}
          label={t(kind === 'in_kind' ? 'fields.amountWithItem' : 'fields.amount')}
          onNext={onNext}
        />
      )}
    </>
  );
}
