// Text in one of the theme's styles.

import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { PALETTE, TYPE } from '../../constants/theme';

/**
 * @param {{ type?: string, color?: string, centred?: boolean }} props `type` is a key of TYPE, and
 *   `color` a value of PALETTE. Other props go to the Text.
 */
function AppText({ type = 'body', color, centred, style, ...rest }) {
  const look = [styles[type], centred && styles.centred, styles[color], style];
  return <Text maxFontSizeMultiplier={type === 'figure' ? 1.2 : 2} style={look} {...rest} />;
}

export default memo(AppText);

const INK = { color: PALETTE.ink, flexShrink: 1 };

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  ...Object.fromEntries(Object.entries(TYPE).map(([name, type]) => [name, { ...INK, ...type }])),
  ...Object.fromEntries(Object.values(PALETTE).map((color) => [color, { color }])),
});
