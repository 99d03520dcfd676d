// A dialog with one text field. It closes once the value is saved.

import { useSchemaForm } from '../../hooks/useSchemaForm';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import TextField from './TextField';

/**
 * `label` is the button's, `schema` a key of the domain's `schemas`, and `value` the starting text.
 * @param {{ title: string, text?: string, label: string, schema: string,
 *   field: Omit<TextFieldProps, 'control'>, value?: string, save: (values: object) => Thunk,
 *   onClose: () => void }} props
 */
export default function FormSheet({
  title,
  text,
  label,
  schema,
  field,
  value = '',
  save,
  onClose,
}) {
  const { control, submit, busy, error } = useSchemaForm(
    schema,
    { [field.name]: value },
    (values) => save(values),
    onClose,
  );
  return (
    <Sheet typing title={title} onClose={onClose} action={{ label, busy, onPress: submit }}>
      {text ? <AppText type="small">{text}</AppText> : null}
      <TextField control={control} autoFocus onSubmit={submit} {...field} />
      <Notice error={error} />
    </Sheet>
  );
}
