// The lists that were brought in: how far each has synced, and the way to void it.

import { useState } from 'react';
import { formatMoney } from '../../../functions/domain/money';
import { formatDateTime } from '../../../functions/domain/time';
import { useReckoning } from '../../hooks/useBook';
import { t } from '../../i18n';
import { voidImport } from '../../store/lists/operations';
import { selectImports } from '../../store/lists/selectors';
import { dotted } from '../../utils/dotted';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Meter from '../common/Meter';
import SumRow from '../common/SumRow';
import ReasonSheet from '../forms/ReasonSheet';

const titleOf = ({ part, ids }) =>
  t(part === 'entries' ? 'counts.contributions' : 'lists.pledgeCount', { count: ids.length });

/** @param {{ eventId: string }} props */
export default function ImportsCard({ eventId }) {
  const imports = useReckoning(selectImports, eventId);
  const [chosen, setChosen] = useState(null);

  function drawImport(list) {
    const { id, ids, synced, createdAt, pesewas } = list;
    const isSending = synced < ids.length;
    const state = isSending ? t('lists.sending', { synced, all: ids.length }) : t('lists.sent');
    return (
      <SumRow
        key={id}
        title={titleOf(list)}
        note={dotted(formatDateTime(createdAt), state)}
        value={formatMoney(pesewas)}
        testID="import"
        onPress={() => setChosen(list)}
      >
        {isSending ? <Meter share={synced / ids.length} /> : null}
      </SumRow>
    );
  }

  return (
    <>
      {imports.length ? (
        <Card dense title={t('lists.earlier')}>
          <AppText type="small">{t('lists.tapToVoid')}</AppText>
          {imports.map(drawImport)}
        </Card>
      ) : null}
      {chosen ? (
        <ReasonSheet
          words="lists.void"
          params={{ what: titleOf(chosen), amount: formatMoney(chosen.pesewas) }}
          save={({ reason }) => voidImport(eventId, chosen, reason)}
          onClose={() => setChosen(null)}
        />
      ) : null}
    </>
  );
}
