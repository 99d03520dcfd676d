// An event's SMS receipts: whether they go by themselves, and whom they come from.

import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { setAutoSms, setSenderName } from '../../store/events/operations';
import Card from '../common/Card';
import Notice from '../common/Notice';
import SwitchRow from '../common/SwitchRow';
import Submit from '../forms/Submit';
import TextField from '../forms/TextField';

/** @param {{ event: Event }} props */
export default function SmsSettingsCard({ event: { id: eventId, smsSenderName, autoSms } }) {
  const form = useSchemaForm('sender', { smsSenderName: smsSenderName ?? '' }, (values) =>
    setSenderName({ eventId, ...values }),
  );
  return (
    <Card title={t('settings.sms')}>
      <SwitchRow
        title={t('settings.autoSms')}
        detail={t('settings.autoSmsDetail')}
        value={autoSms}
        disabled={form.busy === 'auto'}
        onChange={(on) => form.run(setAutoSms({ eventId, autoSms: on }), 'auto')}
      />
      <TextField
        control={form.control}
        name="smsSenderName"
        label={t('settings.sender')}
        hint={t('settings.senderHint')}
        placeholder={t('settings.senderExample')}
        autoCapitalize="characters"
        onSubmit={form.submit}
      />
      <Notice tone="good" text={form.done === true && t('settings.senderSaved')} />
      <Submit form={form} look="outline" label={t('settings.saveSender')} />
    </Card>
  );
}
