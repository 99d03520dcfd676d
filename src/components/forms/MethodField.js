// How cedis were given.

import { METHOD_NAMES } from '../../../functions/domain/entry';
import { t } from '../../i18n';
import ChoiceField from './ChoiceField';
import { named } from './options';

/** @param {{ control: Control, fill?: boolean }} field */
export default function MethodField(field) {
  return (
    <ChoiceField
      name="method"
      label={t('fields.method')}
      options={named(METHOD_NAMES)}
      {...field}
    />
  );
}
