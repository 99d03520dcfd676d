// A sum of cash: typed, or counted by notes and coins.

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { sumCounted } from '../../../functions/domain/cash';
import { formatFigures } from '../../../functions/domain/money';
import { t } from '../../i18n';
import { countedOf } from '../../utils/denominations';
import Chips from '../common/Chips';
import FieldFrame from '../forms/FieldFrame';
import AmountField from '../forms/AmountField';
import { fillIn } from '../forms/fillIn';
import { worded } from '../forms/options';
import CashCount from './CashCount';

/**
 * It sets the form's `amountPesewas` and, while the cash is being counted, its `counted`.
 * @param {{ form: UseFormReturn, label: string }} props
 */
export default function CashField({ form, label }) {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'counted' });
  const [counts, setCounts] = useState({});
  const [typedSum, setTypedSum] = useState('');

  function count(typed) {
    const counted = countedOf(typed);
    setCounts(typed);
    fillIn(form, { counted, amountPesewas: formatFigures(sumCounted(counted)) });
  }

  function choose(way) {
    if (way === 'count') {
      if (!field.value) setTypedSum(form.getValues('amountPesewas'));
      count(counts);
      return;
    }
    // A sum that was typed comes back if nothing was counted.
    if (field.value && !sumCounted(field.value)) fillIn(form, { amountPesewas: typedSum });
    field.onChange(null);
  }

  return (
    <>
      <Chips
        fill
        label={t('handover.way')}
        options={worded('handover.ways', ['sum', 'count'])}
        value={field.value ? 'count' : 'sum'}
        onChange={choose}
      />
      {field.value ? (
        <FieldFrame label={label} error={fieldState.error}>
          <CashCount counts={counts} onChange={count} />
        </FieldFrame>
      ) : (
        <AmountField control={control} label={label} />
      )}
    </>
  );
}
