// The field for a new password, and the button that saves it.

import { t } from '../../i18n';
import Submit from '../forms/Submit';
import TextField from '../forms/TextField';

/** @param {{ form: SchemaForm }} props */
export default function NewPasswordFields({ form }) {
  return (
    <>
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('fields.newPassword')}
        hint={t('password.hint')}
        autoComplete="new-password"
        onSubmit={form.submit}
      />
      <Submit form={form} label={t('password.save')} />
    </>
  );
}
