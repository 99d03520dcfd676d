// Every movement behind a figure: the gifts, then prices and moves from the latest.

import { useState } from 'react';
import { byDate, describeRoute, moveName } from '../../../functions/domain/accounts/moves';
import { describeSum, negated } from '../../../functions/domain/accounts/sums';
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

const TONES = { waiting: 'waiting', confirmed: 'good', disputed: 'bad', void: 'bad' };

const recordOf = ({ move, expense }) => move ?? expense;

function describeLine(event, { filters, count, move, expense }) {
  if (move) return [moveName(move), describeRoute(event, move), formatDate(move.date)];
  if (expense) {
    const earlier = expense.earlierPrices?.map((price) => formatMoney(price)).join(', ');
    const was = earlier && t('expenses.earlier', { earlier });
    return [t('expenses.price'), formatDate(expense.date), was];
  }
  const way = METHOD_NAMES[filters.method] ?? KIND_NAMES[filters.kind];
  const collector = filters.collector && memberName(event, filters.collector);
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
 * `lines` are an account's. For a creditor's, `asDebt` shows what adds to the debt as positive.
 * `occasions` are those that the lines come from.
 */
export default function LinesCard({ event, lines, occasions, asDebt, uid, mayKeep, open }) {
  const [chosenId, setChosenId] = useState(null);
  const dated = lines.filter(recordOf).sort((a, b) => byDate(recordOf(b), recordOf(a)));
  const isToAnswer = ({ move, side, party, isVoid }) =>
    !isVoid && party.memberId === uid && ['waiting', 'disputed'].includes(move?.answers[side]);
  const asked = dated.filter(isToAnswer);
  const rows = [...new Set([...asked, ...lines.filter(({ filters }) => filters), ...dated])];
  const chosen = dated.find(({ id }) => id === chosenId);
  const Chosen = chosen?.move ? MoveSheet : ExpenseMenu;

  function drawLine(line) {
    const { id, eventId, filters, move, isVoid } = line;
    const [title, ...notes] = describeLine(event, line);
    const occasion = occasions.length > 1 && occasions.find((each) => each.id === eventId)?.name;
    const isUnstated = !isVoid && [move?.from.kind, move?.to.kind].includes('unstated');
    return (
      <Stack key={id} gap="xs" testID="movement">
        <SumRow
          title={title}
          note={dotted(...notes, occasion)}
          value={describeSum(asDebt ? negated(line) : line)}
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
      {chosen ? <Chosen event={event} line={chosen} onClose={() => setChosenId(null)} /> : null}
    </Card>
  );
}
