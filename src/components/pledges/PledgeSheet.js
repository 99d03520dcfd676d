// What else can be done about one levy or pledge.

import { useState } from 'react';
import { counts, describeGift, numberOf } from '../../../functions/domain/entry';
import { peopleToRemind } from '../../../functions/domain/pledges';
import { searchEntries } from '../../../functions/domain/search';
import { formatDate } from '../../../functions/domain/time';
import { useAction } from '../../hooks/useAction';
import { useReckoning } from '../../hooks/useBook';
import { useClock } from '../../hooks/useClock';
import { t } from '../../i18n';
import { selectBook } from '../../store/book/selectors';
import { linkPayment, sendReminders, voidPledges } from '../../store/pledges/operations';
import { dotted } from '../../utils/dotted';
import AppText from '../common/AppText';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import ReasonSheet from '../forms/ReasonSheet';
import { describePledge } from './PledgeRow';

const MOST_OFFERED = 5;

/**
 * @param {{ eventId: string, pledge: ListedPledge, onOpen: (payment: Entry) => void,
 *   onClose: () => void }} props
 */
export default function PledgeSheet({ eventId, pledge, onOpen, onClose }) {
  const book = useReckoning(selectBook, eventId);
  const { time } = useClock();
  const { run, busy, error } = useAction();
  const [voiding, setVoiding] = useState(false);
  const { id: pledgeId, contributorName } = pledge;
  if (voiding) {
    const save = ({ reason }) => voidPledges({ eventId, ids: [pledgeId], reason });
    return <ReasonSheet words="pledges.void" save={save} onClose={onClose} />;
  }

  const gifts = book.entries.filter((entry) => counts(entry) && entry.amountPesewas);
  const standing = new Set(
    book.pledges.filter(({ status }) => status !== 'void').map(({ id }) => id),
  );
  const loose = gifts.filter((entry) => !standing.has(entry.pledgeId));
  const canRemind = peopleToRemind({ ...book, pledges: [pledge] }, time).length > 0;
  const describe = (entry) =>
    dotted(entry.contributorName, numberOf(entry), formatDate(entry.givenAt));

  return (
    <Sheet title={contributorName} closeLabel={t('common.done')} onClose={onClose}>
      <AppText type="small">{describePledge(pledge)}</AppText>
      <Notice error={error} />
      {gifts
        .filter((entry) => entry.pledgeId === pledgeId)
        .map((entry) => (
          <MenuRow
            key={entry.id}
            icon="receipt-text-outline"
            title={t('pledges.paidSum', { amount: describeGift(entry) })}
            detail={describe(entry)}
            onPress={() => onOpen(entry)}
          />
        ))}
      {searchEntries(pledge.owing ? loose : [], contributorName)
        .slice(0, MOST_OFFERED)
        .map((entry) => (
          <MenuRow
            key={entry.id}
            icon="link-variant"
            end={null}
            title={t('pledges.link', { amount: describeGift(entry) })}
            detail={describe(entry)}
            onPress={() =>
              run(linkPayment({ eventId, pledgeId, contributionId: entry.id }), true, onClose)
            }
          />
        ))}
      {canRemind ? (
        <MenuRow
          icon="message-text-outline"
          title={t(busy === 'remind' ? 'pledges.reminding' : 'pledges.remindOne')}
          end={null}
          onPress={() => run(sendReminders({ eventId, pledgeId }), 'remind', onClose)}
        />
      ) : null}
      <MenuRow icon="cancel" title={t('pledges.void.menu')} onPress={() => setVoiding(true)} />
    </Sheet>
  );
}
