// For each former member with conflicts: a way to void them all and stop any more.

import { useState } from 'react';
import { membersOf } from '../../../functions/domain/event';
import { formatMoney } from '../../../functions/domain/money';
import { sumPesewas } from '../../../functions/domain/totals';
import { t } from '../../i18n';
import { stopFormerMember } from '../../store/team/operations';
import Button from '../common/Button';
import ReasonSheet from '../forms/ReasonSheet';

export default function FormerFilers({ event, conflicts }) {
  const [chosen, setChosen] = useState(null);
  const filedBy = ({ id }) => conflicts.filter(({ recordedById }) => recordedById === id);
  const filers = membersOf(event).filter(
    (each) => each.status === 'removed' && filedBy(each).length,
  );
  const filed = chosen && filedBy(chosen);
  return (
    <>
      {filers.map((member) => (
        <Button
          key={member.id}
          look="quiet"
          label={t('conflicts.stop.menu', { name: member.name })}
          onPress={() => setChosen(member)}
        />
      ))}
      {chosen ? (
        <ReasonSheet
          words="conflicts.stop"
          params={{
            name: chosen.name,
            count: filed.length,
            amount: formatMoney(sumPesewas(filed)),
          }}
          save={({ reason }) => stopFormerMember({ eventId: event.id, userId: chosen.id, reason })}
          onClose={() => setChosen(null)}
        />
      ) : null}
    </>
  );
}
