// Anything that can be tapped: large enough for a thumb, and dimmed while pressed.

import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../../constants/theme';

/** @param {{ style?: StyleProp }} props others go to the Pressable */
export default function Tap({ style, ...rest }) {
  const look = ({ pressed }) => [styles.target, style, pressed && styles.pressed];
  return <Pressable role="button" style={look} {...rest} />;
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
});
