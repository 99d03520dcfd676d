// A row of equal actions, each an icon over a word.

import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import { GAP, LIFT, PALETTE, RADIUS } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';
import Tap from './Tap';

// Room for the longest word. With large text fewer tiles share a row, so that no word breaks.
const TILE_WIDTH = 100;

/** `tiles` may hold false for an action that does not apply. `twoRows` is for long words. */
export default function Tiles({ tiles, twoRows }) {
  const shown = tiles.filter(Boolean);
  const flexBasis = TILE_WIDTH * useWindowDimensions().fontScale;
  const equal = twoRows && [{ flexBasis }, shown.length > 4 ? styles.third : styles.half];
  return (
    <Stack row wrap style={styles.tiles}>
      {shown.map(({ icon, label, busy, onPress }) => (
        <Tap key={label} style={[styles.tile, equal]} onPress={() => onPress()}>
          {busy ? (
            <ActivityIndicator color={PALETTE.brand} style={styles.spinner} aria-hidden />
          ) : (
            <Icon name={icon} color={PALETTE.brand} />
          )}
          <AppText type="caption" centred>
            {label}
          </AppText>
        </Tap>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: GAP.sm,
    borderRadius: RADIUS.field,
    backgroundColor: PALETTE.card,
    ...LIFT,
  },
  half: { minWidth: '45%' },
  third: { minWidth: '30%', paddingHorizontal: GAP.xs },
  spinner: { height: 22 },
});
