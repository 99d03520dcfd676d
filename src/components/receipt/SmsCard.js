// The contributor's phone, and what became of the latest messages to it.

import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { formatPhone, isGhanaMobile } from '../../../functions/domain/phone';
import { formatDayAndTime } from '../../../functions/domain/time';
import { useBookStatus, useReckoning } from '../../hooks/useBook';
import { t } from '../../i18n';
import { selectMessagesAbout } from '../../store/book/reckonings';
import { checkDelivery, selectIsTextDue } from '../../store/messages/operations';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Stack from '../common/Stack';
import Tag from '../common/Tag';
import { describeFailure } from './smsFailure';

const TONES = {
  unsynced: 'waiting',
  queued: 'waiting',
  waiting: 'waiting',
  sent: 'plain',
  delivered: 'good',
  failed: 'bad',
};
const ASK_AFTER_MS = [2000, 10_000, 30_000];
const SHOWN = 2;

function Message({ log, entry }) {
  const { status, text } = log.error ? describeFailure(log, entry) : { status: log.status };
  const about = t(`sms.about.${status === 'unsynced' ? status : log.purpose}`, {
    sender: log.sender,
    time: formatDayAndTime(log.at),
  });
  return (
    <>
      <Stack row>
        <Tag whole tone={TONES[status]} label={t(`sms.status.${status}`)} />
        <AppText type="small">{about}</AppText>
      </Stack>
      {text ? <AppText type="caption">{text}</AppText> : null}
    </>
  );
}

/** @param {{ eventId: string, entry: Entry }} props */
export default function SmsCard({ eventId, entry }) {
  const { id, contributorPhone } = entry;
  const isDue = useSelector((state) => selectIsTextDue(state, eventId, entry));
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

  const nothing = !logs.length && (whole || !entry.revision ? 'none' : problem && 'unknown');
  const note = textable ? (isDue && 'afterSync') || nothing : 'ghanaOnly';

  return (
    <Card dense testID="sms">
      <AppText type="label">{t('sms.title', { phone: formatPhone(contributorPhone) })}</AppText>
      {note ? <AppText type="small">{t(`sms.${note}`)}</AppText> : null}
      {logs.slice(-SHOWN).map((log) => (
        <Message key={log.id} log={log} entry={entry} />
      ))}
    </Card>
  );
}
