// A form's date.

import { useController } from 'react-hook-form';
import { t } from '../../i18n';
import DayPicker from './DayPicker';
import FieldFrame from './FieldFrame';

export default function DayField({ control }) {
  const { field, fieldState } = useController({ control, name: 'date' });
  return (
    <FieldFrame label={t('fields.date')} error={fieldState.error}>
      <DayPicker label={t('fields.date')} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
