// A foreign currency: the three commonest by name, and the rest behind Other. None is assumed.

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { CURRENCY_NAMES } from '../../../functions/domain/currencies';
import { t } from '../../i18n';
import Chips from '../common/Chips';
import RadioRow from '../common/RadioRow';
import Sheet from '../common/Sheet';
import FieldFrame from './FieldFrame';
import { named } from './options';

const COMMON = named(CURRENCY_NAMES).slice(0, 3);
const OTHERS = named(CURRENCY_NAMES).slice(3);
const OTHER = 'other';

/**
 * `implied` is the currency that a typed sign names.
 * @param {{ control: Control, name: string, implied: ?string }} props
 */
export default function CurrencyField({ control, name, implied }) {
  const { field, fieldState } = useController({ control, name });
  const [choosing, setChoosing] = useState(false);
  const currency = field.value || implied;
  const other = OTHERS.find(({ value }) => value === currency);

  function choose(value) {
    setChoosing(value === OTHER);
    if (value !== OTHER) field.onChange(value);
  }

  return (
    <FieldFrame label={t('fields.currency')} error={!currency && fieldState.error}>
      <Chips
        fill
        label={t('fields.currency')}
        options={[...COMMON, { value: OTHER, label: other?.label ?? t('common.other') }]}
        value={other ? OTHER : currency}
        onChange={choose}
      />
      {choosing ? (
        <Sheet title={t('fields.currency')} onClose={() => setChoosing(false)}>
          {OTHERS.map(({ value, label }) => (
            <RadioRow
              key={value}
              title={label}
              chosen={value === currency}
              onPress={() => choose(value)}
            />
          ))}
        </Sheet>
      ) : null}
    </FieldFrame>
  );
}
