// One line of a table: a name with any note under it, and a sum. Tapping it shows what is behind
// that.

import { StyleSheet } from 'react-native';
import { GAP, PALETTE } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';
import Tap from './Tap';

/**
 * `children` are tags. One that is `struck` is void.
 * @param {{ title: string, note?: MaybeText, value: string, struck?: boolean, onPress: () => void,
 *   children?: ReactNode }} props others go to the Tap
 */
export default function SumRow({ title, note, value, struck, onPress, children, ...rest }) {
  return (
    <Tap style={styles.row} onPress={() => onPress()} {...rest}>
      <Stack grow style={styles.lines}>
        <Stack row spread gap="md" style={styles.top}>
          <AppText style={struck && styles.struck}>{title}</AppText>
          <AppText type="strong" style={[styles.value, struck && styles.struck]}>
            {value}
          </AppText>
        </Stack>
        {note ? <AppText type="small">{note}</AppText> : null}
        {children}
      </Stack>
      <Icon name="chevron-right" size={18} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
    paddingVertical: GAP.sm,
    borderTopWidth: 1,
    borderTopColor: PALETTE.line,
  },
  lines: { gap: GAP.xs / 2 },
  top: { alignItems: 'flex-start' },
  value: { flexShrink: 0, maxWidth: '60%', textAlign: 'right' },
  struck: { color: PALETTE.muted, textDecorationLine: 'line-through' },
});
