// The dashboard's one card for whatever needs this user. Draws nothing when nothing does.

import { formatMoney } from '../../../functions/domain/money';
import { sumPesewas } from '../../../functions/domain/totals';
import { useReckoning } from '../../hooks/useBook';
import { useDiscreet } from '../../hooks/useDiscreet';
import { useEvent } from '../../hooks/useEvent';
import { t } from '../../i18n';
import { selectAttention } from '../../store/book/reckonings';
import { selectUnprinted } from '../../store/printing/slice';
import Card from '../common/Card';
import MenuRow from '../common/MenuRow';

// The list that is counted, who deals with it, its icon, its wording and its screen.
const KINDS = [
  ['requests', 'void', 'help-circle-outline', 'attention.requests', 'Attention'],
  ['doubles', 'void', 'content-duplicate', 'attention.doubles', 'Attention'],
  ['conflicts', 'admit', 'alert-outline', 'conflicts.sum', 'Conflicts'],
  ['disputes', 'keepAccounts', 'hand-coin-outline', 'attention.disputes', 'Attention'],
  ['failedMessages', 'record', 'message-alert-outline', 'unsent.messages', 'Unsent'],
  ['unprinted', 'record', 'printer-alert', 'unsent.slips', 'Unsent'],
];

/** @param {{ eventId: string, open: Open }} props */
export default function AttentionCard({ eventId, open }) {
  const { may } = useEvent(eventId);
  const { veil } = useDiscreet();
  const lists = {
    ...useReckoning(selectAttention, eventId),
    unprinted: useReckoning(selectUnprinted, eventId),
  };
  const kinds = KINDS.filter(([list, needs]) => may(needs) && lists[list].length);
  if (!kinds.length) return null;
  const amount = veil(formatMoney(sumPesewas(lists.conflicts)));
  return (
    <Card dense title={t(may('readAll') ? 'attention.title' : 'unsent.title')} testID="attention">
      {kinds.map(([list, , icon, words, screen]) => (
        <MenuRow
          key={list}
          icon={icon}
          title={t(words, { count: lists[list].length, amount })}
          onPress={() => open(screen)}
        />
      ))}
    </Card>
  );
}
