// Someone with a sum to pay or be paid, and the button that records it.

import { StyleSheet } from 'react-native';
import { GAP, PALETTE } from '../../constants/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Stack from '../common/Stack';
import Tap from '../common/Tap';

/**
 * `action` is false when nothing is due.
 * @param {{ name: string, sum: string, note: string,
 *   action: false | { label: string, onPress: () => void }, onOpen: () => void,
 *   testID?: string }} props
 */
export default function DueRow({ name, sum, note, action, onOpen, testID }) {
  return (
    <Stack row style={styles.row} testID={testID}>
      <Tap style={styles.words} onPress={onOpen}>
        <AppText>{name}</AppText>
        <AppText type="strong">{sum}</AppText>
        <AppText type="small">{note}</AppText>
      </Tap>
      {action ? (
        <Button look="outline" aria-label={`${action.label}: ${name}`} {...action} />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingTop: GAP.sm,
    paddingBottom: GAP.xs,
    borderTopWidth: 1,
    borderTopColor: PALETTE.line,
  },
  words: { flex: 1 },
});
