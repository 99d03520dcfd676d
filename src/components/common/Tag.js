// A state, as an icon and a word.

import { StyleSheet, View } from 'react-native';
import { GAP, RADIUS, TONES } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';

/**
 * A `whole` one keeps its width, and leaves the wrapping to the text beside it.
 * @param {{ label: string, tone?: 'plain' | 'good' | 'waiting' | 'bad', icon?: string,
 *   whole?: boolean }} props
 */
export default function Tag({ tone = 'plain', icon = TONES[tone].icon, label, whole }) {
  const { ink, wash } = TONES[tone];
  return (
    <View style={[styles.place, whole && styles.whole]}>
      <Stack row gap="xs" style={[styles.tag, { backgroundColor: wash }]}>
        <Icon name={icon} size={16} color={ink} />
        <AppText type="caption" color={ink}>
          {label}
        </AppText>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', flexShrink: 1 },
  whole: { flexShrink: 0 },
  tag: {
    flexShrink: 1,
    paddingHorizontal: GAP.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.field,
  },
});
