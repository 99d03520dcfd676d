// Sets a new password with a texted code, signed in or not.

import { useSelector } from 'react-redux';
import CodeCard from '../../components/auth/CodeCard';
import NewPasswordFields from '../../components/auth/NewPasswordFields';
import Screen from '../../components/common/Screen';
import { useSignInForm } from '../../hooks/useSignInForm';
import { t } from '../../i18n';
import { selectUid } from '../../store/session/slice';
import { resetPassword } from '../../store/session/operations';

/** @param {ScreenProps<SentCode>} props */
export default function ResetPasswordScreen({ navigation, route: { params: sent } }) {
  const uid = useSelector(selectUid);
  const form = useSignInForm(
    'passwordReset',
    { phone: sent.phone, code: '', password: '' },
    resetPassword,
    () => uid && navigation.popTo('Tabs', { screen: 'Account', params: { passwordSaved: true } }),
  );
  return (
    <Screen title={t('password.resetTitle')}>
      <CodeCard form={form} sent={sent}>
        <NewPasswordFields form={form} />
      </CodeCard>
    </Screen>
  );
}
