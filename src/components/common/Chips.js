// One choice among a few, as chips.

import { StyleSheet } from 'react-native';
import { GAP, PALETTE, RADIUS, TARGET } from '../../constants/theme';
import AppText from './AppText';
import Stack from './Stack';
import Tap from './Tap';

/** `options` are `{ value, label }`. With `fill` the chips share the row's width. */
export default function Chips({ label, options, value, fill, onChange }) {
  return (
    <Stack row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            style={[styles.chip, fill && styles.fill, chosen && styles.chosen]}
            onPress={() => onChange(option.value)}
          >
            <AppText type="caption" color={chosen ? PALETTE.onDark : undefined} centred>
              {option.label}
            </AppText>
          </Tap>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
    borderWidth: 1,
    borderColor: PALETTE.edge,
    borderRadius: TARGET / 2,
    backgroundColor: PALETTE.card,
  },
  fill: { flexGrow: 1, borderRadius: RADIUS.field },
  chosen: { borderColor: PALETTE.brand, backgroundColor: PALETTE.brand },
});
