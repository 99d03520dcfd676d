// A button: `solid` for a screen's main action, `outline` for others, `quiet` for a way out.

import { ActivityIndicator, StyleSheet } from 'react-native';
import { GAP, PALETTE, RADIUS } from '../../constants/theme';
import { useSteady } from '../../hooks/useSteady';
import AppText from './AppText';
import Icon from './Icon';
import Tap from './Tap';

/**
 * @typedef {{ label?: string, icon?: string, look?: 'solid' | 'outline' | 'quiet', busy?: *,
 *   disabled?: boolean, guard?: *, grow?: boolean, onPress: () => void }} ButtonProps any truthy
 *   `busy` shows a spinner. `guard` is for a button that can appear under a thumb: it ignores taps
 *   for a moment after it appears and whenever this value changes, without looking any different.
 */

/**
 * One with only an icon needs an `aria-label`. Other props go to the Tap.
 * @param {ButtonProps} props
 */
export default function Button(props) {
  const { label, icon, look = 'solid', busy, disabled, guard, grow, onPress, ...rest } = props;
  const steady = useSteady(guard);
  const color = look === 'solid' ? PALETTE.onDark : PALETTE.brand;
  return (
    <Tap
      style={[
        styles.button,
        styles[look],
        !label && styles.wordless,
        grow && styles.grow,
        disabled && styles.disabled,
      ]}
      disabled={Boolean(disabled || busy || !steady)}
      aria-busy={Boolean(busy)}
      onPress={() => onPress()}
      {...rest}
    >
      {busy ? <ActivityIndicator color={color} aria-hidden /> : null}
      {icon && !busy ? <Icon name={icon} size={20} color={color} /> : null}
      {label ? (
        <AppText type="strong" color={color} centred>
          {label}
        </AppText>
      ) : null}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.sm,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.sm,
    borderRadius: RADIUS.field,
  },
  solid: { backgroundColor: PALETTE.brand },
  outline: { borderWidth: 1, borderColor: PALETTE.line, backgroundColor: PALETTE.well },
  // Fixed, so that a change of look moves nothing under a thumb.
  wordless: { width: 70 },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.5 },
});
