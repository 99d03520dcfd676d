// Makes the statement, for the whole event or for one recipient.

import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useReckoning } from '../../hooks/useBook';
import { t } from '../../i18n';
import { selectSubtotals } from '../../store/book/reckonings';
import { exportStatement } from '../../store/sharing/operations';
import AppText from '../common/AppText';
import Chips from '../common/Chips';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import { plain } from '../forms/options';

export default function StatementSheet({ event, onClose }) {
  const { run, busy, error } = useAction();
  const [recipient, setRecipient] = useState(null);
  const names = useReckoning(selectSubtotals, event.id)
    .byGivenTo.map(({ key }) => key)
    .filter(Boolean);
  const onPress = () => run(exportStatement(event.id, recipient), true, onClose);
  return (
    <Sheet
      title={t('statement.title')}
      onClose={onClose}
      action={{ label: t('statement.make'), busy, onPress }}
    >
      <AppText>{t('statement.text')}</AppText>
      {names.length ? (
        <Chips
          label={t('statement.for')}
          options={[{ value: null, label: t('statement.whole') }, ...plain(names)]}
          value={recipient}
          onChange={setRecipient}
        />
      ) : null}
      <Notice error={error} />
    </Sheet>
  );
}
