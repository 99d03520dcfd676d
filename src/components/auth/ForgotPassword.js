// Texts a code and opens the screen that sets a new password with it.

import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { sendCode } from '../../store/session/operations';
import Button from '../common/Button';

/** @param {{ form: SchemaForm, phone: string }} props */
export default function ForgotPassword({ form, phone }) {
  const navigation = useNavigation();
  const openReset = (sent) => navigation.replace('ResetPassword', sent);
  return (
    <Button
      look="quiet"
      label={t('password.forgot')}
      busy={form.busy === 'forgot'}
      onPress={() => form.run(sendCode(phone), 'forgot', openReset)}
    />
  );
}
