// An open request: who asked, why, what would change, and an organiser's two answers.

import { describeGift } from '../../../functions/domain/entry';
import { memberName } from '../../../functions/domain/event';
import { GIFT_FIELDS, shownValue } from '../../../functions/domain/giftFields';
import { useEvent } from '../../hooks/useEvent';
import { t } from '../../i18n';
import { answerVoidRequest } from '../../store/entries/operations';
import Answers from '../common/Answers';
import AppText from '../common/AppText';
import Line from '../common/Line';
import Stack from '../common/Stack';

// These are told together, as "the gift".
const PARTS_OF_GIFT = ['kind', 'amountPesewas', 'item', 'foreignCurrency', 'foreignAmount'];
const DETAILS = GIFT_FIELDS.filter(({ name, label }) => label && !PARTS_OF_GIFT.includes(name));

/** `[label, before, after]` for each thing that a correction changes. */
const changesOf = (event, entry, proposal) =>
  [
    [t('fields.gift'), describeGift],
    ...DETAILS.map((field) => [field.label, (each) => shownValue(field, each)]),
    [t('fields.collector'), (each) => memberName(event, each.collectorId)],
    [t('fields.announce'), (each) => t(`announceChoices.${each.announce}`)],
  ]
    .map(([label, read]) => [
      label,
      ...[entry, proposal].map((each) => read(each) ?? t('common.none')),
    ])
    .filter(([, before, after]) => before !== after);

/**
 * The entry must have a `voidRequest`. `place` is the request's place in a list.
 * @param {{ event: Event, entry: Entry, proposal: ?Entry, place?: number }} props
 */
export default function RequestDetails({ event, entry, proposal, place = 0 }) {
  const { id: voidRequestId, by, reason, replacementId } = entry.voidRequest;
  const { may } = useEvent(event.id);
  const kind = replacementId ? 'correction' : 'void';
  const subject = { eventId: event.id, contributionId: entry.id, voidRequestId };
  return (
    <Stack>
      <AppText>{t(`requests.by.${kind}`, { name: memberName(event, by), reason })}</AppText>
      {(proposal ? changesOf(event, entry, proposal) : []).map(([label, before, after]) => (
        <Line key={label} prose label={label} value={t('requests.change', { before, after })} />
      ))}
      {may('void') ? (
        <Answers
          no={t('requests.decline')}
          yes={t(`requests.grant.${kind}`)}
          guard={`${place} ${voidRequestId}`}
          answer={(grant) => answerVoidRequest({ ...subject, grant })}
        />
      ) : null}
    </Stack>
  );
}
