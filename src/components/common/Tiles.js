// Actions of equal width, each an icon over a word.

import { memo } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { GAP, LIFT, PALETTE, RADIUS } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';
import Tap from './Tap';

// Room for the longest word. With large text fewer tiles share a row, so that no word breaks.
const WIDTHS = { half: 100, third: 100, inBar: 52 };

const Tile = memo(function Tile({ look, icon, label, busy, onChoose }) {
  const flexBasis = WIDTHS[look] * useWindowDimensions().fontScale;
  return (
    <Tap style={[styles[look], { flexBasis }]} onPress={() => onChoose(label)}>
      {busy ? (
        <ActivityIndicator color={PALETTE.brand} style={styles.spinner} aria-hidden />
      ) : (
        <Icon name={icon} color={PALETTE.brand} />
      )}
      <AppText type="caption" centred>
        {label}
      </AppText>
    </Tap>
  );
});

/**
 * @param {object} props
 * @param {Array<false | { icon: string, label: string, busy?: boolean,
 *   onPress: () => void }>} props.tiles each with a label of its own
 * @param {boolean} [props.bar] lays them flat along a footer, and not as a grid of cards
 */
export default function Tiles({ tiles, bar }) {
  const shown = tiles.filter(Boolean);
  const choose = useLatestCallback((chosen) =>
    shown.find(({ label }) => label === chosen).onPress(),
  );
  const look = (bar && 'inBar') || (shown.length > 4 ? 'third' : 'half');
  return (
    <Stack row wrap gap={bar ? null : 'sm'} style={styles.tiles}>
      {shown.map(({ icon, label, busy }) => (
        <Tile key={label} look={look} icon={icon} label={label} busy={busy} onChoose={choose} />
      ))}
    </Stack>
  );
}

const TILE = { flexGrow: 1, alignItems: 'center' };
const CARD = {
  ...TILE,
  ...LIFT,
  paddingVertical: GAP.sm,
  paddingHorizontal: GAP.xs,
  borderRadius: RADIUS.field,
  backgroundColor: PALETTE.card,
};

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  inBar: { ...TILE, paddingVertical: GAP.xs },
  half: { ...CARD, minWidth: '45%' },
  third: { ...CARD, minWidth: '30%' },
  spinner: { height: 22 },
});
