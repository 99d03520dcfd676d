// Text in one of the theme's styles.

import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { PALETTE, TYPE } from '../../constants/theme';

// In these a sum stays on one line with its currency. A figure by itself may need to break.
const SENTENCES = ['body', 'small', 'caption'];
const keepSumsWhole = (text) => text.replace(/\b([A-Z]{3}) (?=-?\d)/g, '$1\u00a0');

/**
 * @param {{ type?: string, color?: string, centred?: boolean }} props `type` is a key of TYPE, and
 *   `color` a value of PALETTE. Other props go to the Text.
 */
function AppText({ type = 'body', color, centred, style, ...rest }) {
  const isSentence = typeof rest.children === 'string' && SENTENCES.includes(type);
  const look = [styles[type], centred && styles.centred, styles[color], style];
  return (
    <Text maxFontSizeMultiplier={type === 'figure' ? 1.2 : 2} style={look} {...rest}>
      {isSentence ? keepSumsWhole(rest.children) : rest.children}
    </Text>
  );
}

export default memo(AppText);

const INK = { color: PALETTE.ink, flexShrink: 1 };

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  ...Object.fromEntries(Object.entries(TYPE).map(([name, type]) => [name, { ...INK, ...type }])),
  ...Object.fromEntries(Object.values(PALETTE).map((color) => [color, { color }])),
});
