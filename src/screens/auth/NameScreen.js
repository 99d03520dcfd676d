// Asks a new user for the name that goes on their receipts.

import Hero from '../../components/auth/Hero';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Screen from '../../components/common/Screen';
import Submit from '../../components/forms/Submit';
import TextField from '../../components/forms/TextField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { signOut } from '../../store/session/signOut';
import { saveName } from '../../store/session/operations';

export default function NameScreen() {
  const form = useSchemaForm('profile', { displayName: '' }, saveName);
  return (
    <Screen hero={<Hero title={t('name.title')} text={t('name.text')} />}>
      <Card>
        <TextField
          control={form.control}
          name="displayName"
          kind="name"
          label={t('fields.displayName')}
          autoComplete="name"
          autoFocus
          onSubmit={form.submit}
        />
        <Submit form={form} label={t('name.continue')} />
        <Button
          look="quiet"
          label={t('name.otherNumber')}
          onPress={() => form.run(signOut(), 'out')}
        />
      </Card>
    </Screen>
  );
}
