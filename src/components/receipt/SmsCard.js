// The giver's phone, and what became of each message to it.

import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { formatPhone, isGhanaMobile } from '../../../functions/domain/phone';
import { formatDateTime } from '../../../functions/domain/time';
import { useFeed } from '../../hooks/useFeed';
import { t } from '../../i18n';
import { callServer } from '../../store/server';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Stack from '../common/Stack';
import Tag from '../common/Tag';

const TONES = { queued: 'waiting', sent: 'plain', delivered: 'good', failed: 'bad' };
const ASK_AFTER_MS = [2000, 10_000, 30_000];

export default function SmsCard({ entry: { id, eventId, contributorPhone, receiptNo } }) {
  const dispatch = useDispatch();
  const textable = isGhanaMobile(contributorPhone);
  const { rows, problem } = useFeed('smsLogs', {
    eventId,
    id,
    watch: textable && Boolean(receiptNo),
  });
  const logs = [...(rows ?? [])].sort((a, b) => a.at - b.at);
  const underWay = logs.filter(({ status }) => ['queued', 'sent'].includes(status)).length;

  // Some gateways tell of delivery only when asked.
  useEffect(() => {
    const ask = () =>
      dispatch(callServer('checkDelivery', { eventId, contributionId: id })).catch(() => {});
    const timers = underWay ? ASK_AFTER_MS.map((ms) => setTimeout(ask, ms)) : [];
    return () => timers.forEach(clearTimeout);
  }, [dispatch, eventId, id, underWay]);

  const nothing =
    (!textable && 'ghanaOnly') ||
    (!receiptNo && 'afterSync') ||
    (rows ? 'none' : problem && 'unknown');

  return (
    <Card dense title={t('sms.title', { phone: formatPhone(contributorPhone) })} testID="sms">
      {!logs.length && nothing ? <AppText type="small">{t(`sms.${nothing}`)}</AppText> : null}
      {logs.map((log) => (
        <Stack key={log.id} gap="xs">
          <Tag tone={TONES[log.status]} label={t(`sms.status.${log.status}`)} />
          <AppText type="small">
            {t(`sms.about.${log.purpose}`, { sender: log.sender, time: formatDateTime(log.at) })}
          </AppText>
          {log.error ? <AppText type="caption">{t(`sms.errors.${log.error}`)}</AppText> : null}
        </Stack>
      ))}
    </Card>
  );
}
