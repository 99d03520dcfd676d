// Lays its children out with even gaps: down the screen, or along a `row`.

import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/theme';

/**
 * `spread` pushes the children apart, and `grow` takes the free room. Other props go to the View.
 * @param {{ row?: boolean, wrap?: boolean, spread?: boolean, grow?: boolean,
 *   gap?: 'xs' | 'sm' | 'md' | 'lg' | 'xl' | null, style?: StyleProp }} props
 */
export default function Stack({ row, wrap, spread, grow, gap = 'sm', style, ...rest }) {
  const flow = [row && styles.row, wrap && styles.wrap, spread && styles.spread];
  return <View style={[styles[gap], flow, grow && styles.grow, style]} {...rest} />;
}

const styles = StyleSheet.create({
  ...Object.fromEntries(Object.entries(GAP).map(([name, gap]) => [name, { gap }])),
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1 },
});
