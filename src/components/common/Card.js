// A soft white card, which is one large button if it has `onPress`.

import { StyleSheet, View } from 'react-native';
import { GAP, LIFT, PALETTE, RADIUS } from '../../constants/theme';
import Heading from './Heading';
import Tap from './Tap';

/**
 * A `dense` one has less room inside. A `flush` one is a row of a list, with hardly any.
 * @param {{ title?: string, dense?: boolean, flush?: boolean, style?: StyleProp,
 *   onPress?: () => void, children: ReactNode }} props others go to the View or the Tap
 */
export default function Card({ title, dense, flush, style, children, ...rest }) {
  const Frame = rest.onPress ? Tap : View;
  return (
    <Frame style={[styles.card, dense && styles.dense, flush && styles.flush, style]} {...rest}>
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: GAP.md,
    padding: GAP.lg,
    borderRadius: RADIUS.card,
    backgroundColor: PALETTE.card,
    ...LIFT,
  },
  dense: { gap: GAP.xs, paddingVertical: GAP.md },
  flush: {
    gap: 0,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
    borderRadius: RADIUS.field,
    boxShadow: `0 1px 0 ${PALETTE.line}`,
  },
});
