// A form's date.

import { useController } from 'react-hook-form';
import { t } from '../../i18n';
import DayPicker from './DayPicker';
import FieldFrame from './FieldFrame';

/**
 * @param {{ control: Control, name?: string, label?: string, placeholder?: string,
 *   lastDay?: string }} props `lastDay` is the latest that can be picked
 */
export default function DayField({ control, name = 'date', label = t('fields.date'), ...picker }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} error={fieldState.error}>
      <DayPicker label={label} value={field.value} onChange={field.onChange} {...picker} />
    </FieldFrame>
  );
}
