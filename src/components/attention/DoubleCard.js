// Two entries that both count, although one was entered in place of the other.

import { describeGift, numberOf } from '../../../functions/domain/entry';
import { t } from '../../i18n';
import { keepSeparate, voidContribution } from '../../store/entries/operations';
import Answers from '../common/Answers';
import AppText from '../common/AppText';
import Card from '../common/Card';
import MenuRow from '../common/MenuRow';

/**
 * Taking them for one gift voids the `first`. `place` is the card's place in a list.
 * @param {{ eventId: string, first: Entry, second: Entry, place: number,
 *   onOpen: (entry: Entry) => void }} props
 */
export default function DoubleCard({ eventId, first, second, place, onOpen }) {
  const reason = t('attention.double.reason', { number: numberOf(second) });
  const answer = (isOneGift) =>
    isOneGift
      ? voidContribution({ eventId, contributionId: first.id, reason })
      : keepSeparate({ eventId, contributionId: second.replacesId ? second.id : first.id });
  return (
    <Card title={t('attention.double.title')} testID="double">
      <AppText type="small">{t('attention.double.text')}</AppText>
      {[first, second].map((entry) => (
        <MenuRow
          key={entry.id}
          icon="receipt-text-outline"
          title={`${entry.contributorName}, ${describeGift(entry)}`}
          detail={numberOf(entry)}
          onPress={() => onOpen(entry)}
        />
      ))}
      <Answers
        no={t('attention.double.keep')}
        yes={t('attention.double.void')}
        guard={place}
        answer={answer}
      />
    </Card>
  );
}
