// Someone with a sum to pay or be paid, and the button that records it.

import { StyleSheet } from 'react-native';
import { GAP, PALETTE } from '../../constants/theme';
import Button from '../common/Button';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import TitleAndDetail from '../common/TitleAndDetail';

/** `action` is `{ label, onPress }`, or false when nothing is due. */
export default function DueRow({ name, detail, action, onOpen, testID }) {
  return (
    <Stack row style={styles.row} testID={testID}>
      <Tap style={styles.words} onPress={onOpen}>
        <TitleAndDetail title={name} detail={detail} />
      </Tap>
      {action ? (
        <Button look="outline" aria-label={`${action.label}: ${name}`} {...action} />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: GAP.xs, borderTopWidth: 1, borderTopColor: PALETTE.line },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
