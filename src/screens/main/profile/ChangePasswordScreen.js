// Sets a first password, or changes it.

import { useState } from 'react';
import { useSelector } from 'react-redux';
import ForgotPassword from '../../../components/auth/ForgotPassword';
import NewPasswordFields from '../../../components/auth/NewPasswordFields';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import TextField from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { selectProfile } from '../../../store/session/slice';
import { setPassword } from '../../../store/session/operations';

/** @param {{ navigation: object }} props */
export default function ChangePasswordScreen({ navigation }) {
  // As it was on opening: the profile changes just before the screen closes.
  const [{ phone, hasPassword }] = useState(useSelector(selectProfile));
  const form = useSchemaForm(
    'passwordChange',
    { currentPassword: '', password: '' },
    setPassword,
    () => navigation.popTo('Tabs', { screen: 'Account', params: { passwordSaved: true } }),
  );
  return (
    <Screen title={t(hasPassword ? 'password.change' : 'password.set')}>
      <Card>
        {hasPassword ? (
          <TextField
            control={form.control}
            name="currentPassword"
            kind="password"
            label={t('fields.currentPassword')}
            autoComplete="current-password"
          />
        ) : null}
        <NewPasswordFields form={form} />
        {hasPassword ? <ForgotPassword form={form} phone={phone} /> : null}
      </Card>
    </Screen>
  );
}
