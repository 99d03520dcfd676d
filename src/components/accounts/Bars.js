// One set of subtotals as bars. Tapping a bar opens its contributions.

import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../functions/domain/money';
import { GAP } from '../../constants/theme';
import Card from '../common/Card';
import Line from '../common/Line';
import Meter from '../common/Meter';
import Tap from '../common/Tap';

/**
 * @param {{ title: string, rows: { key: string, pesewas: number }[],
 *   nameOf: (key: string) => string, onOpen: (key: string) => void }} props
 */
export default function Bars({ title, rows, nameOf, onOpen }) {
  if (!rows.length) return null;
  const most = Math.max(1, ...rows.map(({ pesewas }) => pesewas));
  return (
    <Card dense title={title}>
      {rows.map(({ key, pesewas }) => (
        <Tap key={key} style={styles.bar} onPress={() => onOpen(key)}>
          <Line label={nameOf(key)} value={formatMoney(pesewas)} />
          <Meter share={pesewas / most} />
        </Tap>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'center', gap: GAP.xs },
});
