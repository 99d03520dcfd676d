// A form's main button, under the reason that its last try failed.

import Button from '../common/Button';
import Notice from '../common/Notice';

/** @param {Partial<ButtonProps> & { form: SchemaForm }} props */
export default function Submit({ form, ...button }) {
  return (
    <>
      <Notice error={form.error} />
      <Button busy={form.busy === true} onPress={form.submit} {...button} />
    </>
  );
}
