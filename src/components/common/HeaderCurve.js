// The header's rounded lower edge, which the first card rises into. It scrolls away with that card,
// so that the others slide under a straight edge and are never cut square against the curve.

import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { GRADIENT, RADIUS } from '../../constants/theme';

// Fills the gap that opens when an iPhone's list is pulled down.
const PULL = 400;

const HeaderCurve = () => <LinearGradient {...GRADIENT} style={styles.curve} />;

export default memo(HeaderCurve);

const styles = StyleSheet.create({
  curve: {
    position: 'absolute',
    top: -PULL,
    left: 0,
    right: 0,
    height: PULL + RADIUS.header,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
  },
});
