// One choice among a few, as chips.

import Chip from './Chip';
import Stack from './Stack';
import Strip from './Strip';

/**
 * `options` are `{ value, label, icon? }`. With `fill` the chips share the row's width, and with
 * `oneLine` they scroll sideways and do not wrap.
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
