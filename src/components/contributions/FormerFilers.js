// For each former member among `filerIds`: a way to clear all that they filed, and stop any more.

import { useState } from 'react';
import { membersOf } from '../../../functions/domain/event';
import { formatMoney } from '../../../functions/domain/money';
import { sumPesewas } from '../../../functions/domain/totals';
import { useReckoning } from '../../hooks/useBook';
import { t } from '../../i18n';
import { selectAttention } from '../../store/book/reckonings';
import { stopFormerMember } from '../../store/team/operations';
import Button from '../common/Button';
import ReasonSheet from '../forms/ReasonSheet';

/** @param {{ event: Event, filerIds: string[] }} props */
export default function FormerFilers({ event, filerIds }) {
  const { conflicts } = useReckoning(selectAttention, event.id);
  const [chosenId, setChosenId] = useState(null);
  const filers = membersOf(event)
    .filter(({ id, status }) => status === 'removed' && filerIds.includes(id))
    .map(({ id, name }) => {
      const filed = conflicts.filter(({ recordedById }) => recordedById === id);
      return {
        id,
        words: filed.length ? 'conflicts.stop' : 'requests.stop',
        params: { name, count: filed.length, amount: formatMoney(sumPesewas(filed)) },
      };
    });
  const chosen = filers.find(({ id }) => id === chosenId);
  return (
    <>
      {filers.map(({ id, words, params }) => (
        <Button
          key={id}
          look="outline"
          label={t(`${words}.menu`, params)}
          onPress={() => setChosenId(id)}
        />
      ))}
      {chosen ? (
        <ReasonSheet
          words={chosen.words}
          params={chosen.params}
          save={({ reason }) => stopFormerMember({ eventId: event.id, userId: chosen.id, reason })}
          onClose={() => setChosenId(null)}
        />
      ) : null}
    </>
  );
}
