// Every movement behind a figure: the gifts, then prices and moves from the latest.

import { useState } from 'react';
import {
  byDate,
  chargeOf,
  describeRoute,
  moveName,
  sideName,
} from '../../../functions/domain/accounts/moves';
import { isCreditor, partyKey } from '../../../functions/domain/accounts/parties';
import { negated } from '../../../functions/domain/accounts/sums';
import { KIND_NAMES, METHOD_NAMES } from '../../../functions/domain/entry';
import { memberName } from '../../../functions/domain/event';
import { formatMoney } from '../../../functions/domain/money';
import { formatDate } from '../../../functions/domain/time';
import { t } from '../../i18n';
import { dotted } from '../../utils/dotted';
import Button from '../common/Button';
import Card from '../common/Card';
import SomeOf from '../common/SomeOf';
import Stack from '../common/Stack';
import SumRow from '../common/SumRow';
import Tag from '../common/Tag';
import ExpenseMenu from './ExpenseMenu';
import MoveAnswers from './MoveAnswers';
import MoveSheet from './MoveSheet';
import { occasionName, stackSum } from './wording';

const TONES = { waiting: 'waiting', confirmed: 'good', disputed: 'bad', void: 'bad' };

const recordOf = ({ move, expense }) => move ?? expense;

/** A party's own list names only the other end. */
function describeEnds(event, { move, side }, party) {
  if (partyKey(move.from) === partyKey(move.to)) return !party && sideName(event, move, 'from');
  if (!party || !side) return describeRoute(event, move);
  const other = side === 'from' ? 'to' : 'from';
  return t(`moves.ends.${other}`, { name: sideName(event, move, other) });
}

function describeLine(event, line, party) {
  const { filters, count, move, expense } = line;
  if (move) {
    const charge = chargeOf(move) && t('moves.charged', { amount: formatMoney(chargeOf(move)) });
    return [moveName(move), formatDate(move.date), describeEnds(event, line, party), charge];
  }
  if (expense) {
    const earlier = expense.earlierPrices?.map((price) => formatMoney(price)).join(', ');
    const was = earlier && t('expenses.earlier', { earlier });
    return [t('expenses.price'), formatDate(expense.date), was];
  }
  const way = METHOD_NAMES[filters.method] ?? KIND_NAMES[filters.kind];
  const collector = !party && filters.collector && memberName(event, filters.collector);
  return [t('counts.contributions', { count }), way, collector];
}

function Tags({ record: { status, answers = {}, voidReason, disputeReason, unsynced } }) {
  const reason = voidReason ?? disputeReason;
  return (
    <>
      {status === 'void' || Object.keys(answers).length ? (
        <Tag tone={TONES[status]} label={t(`handover.status.${status}`, { reason })} />
      ) : null}
      {unsynced ? <Tag tone="waiting" label={t('book.unsynced')} /> : null}
    </>
  );
}

/**
 * `lines` are one `party`'s, or else those of all the pockets. For a creditor, what adds to the
 * debt shows as positive. `occasions` are those that the lines come from.
 * @param {{ event: Event, lines: Line[], occasions: Event[], party?: Party, uid: string,
 *   mayKeep: boolean, open: Open }} props `mayKeep` is the right to keep the accounts
 */
export default function LinesCard({ event, lines, occasions, party, uid, mayKeep, open }) {
  const [chosenId, setChosenId] = useState(null);
  const dated = lines.filter(recordOf).sort((a, b) => byDate(recordOf(b), recordOf(a)));
  const isToAnswer = ({ move, side, isVoid }) =>
    !isVoid &&
    move?.[side]?.memberId === uid &&
    ['waiting', 'disputed'].includes(move.answers[side]);
  const asked = dated.filter(isToAnswer);
  const rows = [...new Set([...asked, ...lines.filter(({ filters }) => filters), ...dated])];
  const chosen = dated.find(({ id }) => id === chosenId);
  const price = dated.find(({ expense, isVoid }) => expense && !isVoid);
  const Chosen = chosen?.move ? MoveSheet : ExpenseMenu;

  function drawLine(line) {
    const { id, eventId, filters, move, isVoid } = line;
    const [title, ...notes] = describeLine(event, line, party);
    const isUnstated = !isVoid && [move?.from.kind, move?.to.kind].includes('unstated');
    return (
      <Stack key={id} gap="xs" testID="movement">
        <SumRow
          title={title}
          note={dotted(...notes, occasionName(occasions, line))}
          value={stackSum(party && isCreditor(party) ? negated(line) : line)}
          struck={isVoid}
          onPress={() => (filters ? open('Contributions', { eventId, filters }) : setChosenId(id))}
        >
          {filters ? null : <Tags record={recordOf(line)} />}
        </SumRow>
        {isToAnswer(line) ? <MoveAnswers line={line} place={asked.length} /> : null}
        {isUnstated && mayKeep ? (
          <Button
            look="outline"
            label={t('moves.state')}
            onPress={() => open('StatePocket', { eventId, moveId: move.id })}
          />
        ) : null}
      </Stack>
    );
  }

  return (
    <Card dense title={t('moves.movements')}>
      <SomeOf rows={rows}>{drawLine}</SomeOf>
      {price ? (
        <Button look="quiet" label={t('expenses.change')} onPress={() => setChosenId(price.id)} />
      ) : null}
      {chosen ? <Chosen event={event} line={chosen} onClose={() => setChosenId(null)} /> : null}
    </Card>
  );
}
