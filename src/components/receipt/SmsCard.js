// The giver's phone, and what became of each message to it.

import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { formatPhone, isGhanaMobile } from '../../../functions/domain/phone';
import { formatDateTime } from '../../../functions/domain/time';
import { useBookStatus, useReckoning } from '../../hooks/useBook';
import { t } from '../../i18n';
import { selectMessagesAbout } from '../../store/book/reckonings';
import { checkDelivery } from '../../store/messages/operations';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Stack from '../common/Stack';
import Tag from '../common/Tag';
import { describeFailure } from './smsFailure';

const TONES = {
  queued: 'waiting',
  waiting: 'waiting',
  sent: 'plain',
  delivered: 'good',
  failed: 'bad',
};
const ASK_AFTER_MS = [2000, 10_000, 30_000];

function Message({ log, entry }) {
  const { status, text } = log.error ? describeFailure(log, entry) : { status: log.status };
  return (
    <Stack gap="xs">
      <Tag tone={TONES[status]} label={t(`sms.status.${status}`)} />
      <AppText type="small">
        {t(`sms.about.${log.purpose}`, { sender: log.sender, time: formatDateTime(log.at) })}
      </AppText>
      {text ? <AppText type="caption">{text}</AppText> : null}
    </Stack>
  );
}

export default function SmsCard({ eventId, entry }) {
  const { id, contributorPhone, receiptNo } = entry;
  const dispatch = useDispatch();
  const textable = isGhanaMobile(contributorPhone);
  const logs = useReckoning(selectMessagesAbout, eventId, id);
  const { whole, problem } = useBookStatus(eventId, ['messages']);
  const underWay = logs.filter(({ status }) => ['queued', 'sent'].includes(status)).length;

  // Some gateways tell of delivery only when asked.
  useEffect(() => {
    const ask = () => dispatch(checkDelivery({ eventId, contributionId: id })).catch(() => {});
    const timers = underWay ? ASK_AFTER_MS.map((ms) => setTimeout(ask, ms)) : [];
    return () => timers.forEach(clearTimeout);
  }, [dispatch, eventId, id, underWay]);

  const nothing =
    (!textable && 'ghanaOnly') ||
    (!receiptNo && 'afterSync') ||
    (whole ? 'none' : problem && 'unknown');

  return (
    <Card dense title={t('sms.title', { phone: formatPhone(contributorPhone) })} testID="sms">
      {!logs.length && nothing ? <AppText type="small">{t(`sms.${nothing}`)}</AppText> : null}
      {logs.map((log) => (
        <Message key={log.id} log={log} entry={entry} />
      ))}
    </Card>
  );
}
