// A label on the left and its value on the right.

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Stack from './Stack';

/**
 * An amount keeps its width and the label wraps. With `prose` it is the other way round.
 * @param {{ label: string, value: string, prose?: boolean, testID?: string }} props
 */
function Line({ label, value, prose, testID }) {
  return (
    <Stack row spread gap="md" style={styles.line}>
      <AppText type={prose ? 'small' : 'body'} style={prose && styles.whole}>
        {label}
      </AppText>
      <AppText
        type={prose ? 'caption' : 'strong'}
        style={[styles.value, !prose && styles.whole]}
        testID={testID}
      >
        {value}
      </AppText>
    </Stack>
  );
}

export default memo(Line);

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  value: { textAlign: 'right' },
  whole: { flexShrink: 0, maxWidth: '60%' },
});
