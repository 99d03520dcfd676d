// A message in a tinted box: a failure (`error`), or any `text` in a tone. Draws nothing without
// one.

import { StyleSheet } from 'react-native';
import { GAP, RADIUS, TONES } from '../../constants/theme';
import { useSpoken } from '../../hooks/useSpoken';
import { errorText } from '../../i18n';
import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';

/** @typedef {string | false | null | undefined} MaybeText nothing is shown unless it is text */

/**
 * @param {{ error?: ?ShownError, text?: MaybeText, tone?: 'plain' | 'good' | 'waiting' | 'bad',
 *   children?: ReactNode }} props
 */
export default function Notice({ error, text, tone = error ? 'bad' : 'plain', children }) {
  useSpoken(error && errorText(error));
  if (!error && !text) return null;
  const { icon, ink, wash } = TONES[tone];
  return (
    <Stack style={[styles.notice, { backgroundColor: wash }]}>
      <Stack row role={error ? 'alert' : 'status'} aria-live="polite">
        <Icon name={icon} color={ink} />
        <AppText type="caption" color={ink}>
          {error ? errorText(error) : text}
        </AppText>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { padding: GAP.md, borderRadius: RADIUS.field },
});
