// One move in full, and what an organiser can do about it.

import { useState } from 'react';
import { chargeOf, moveName, sentOf, sideName } from '../../../functions/domain/accounts/moves';
import { describeSum } from '../../../functions/domain/accounts/sums';
import { memberName } from '../../../functions/domain/event';
import { formatMoney } from '../../../functions/domain/money';
import { formatDate, formatDateTime } from '../../../functions/domain/time';
import { useEvent } from '../../hooks/useEvent';
import { t } from '../../i18n';
import { voidMove } from '../../store/money/operations';
import { denominationName } from '../../utils/denominations';
import Line from '../common/Line';
import Sheet from '../common/Sheet';
import ReasonSheet from '../forms/ReasonSheet';

/** @param {{ event: Event, line: Line, onClose: () => void }} props the line must have a `move` */
export default function MoveSheet({ event, line: { eventId, move }, onClose }) {
  const { may } = useEvent(eventId);
  const [voiding, setVoiding] = useState(false);
  if (voiding) {
    const save = (values) => voidMove({ eventId, moveId: move.id, ...values });
    return <ReasonSheet words="moves.void" save={save} onClose={onClose} />;
  }

  const money = (pesewas) => pesewas && formatMoney(pesewas);
  const counted = move.counted?.map(
    ({ pesewas, count }) => `${count} × ${denominationName(pesewas)}`,
  );
  const lines = [
    ['moves.from', sideName(event, move, 'from')],
    ['moves.to', sideName(event, move, 'to')],
    ['fields.amount', describeSum(sentOf(move))],
    ['moves.cheques', money(move.chequesPesewas)],
    ['handover.counted', counted?.join(', ')],
    ['moves.whatArrived', money(move.arrivedPesewas)],
    ['moves.charge', money(chargeOf(move))],
    ['fields.date', formatDate(move.date)],
    [
      'moves.recorded',
      `${memberName(event, move.recordedById)}, ${formatDateTime(move.createdAt)}`,
    ],
  ].filter(([, value]) => value);
  const voider = may('keepAccounts') &&
    move.status !== 'void' && {
      look: 'outline',
      label: t('corrections.void.only'),
      onPress: () => setVoiding(true),
    };
  return (
    <Sheet title={moveName(move)} closeLabel={t('common.done')} action={voider} onClose={onClose}>
      {lines.map(([words, value]) => (
        <Line key={words} prose label={t(words)} value={value} />
      ))}
    </Sheet>
  );
}
