// A form's choice among a few options.

import { useController } from 'react-hook-form';
import Chips from '../common/Chips';
import FieldFrame from './FieldFrame';

/**
 * @param {{ control: Control, name: string, label: string, options: Option[],
 *   hint?: (value: *) => string, fill?: boolean }} props
 */
export default function ChoiceField({ control, name, label, options, hint, fill }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} error={fieldState.error} hint={hint?.(field.value)}>
      <Chips
        fill={fill}
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}
