// Save appears under the thumb that opened the form, and must not take its second tap: a form that
// opens filled in, as a levy's does, would be saved unseen.

import { useFormState } from 'react-hook-form';
import { DOUBLE_TAP_MS } from '../../constants/theme';
import { useDelayed } from '../../hooks/useDelayed';
import { t } from '../../i18n';
import Button from '../common/Button';

export default function SaveButton({ control, onPress }) {
  const { isDirty } = useFormState({ control });
  const resting = !useDelayed(DOUBLE_TAP_MS) && !isDirty;
  return <Button icon="check" label={t('common.save')} resting={resting} onPress={onPress} />;
}
