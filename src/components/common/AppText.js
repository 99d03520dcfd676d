// Text in one of the theme's styles.

import { StyleSheet, Text } from 'react-native';
import { PALETTE, TYPE } from '../../constants/theme';

export default function AppText({ type = 'body', color, centred, style, ...rest }) {
  const look = [styles.ink, styles[type], centred && styles.centred, color && { color }, style];
  return <Text maxFontSizeMultiplier={type === 'figure' ? 1.2 : 2} style={look} {...rest} />;
}

const styles = StyleSheet.create({
  ink: { color: PALETTE.ink, flexShrink: 1 },
  centred: { textAlign: 'center' },
  ...TYPE,
});
