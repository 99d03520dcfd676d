// A button that shows only an icon. Its label is for screen readers.

import { ActivityIndicator, StyleSheet } from 'react-native';
import { PALETTE } from '../../constants/theme';
import Icon from './Icon';
import Tap from './Tap';

/**
 * @typedef {{ icon: string, label: string, color?: string, busy?: *,
 *   onPress: () => void }} IconButtonProps any truthy `busy` shows a spinner
 */

/** @param {IconButtonProps} props */
export default function IconButton({ icon, label, color = PALETTE.brand, busy, onPress }) {
  return (
    <Tap
      style={styles.button}
      aria-label={label}
      disabled={Boolean(busy)}
      onPress={() => onPress()}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
