// Sends each giver one thank-you SMS, and shows how it went.

import { useState } from 'react';
import { formatPhone } from '../../../../functions/domain/phone';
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
import { useAction } from '../../../hooks/useAction';
import { useEvent } from '../../../hooks/useEvent';
import { useThanks } from '../../../hooks/useThanks';
import { t } from '../../../i18n';

export default function ThanksScreen({ route }) {
  const { eventId } = route.params;
  const { event } = useEvent(eventId);
  const { progress, problem, send } = useThanks(eventId);
  const { run, busy, error } = useAction();
  const [picked, setPicked] = useState(null);
  const header = { title: t('thanks.title'), subtitle: event.name };

  if (!progress?.reach) {
    return (
      <Screen {...header}>
        {progress ? (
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

  const { wordings, reach, unsent, queued, sent, capped, failed, failures } = progress;
  const wording = picked ?? wordings[0].key;
  const footer = unsent > 0 && (
    <>
      <Notice error={error} />
      <Button
        icon="send-outline"
        label={t('thanks.send', { count: unsent })}
        busy={busy}
        onPress={() => run(send(wording))}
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
        <Notice tone="waiting" text={capped > 0 && t('thanks.capped', { count: capped })} />
      </Card>
      {failed ? (
        <Card title={t('thanks.failed', { count: failed })}>
          {failures.map((failure) => (
            <Stack key={failure.to} row>
              <TitleAndDetail
                title={failure.contributorName}
                detail={`${formatPhone(failure.to)} · ${t(`sms.errors.${failure.error}`)}`}
              />
            </Stack>
          ))}
        </Card>
      ) : null}
      {unsent ? (
        <Card title={t('thanks.wording')}>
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
