// Asks for the reason that goes on the record with a void or a dispute.

import { t } from '../../i18n';
import FormSheet from './FormSheet';

/**
 * @typedef {{ words: string, params?: object, value?: string,
 *   save: (values: { reason: string }) => Thunk }} ReasonProps `words` is the key of wording with a
 *   `title`, a `text` and a `confirm`, and `params` fill in the first two. `value` is a reason to
 *   start with.
 */

/** @param {ReasonProps & { onClose: () => void }} props */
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
