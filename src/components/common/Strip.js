// A row that scrolls sideways, so that however much it holds, nothing below it moves.

import { ScrollView, StyleSheet } from 'react-native';
import Stack from './Stack';

/** @param {{ children: ReactNode }} row and any other props of a Stack */
export default function Strip(row) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      testID="strip"
    >
      <Stack row {...row} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, flexShrink: 1 },
});
