// The field for a texted code, and the way to ask for another.

import { formatPhone } from '../../../functions/domain/phone';
import { useCodeResend } from '../../hooks/useCodeResend';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import TextField from '../forms/TextField';

/**
 * The children follow the code, inside the card.
 * @param {{ form: SchemaForm, sent: SentCode, children: ReactNode }} props
 */
export default function CodeCard({ form, sent, children }) {
  const { seconds, resend } = useCodeResend(sent);
  return (
    <Card>
      <AppText>{t('code.sentTo', { phone: formatPhone(sent.phone) })}</AppText>
      <TextField
        control={form.control}
        name="code"
        kind="code"
        label={t('fields.code')}
        autoFocus
        onSubmit={form.submit}
      />
      {children}
      <Notice tone="good" text={form.done === 'resend' && t('code.resent')} />
      {seconds ? (
        <AppText type="small" centred>
          {t('code.resendIn', { seconds })}
        </AppText>
      ) : (
        <Button
          look="quiet"
          label={t('code.resend')}
          busy={form.busy === 'resend'}
          onPress={() => form.run(resend, 'resend')}
        />
      )}
    </Card>
  );
}
