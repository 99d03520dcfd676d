// A row of a settings card that leads somewhere.

import { StyleSheet } from 'react-native';
import { GAP, PALETTE } from '../../constants/theme';
import Icon from './Icon';
import Tap from './Tap';
import TitleAndDetail from './TitleAndDetail';

/**
 * @typedef {{ icon: string, title: string, detail?: MaybeText, end?: ?string,
 *   onPress: () => void }} MenuRowProps `end` is the icon on the right, or null for none
 */

/** @param {MenuRowProps} props others go to the Tap */
export default function MenuRow({ icon, title, detail, end = 'chevron-right', onPress, ...rest }) {
  return (
    <Tap style={styles.row} onPress={() => onPress()} {...rest}>
      <Icon name={icon} color={PALETTE.brand} />
      <TitleAndDetail title={title} detail={detail} />
      {end ? <Icon name={end} /> : null}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.md, paddingVertical: GAP.xs },
});
