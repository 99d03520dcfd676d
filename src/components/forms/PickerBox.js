// Looks like a text box, and opens a choice when tapped.

import { StyleSheet } from 'react-native';
import { FIELD_BOX, GAP, PALETTE } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Tap from '../common/Tap';

/**
 * @param {{ icon: string, label: string, text: MaybeText, placeholder?: string,
 *   onPress: () => void }} props `label` is for screen readers
 */
export default function PickerBox({ icon, label, text, placeholder, onPress }) {
  return (
    <Tap style={styles.box} aria-label={`${label}: ${text || placeholder}`} onPress={onPress}>
      <Icon name={icon} size={20} />
      <AppText color={text ? undefined : PALETTE.hint} style={styles.text}>
        {text || placeholder}
      </AppText>
      <Icon name="chevron-down" size={20} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  box: { ...FIELD_BOX, flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  text: { flexGrow: 1, paddingVertical: GAP.sm },
});
