// Save appears under the thumb that opened the form, and must not take its second tap: a form that
// opens filled in, as a payment's does, would be saved unseen.

import { useFormState } from 'react-hook-form';
import { t } from '../../i18n';
import Button from '../common/Button';

/** @param {ButtonProps & { control: Control }} props */
export default function SaveButton({ control, label = t('common.save'), ...button }) {
  const { isDirty } = useFormState({ control });
  return <Button label={label} guard={isDirty ? undefined : true} {...button} />;
}
