// Sets a new password with a texted code, signed in or not.

import { useSelector } from 'react-redux';
import CodeCard from '../../components/auth/CodeCard';
import NewPasswordFields from '../../components/auth/NewPasswordFields';
import Screen from '../../components/common/Screen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { selectUid } from '../../store/session/slice';
import { resetPassword } from '../../store/session/operations';

export default function ResetPasswordScreen({ navigation, route: { params: sent } }) {
  const uid = useSelector(selectUid);
  const form = useSchemaForm(
    'passwordReset',
    { phone: sent.phone, code: '', password: '' },
    (values) => async (dispatch) => {
      await dispatch(resetPassword(values));
      if (uid) navigation.popTo('Tabs', { screen: 'Account', params: { passwordSaved: true } });
    },
  );
  return (
    <Screen title={t('password.resetTitle')}>
      <CodeCard form={form} sent={sent}>
        <NewPasswordFields form={form} />
      </CodeCard>
    </Screen>
  );
}
