// The floating button for a screen's main action.

import { StyleSheet } from 'react-native';
import { FAB } from 'react-native-paper';
import { PALETTE } from '../../constants/theme';

export default function AddButton({ label, onPress }) {
  return (
    <FAB icon="plus" label={label} color={PALETTE.onDark} style={styles.button} onPress={onPress} />
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: PALETTE.brand },
});
