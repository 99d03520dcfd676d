// A form's setting that is on or off.

import { useController } from 'react-hook-form';
import SwitchRow from '../common/SwitchRow';

/**
 * With `inverted`, the switch is on when the form's value is not.
 * @param {{ control: Control, name: string, inverted?: boolean, title: string, detail?: MaybeText,
 *   disabled?: boolean }} props
 */
export default function SwitchField({ control, name, inverted = false, ...row }) {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      value={Boolean(field.value) !== inverted}
      onChange={(isOn) => field.onChange(isOn !== inverted)}
      {...row}
    />
  );
}
