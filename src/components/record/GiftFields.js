// What was given: cedis with the event's usual amounts, a gift in kind, or foreign notes.

import { useWatch } from 'react-hook-form';
import { CURRENCIES } from '../../../functions/domain/entry';
import { formatFigures } from '../../../functions/domain/money';
import { t } from '../../i18n';
import Chips from '../common/Chips';
import Stack from '../common/Stack';
import AmountField from '../forms/AmountField';
import ChoiceField from '../forms/ChoiceField';
import { plain } from '../forms/options';
import TextField from '../forms/TextField';

function UsualAmounts({ form, amounts }) {
  const typed = useWatch({ control: form.control, name: 'amountPesewas' });
  return (
    <Chips
      fill
      label={t('record.usualAmounts')}
      options={plain(amounts.map((pesewas) => formatFigures(pesewas).replace(/\.00$/, '')))}
      value={typed}
      onChange={(text) =>
        form.setValue('amountPesewas', text, { shouldDirty: true, shouldValidate: true })
      }
    />
  );
}

export default function GiftFields({ form, amounts, onSubmit }) {
  const { control } = form;
  const [kind, currency] = useWatch({ control, name: ['kind', 'foreignCurrency'] });
  if (kind === 'in_kind') {
    return (
      <TextField
        control={control}
        name="item"
        label={t('fields.item')}
        placeholder={t('record.itemExample')}
        hint={t('record.notInTotal')}
        autoFocus
        onSubmit={onSubmit}
      />
    );
  }
  if (kind === 'foreign') {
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
          onSubmit={onSubmit}
        />
        <ChoiceField
          control={control}
          name="foreignCurrency"
          label={t('fields.currency')}
          options={plain(CURRENCIES)}
        />
      </>
    );
  }
  return (
    <Stack gap="xs">
      <AmountField control={control} onSubmit={onSubmit} />
      <UsualAmounts form={form} amounts={amounts} />
    </Stack>
  );
}
