// For each recipient, whether their gifts are pooled or theirs to keep. Draws nothing with none.

import { useAction } from '../../hooks/useAction';
import { useReckoning } from '../../hooks/useBook';
import { t } from '../../i18n';
import { setKeeping } from '../../store/money/operations';
import { selectBooks } from '../../store/money/selectors';
import Card from '../common/Card';
import Notice from '../common/Notice';
import SwitchRow from '../common/SwitchRow';

export default function KeepersCard({ scope: { eventId, all }, accounts }) {
  const books = useReckoning(selectBooks, eventId, Boolean(all));
  const { run, error } = useAction();
  const keepers = books.flatMap(({ plans }) => plans[0]?.keepers ?? []);
  const listed = books.flatMap(({ event }) => event.recipients);
  const given = accounts.gifts.map(({ givenTo }) => givenTo);
  const names = [...new Set([...listed, ...given, ...keepers])].filter(Boolean);
  if (!names.length) return null;

  function drawRecipient(name) {
    const count = keepers.filter((each) => each === name).length;
    const state = (count === books.length && 'keeps') || (count ? 'keepsSome' : 'pooled');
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
      {names.map(drawRecipient)}
      <Notice error={error} />
    </Card>
  );
}
