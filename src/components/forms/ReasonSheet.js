// Asks for the reason that goes on the record with a void or a dispute.

import { t } from '../../i18n';
import FormSheet from './FormSheet';

/** `words` names the wording: a title, a text and the button's label. */
export default function ReasonSheet({ words, params, ...rest }) {
  return (
    <FormSheet
      title={t(`${words}.title`, params)}
      text={t(`${words}.text`, params)}
      label={t(`${words}.confirm`)}
      schema="reason"
      field={{ name: 'reason', label: t('fields.reason') }}
      {...rest}
    />
  );
}
