// A setting that is on or off. The whole row is the switch.

import { StyleSheet, View } from 'react-native';
import { GAP, PALETTE, RADIUS } from '../../constants/theme';
import Tap from './Tap';
import TitleAndDetail from './TitleAndDetail';

/**
 * @param {{ title: string, detail?: MaybeText, value: boolean, disabled?: boolean,
 *   onChange: (isOn: boolean) => void }} props
 */
export default function SwitchRow({ title, detail, value, disabled, onChange }) {
  return (
    <Tap
      role="switch"
      aria-checked={value}
      disabled={disabled}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <TitleAndDetail title={title} detail={detail} />
      <View style={[styles.track, value && styles.on, disabled && styles.disabled]}>
        <View style={styles.thumb} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.md },
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: PALETTE.edge },
  on: { alignItems: 'flex-end', backgroundColor: PALETTE.brand },
  disabled: { opacity: 0.4 },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: PALETTE.card },
});
