// One handover: its collector confirms or disputes it, and an organiser can void it.

import { useState } from 'react';
import { formatMoney } from '../../../functions/domain/money';
import { formatDateTime } from '../../../functions/domain/time';
import { useAction } from '../../hooks/useAction';
import { useEvent } from '../../hooks/useEvent';
import { t } from '../../i18n';
import { answerHandover, voidHandover } from '../../store/money/operations';
import { denominationName } from '../../utils/denominations';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Line from '../common/Line';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import Tag from '../common/Tag';
import ReasonSheet from '../forms/ReasonSheet';
import VoidButton from '../forms/VoidButton';

const TONES = { waiting: 'waiting', confirmed: 'good', disputed: 'bad', void: 'bad' };

export default function HandoverCard({ eventId, handover }) {
  const { id: handoverId, status, counted } = handover;
  const { uid, may } = useEvent(eventId);
  const { run, busy, error } = useAction();
  const [disputing, setDisputing] = useState(false);
  const answer = (values) => answerHandover({ eventId, handoverId, ...values });
  const toAnswer = handover.collectorId === uid && ['waiting', 'disputed'].includes(status);
  const reason = handover.voidReason ?? handover.disputeReason;

  return (
    <Card testID="handover">
      <Line
        label={formatDateTime(handover.createdAt)}
        value={formatMoney(handover.amountPesewas)}
      />
      {counted ? (
        <AppText type="small">
          {counted
            .map(({ pesewas, count }) => `${count} × ${denominationName(pesewas)}`)
            .join(', ')}
        </AppText>
      ) : null}
      <Stack row spread wrap>
        <Tag tone={TONES[status]} label={t(`handover.status.${status}`, { reason })} />
        {may('keepAccounts') && status !== 'void' ? (
          <VoidButton
            words="handover.void"
            save={(values) => voidHandover({ eventId, handoverId, ...values })}
          />
        ) : null}
      </Stack>
      {handover.unsynced ? <Tag tone="waiting" label={t('book.unsynced')} /> : null}
      <Notice error={error} />
      {toAnswer ? (
        <Stack row wrap>
          {status === 'waiting' ? (
            <Button
              grow
              look="outline"
              label={t('handover.disputeButton')}
              onPress={() => setDisputing(true)}
            />
          ) : null}
          <Button
            grow
            label={t('handover.confirm')}
            busy={busy}
            onPress={() => run(answer({ confirm: true }))}
          />
        </Stack>
      ) : null}
      {disputing ? (
        <ReasonSheet
          words="handover.dispute"
          save={(values) => answer({ ...values, confirm: false })}
          onClose={() => setDisputing(false)}
        />
      ) : null}
    </Card>
  );
}
