// Welcome: takes a phone number, and signs in by a texted code or by password.

import { useSelector } from 'react-redux';
import Hero from '../../components/auth/Hero';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import Submit from '../../components/forms/Submit';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { selectIsUnreadable } from '../../store/phone/slice';
import { sendCode } from '../../store/session/operations';

/** @param {ScreenProps<undefined>} props */
export default function WelcomeScreen({ navigation }) {
  const ended = useSelector((state) => state.session.ended);
  const isLost = useSelector((state) => selectIsUnreadable(state, 'session'));
  const form = useSchemaForm(
    'phone',
    { phone: '' },
    ({ phone }) => sendCode(phone),
    (sent) => navigation.navigate('Code', sent),
  );
  const openPassword = form.handleSubmit((values) => navigation.navigate('Password', values));

  return (
    <Screen hero={<Hero text={t('welcome.tagline')} />}>
      <Card>
        <Notice
          tone={ended?.cause === 'deleted' ? 'good' : 'waiting'}
          text={ended && t(`welcome.${ended.cause}`, { count: ended.unsynced })}
        />
        <Notice tone="waiting" text={isLost && t('unreadable.session')} />
        <TextField
          control={form.control}
          name="phone"
          kind="phone"
          label={t('fields.phone')}
          hint={t('welcome.phoneHint')}
          autoComplete="tel"
          onSubmit={form.submit}
        />
        <Submit form={form} label={t('welcome.sendCode')} />
        <Button look="outline" label={t('welcome.usePassword')} onPress={openPassword} />
      </Card>
      <AppText type="small" centred>
        {t('welcome.recordsOnly')}
      </AppText>
    </Screen>
  );
}
