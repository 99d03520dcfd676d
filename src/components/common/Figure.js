// The one big figure on a card, under its label.

import { StyleSheet } from 'react-native';
import { PALETTE, TYPE } from '../../constants/theme';
import AppText from './AppText';
import Heading from './Heading';
import Stack from './Stack';

// Longer than this would not fit on one line of a small phone.
const FULL_SIZE_LENGTH = 14;

/** @param {{ label: string, value: string, testID?: string }} props */
export default function Figure({ label, value, testID }) {
  return (
    <Stack gap="xs" style={styles.figure}>
      <Heading>{label}</Heading>
      <AppText
        type="figure"
        color={PALETTE.brand}
        style={value.length > FULL_SIZE_LENGTH && styles.long}
        testID={testID}
      >
        {value}
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
  long: { fontSize: TYPE.display.fontSize },
});
