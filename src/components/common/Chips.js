// One choice among a few, as chips.

import Chip from './Chip';
import Stack from './Stack';
import Strip from './Strip';

/**
 * With `fill` the chips share the row's width, and with `oneLine` they scroll sideways and do not
 * wrap. `label` is for screen readers.
 * @param {{ label: string, options: Option[], value: *, fill?: boolean, oneLine?: boolean,
 *   onChange: (value: *) => void }} props
 */
export default function Chips({ label, options, value, fill, oneLine, onChange }) {
  const Row = oneLine ? Strip : Stack;
  return (
    <Row row wrap={!oneLine} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          chosen={option.value === value}
          fill={fill}
          icon={option.icon}
          label={option.label}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
