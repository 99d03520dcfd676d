// A form's text field, with the keypad that its content needs.

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { PALETTE } from '../../constants/theme';
import { useAmountTyping } from '../../hooks/useAmountTyping';
import { t } from '../../i18n';
import IconButton from '../common/IconButton';
import FieldFrame from './FieldFrame';
import Input from './Input';

/**
 * @typedef {{ control: Control, name: string, label: string, kind?: keyof typeof KINDS,
 *   hint?: string | ((typed: string) => string), onNext?: () => void,
 *   onSubmit?: () => void }} TextFieldProps
 */

const KINDS = {
  name: { autoCapitalize: 'words' },
  phone: { inputMode: 'tel', icon: 'phone-outline', placeholder: '024 123 4567' },
  amount: { inputMode: 'decimal', large: true },
  paperNo: { autoCapitalize: 'characters' },
  lines: { multiline: true, enterKeyHint: 'enter', submitBehavior: 'newline' },
  code: {
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    icon: 'message-text-outline',
    large: true,
  },
  password: { autoCapitalize: 'none', icon: 'lock-outline' },
};

/**
 * The keyboard's key is Next if there is an `onNext`, and otherwise runs `onSubmit`.
 * @param {TextFieldProps} props others go to the Input
 */
export default function TextField(props) {
  const { control, name, label, kind, hint, onNext, onSubmit, ...rest } = props;
  const asAmount = useAmountTyping();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const onKey = onNext ?? onSubmit;
  const [hidden, setHidden] = useState(kind === 'password');
  const reveal = kind === 'password' && (
    <IconButton
      icon={hidden ? 'eye-outline' : 'eye-off-outline'}
      label={t(hidden ? 'common.show' : 'common.hide')}
      color={PALETTE.muted}
      onPress={() => setHidden(!hidden)}
    />
  );
  return (
    <FieldFrame
      label={label}
      error={fieldState.error}
      hint={typeof hint === 'function' ? hint(value) : hint}
    >
      <Input
        ref={ref}
        label={label}
        value={value}
        invalid={fieldState.invalid}
        secureTextEntry={hidden}
        end={reveal}
        onChangeText={(text) => onChange(kind === 'amount' ? asAmount(text) : text)}
        onBlur={onBlur}
        onSubmitEditing={onKey && (() => onKey())}
        enterKeyHint={onNext ? 'next' : 'done'}
        submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
        {...KINDS[kind]}
        {...rest}
      />
    </FieldFrame>
  );
}
