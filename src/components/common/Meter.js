// A bar filled to a share of its width. The figure that it pictures always stands beside it.

import { StyleSheet, View } from 'react-native';
import { PALETTE, RADIUS } from '../../constants/theme';

/** @param {{ share: number }} props from 0 to 1 */
export default function Meter({ share }) {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${100 * share}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.pill, backgroundColor: PALETTE.well },
  fill: { height: 8, borderRadius: RADIUS.pill, backgroundColor: PALETTE.brand },
});
