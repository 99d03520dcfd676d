// Sends each giver one thank-you SMS, and shows how it went.

import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { thanksWordingsOf } from '../../../../functions/domain/messages';
import { combinedEvent } from '../../../../functions/domain/occasions';
import { formatPhone } from '../../../../functions/domain/phone';
import { smsFault } from '../../../../functions/domain/smsFaults';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import Figure from '../../../components/common/Figure';
import Meter from '../../../components/common/Meter';
import Notice from '../../../components/common/Notice';
import RadioRow from '../../../components/common/RadioRow';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import Tag from '../../../components/common/Tag';
import TitleAndDetail from '../../../components/common/TitleAndDetail';
import Waiting from '../../../components/common/Waiting';
import { useOccasions } from '../../../hooks/useAccounts';
import { useAction } from '../../../hooks/useAction';
import { useReckoning } from '../../../hooks/useBook';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { checkThanks, sendThanks } from '../../../store/messages/operations';
import { selectThanksProgress } from '../../../store/money/selectors';

// Thanks go in a batch each minute, so a shorter pause is no sign of trouble.
const STUCK_MS = 90_000;

/** @param {ScreenProps<{ eventId: string }>} props it covers all of that event's occasions */
export default function ThanksScreen({ route }) {
  const { eventId } = route.params;
  const dispatch = useDispatch();
  const { event } = useEvent(eventId);
  const scope = { eventId, all: true };
  const { occasions, whole, problem } = useOccasions(scope, ['entries', 'messages']);
  const progress = useReckoning(selectThanksProgress, eventId, true);
  const { reach, unsent, queued, sent, waiting, waitingFor, failed, failures } = progress;
  const { run, busy, error } = useAction();
  const [picked, setPicked] = useState(null);
  const header = { title: t('thanks.title'), subtitle: combinedEvent(occasions).name };

  // If the count stands still, a message's trigger may have been lost.
  useEffect(() => {
    const check = () => dispatch(checkThanks({ eventId })).catch(() => {});
    const timer = queued && setInterval(check, STUCK_MS);
    return () => clearInterval(timer);
  }, [dispatch, eventId, queued]);

  if (!whole || !reach) {
    return (
      <Screen {...header}>
        {whole ? (
          <EmptyState
            icon="hand-heart-outline"
            title={t('thanks.noneTitle')}
            text={t('thanks.none')}
          />
        ) : (
          <Waiting problem={problem} />
        )}
      </Screen>
    );
  }

  const wordings = thanksWordingsOf(event);
  const wording = picked ?? wordings[0].key;
  const footer = unsent > 0 && (
    <>
      <Notice error={error} />
      <Button
        guard
        icon="send-outline"
        label={t(waiting === unsent ? 'thanks.tryNow' : 'thanks.send', { count: unsent })}
        busy={busy}
        onPress={() => run(sendThanks({ eventId, wording }))}
      />
    </>
  );

  return (
    <Screen {...header} footer={footer}>
      <Card>
        <Figure
          label={t('thanks.thanked')}
          value={t('thanks.progress', { sent, reach })}
          testID="thanked"
        />
        <Meter share={sent / reach} />
        <AppText type="small">{t('thanks.reach', { count: reach })}</AppText>
        {queued ? <Tag tone="waiting" label={t('thanks.queued', { count: queued })} /> : null}
        {waiting ? (
          <Notice
            tone="waiting"
            text={t('thanks.waiting', { count: waiting, cause: smsFault(waitingFor).text })}
          />
        ) : null}
      </Card>
      {failed ? (
        <Card title={t('thanks.failed', { count: failed })}>
          {failures.map((failure) => (
            <Stack key={failure.to} row>
              <TitleAndDetail
                title={failure.contributorName}
                detail={`${formatPhone(failure.to)} · ${smsFault(failure.error).text}`}
              />
            </Stack>
          ))}
        </Card>
      ) : null}
      {unsent ? (
        <Card title={t('thanks.wording')}>
          {occasions.length > 1 ? <AppText type="small">{t('thanks.occasions')}</AppText> : null}
          {wordings.map(({ key, text }) => (
            <RadioRow
              key={key}
              title={t(`thanks.wordings.${key}`)}
              detail={text}
              chosen={key === wording}
              onPress={() => setPicked(key)}
            />
          ))}
        </Card>
      ) : null}
    </Screen>
  );
}
