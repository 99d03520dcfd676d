// Takes the texted code and signs in.

import CodeCard from '../../components/auth/CodeCard';
import Screen from '../../components/common/Screen';
import Submit from '../../components/forms/Submit';
import { useSignInForm } from '../../hooks/useSignInForm';
import { t } from '../../i18n';
import { signInWithCode } from '../../store/session/operations';

/** @param {ScreenProps<SentCode>} props */
export default function CodeScreen({ route: { params: sent } }) {
  const form = useSignInForm('code', { phone: sent.phone, code: '' }, signInWithCode);
  return (
    <Screen title={t('code.title')}>
      <CodeCard form={form} sent={sent}>
        <Submit form={form} label={t('welcome.signIn')} />
      </CodeCard>
    </Screen>
  );
}
