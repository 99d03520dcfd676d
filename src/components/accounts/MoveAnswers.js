// Confirm and Dispute, for the member into or out of whose hands a move went.

import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { answerMove } from '../../store/money/operations';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import ReasonSheet from '../forms/ReasonSheet';

/**
 * The line must have a `move` and a `side`. `place` changes when the buttons move on the screen.
 * @param {{ line: Line, place: number }} props
 */
export default function MoveAnswers({ line: { eventId, move, side }, place }) {
  const { run, busy, error } = useAction();
  const [disputing, setDisputing] = useState(false);
  const answer = (values) => answerMove({ eventId, moveId: move.id, ...values });
  return (
    <>
      <Notice error={error} />
      <Stack row wrap>
        {move.answers[side] === 'waiting' ? (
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
          guard={place}
          onPress={() => run(answer({ confirm: true }))}
        />
      </Stack>
      {disputing ? (
        <ReasonSheet
          words="handover.dispute"
          save={(values) => answer({ ...values, confirm: false })}
          onClose={() => setDisputing(false)}
        />
      ) : null}
    </>
  );
}
