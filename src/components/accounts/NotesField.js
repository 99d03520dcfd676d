// An amount for each of some foreign currencies. The form's `foreign` holds them by currency.

import { useController } from 'react-hook-form';
import { useAmountTyping } from '../../hooks/useAmountTyping';
import { t } from '../../i18n';
import FieldFrame from '../forms/FieldFrame';
import Input from '../forms/Input';

/** @param {{ control: Control, currencies: string[] }} props */
export default function NotesField({ control, currencies }) {
  const { field, fieldState } = useController({ control, name: 'foreign' });
  const asTyped = useAmountTyping();
  const typed = Object.keys(field.value).filter((currency) => field.value[currency]);
  const shown = [...new Set([...currencies, ...typed])];
  if (!shown.length) return null;
  return (
    <FieldFrame label={t('moves.notes')} error={fieldState.error}>
      {shown.map((currency) => (
        <Input
          key={currency}
          large
          inputMode="decimal"
          prefix={currency}
          label={t('moves.notesIn', { currency })}
          value={field.value[currency] ?? ''}
          onChangeText={(text) => field.onChange({ ...field.value, [currency]: asTyped(text) })}
        />
      ))}
    </FieldFrame>
  );
}
