// Signs in with a password.

import { formatPhone } from '../../../functions/domain/phone';
import ForgotPassword from '../../components/auth/ForgotPassword';
import Card from '../../components/common/Card';
import Screen from '../../components/common/Screen';
import Submit from '../../components/forms/Submit';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { signInWithPassword } from '../../store/session/operations';

/** @param {ScreenProps<{ phone: string }>} props */
export default function PasswordScreen({ route }) {
  const { phone } = route.params;
  const form = useSchemaForm('passwordSignIn', { phone, password: '' }, signInWithPassword);
  return (
    <Screen title={t('password.signInTitle')} subtitle={formatPhone(phone)}>
      <Card>
        <TextField
          control={form.control}
          name="password"
          kind="password"
          label={t('fields.password')}
          autoComplete="current-password"
          autoFocus
          onSubmit={form.submit}
        />
        <Submit form={form} label={t('welcome.signIn')} />
        <ForgotPassword form={form} phone={phone} />
      </Card>
    </Screen>
  );
}
