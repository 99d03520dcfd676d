// A rounded text box, with room for an icon or a word at each end.

import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { FIELD_BOX, GAP, PALETTE, TARGET, TYPE } from '../../constants/theme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Stack from '../common/Stack';

/**
 * `label` is for screen readers. Other props go to the TextInput.
 * @param {{ label: string, icon?: ?string, prefix?: ?string, end?: ReactNode, invalid?: boolean,
 *   large?: boolean, onBlur?: () => void }} props
 */
export default function Input({ label, icon, prefix, end, invalid, large, onBlur, ...rest }) {
  const [focused, setFocused] = useState(false);
  return (
    <Stack
      row
      style={[
        styles.box,
        end && styles.withEnd,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {icon ? <Icon name={icon} size={20} /> : null}
      {prefix ? (
        <AppText type="strong" color={PALETTE.muted} style={styles.prefix}>
          {prefix}
        </AppText>
      ) : null}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        maxFontSizeMultiplier={2}
        placeholderTextColor={PALETTE.hint}
        style={[styles.input, large && styles.large, rest.multiline && styles.tall]}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        {...rest}
      />
      {end}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: FIELD_BOX,
  withEnd: { paddingRight: 0 },
  focused: { borderColor: PALETTE.ink, backgroundColor: PALETTE.card },
  invalid: { borderColor: PALETTE.bad },
  prefix: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: PALETTE.ink,
    fontSize: TYPE.body.fontSize,
  },
  tall: { height: 3 * TARGET, paddingVertical: GAP.sm, textAlignVertical: 'top' },
  large: { fontSize: TYPE.title.fontSize, fontWeight: TYPE.title.fontWeight },
});
