// Asks for the name of someone to whom gifts can be given.

import { t } from '../../i18n';
import FormSheet from '../forms/FormSheet';

/** @param {{ save: (values: { name: string }) => Thunk, onClose: () => void }} props */
export default function AddRecipientSheet({ save, onClose }) {
  return (
    <FormSheet
      title={t('settings.addRecipient')}
      label={t('common.add')}
      schema="recipient"
      field={{
        name: 'name',
        kind: 'name',
        label: t('fields.name'),
        placeholder: t('settings.recipientExample'),
      }}
      save={save}
      onClose={onClose}
    />
  );
}
