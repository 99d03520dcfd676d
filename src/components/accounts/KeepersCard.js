// For each recipient, whether their gifts are pooled or theirs to keep. Draws nothing with none.

import { recipientsOf } from '../../../functions/domain/accounts/lines';
import { useAction } from '../../hooks/useAction';
import { useReckoning } from '../../hooks/useBook';
import { t } from '../../i18n';
import { setKeeping } from '../../store/money/operations';
import { selectBooks } from '../../store/money/selectors';
import Card from '../common/Card';
import Notice from '../common/Notice';
import SwitchRow from '../common/SwitchRow';

/** @param {{ scope: Scope, accounts: Accounts }} props */
export default function KeepersCard({ scope: { eventId, all }, accounts }) {
  const books = useReckoning(selectBooks, eventId, Boolean(all));
  const { run, error } = useAction();
  const recipients = recipientsOf(books, accounts.gifts);
  if (!recipients.length) return null;

  function drawRecipient({ name, state }) {
    const set = (keeps) => books.map(({ event }) => ({ eventId: event.id, name, keeps }));
    return (
      <SwitchRow
        key={name}
        title={name}
        detail={t(`settle.${state}`)}
        value={state === 'keeps'}
        onChange={(keeps) => run(setKeeping(set(keeps)))}
      />
    );
  }

  return (
    <Card dense title={t('settle.keepers')}>
      {recipients.map(drawRecipient)}
      <Notice error={error} />
    </Card>
  );
}
