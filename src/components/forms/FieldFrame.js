// A field's label above it, and its error or hint below.

import { PALETTE, TONES } from '../../constants/theme';
import { useSpoken } from '../../hooks/useSpoken';
import { errorText } from '../../i18n';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Stack from '../common/Stack';

/**
 * `error` is the form's error for the field, whose message is a refusal.
 * @param {{ label: string, error?: { message: ShownError } | false, hint?: MaybeText,
 *   children: ReactNode }} props
 */
export default function FieldFrame({ label, error, hint, children }) {
  useSpoken(error && `${label}: ${errorText(error.message)}`);
  return (
    <Stack gap="xs">
      <AppText type="label">{label}</AppText>
      {children}
      {error ? (
        <Stack row gap="xs" role="alert" aria-live="polite">
          <Icon name={TONES.bad.icon} size={18} color={PALETTE.bad} />
          <AppText type="caption" color={PALETTE.bad}>
            {errorText(error.message)}
          </AppText>
        </Stack>
      ) : null}
      {hint && !error ? <AppText type="small">{hint}</AppText> : null}
    </Stack>
  );
}
