// One chip: a choice, a suggestion or a filter.

import { StyleSheet } from 'react-native';
import { GAP, PALETTE, RADIUS } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Tap from './Tap';

/**
 * With `fill` it shares its row's width with the others. Other props go to the button.
 * @param {{ label: string, icon?: MaybeText, chosen?: boolean, fill?: boolean,
 *   onPress: () => void }} props
 */
export default function Chip({ label, icon, chosen, fill, onPress, ...rest }) {
  const color = chosen ? PALETTE.brand : PALETTE.ink;
  return (
    <Tap
      style={[styles.chip, fill && styles.fill, chosen && styles.chosen]}
      onPress={() => onPress()}
      {...rest}
    >
      {icon ? <Icon name={icon} size={18} color={color} /> : null}
      <AppText type="caption" color={color} centred>
        {label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.xs,
    maxWidth: 280,
    paddingHorizontal: GAP.md - 2,
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: PALETTE.well,
    borderRadius: RADIUS.field,
    backgroundColor: PALETTE.well,
  },
  fill: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: GAP.xs },
  chosen: { borderColor: PALETTE.brand, backgroundColor: PALETTE.brandWash },
});
