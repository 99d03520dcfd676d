// One party's balance and every movement behind it, or with no party those of all the pockets. To a
// collector their own is "My collections".

import { accountOf } from '../../../../functions/domain/accounts';
import { handsOf, isPocket } from '../../../../functions/domain/accounts/parties';
import { describeForeign, isNothing } from '../../../../functions/domain/accounts/sums';
import { formatMoney } from '../../../../functions/domain/money';
import BalanceCard from '../../../components/accounts/BalanceCard';
import ClosingSlipCard from '../../../components/accounts/ClosingSlipCard';
import CollectionsCard from '../../../components/accounts/CollectionsCard';
import LinesCard from '../../../components/accounts/LinesCard';
import { netLines } from '../../../components/accounts/netLines';
import { occasionOf } from '../../../components/accounts/occasionOf';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Figure from '../../../components/common/Figure';
import Line from '../../../components/common/Line';
import Screen from '../../../components/common/Screen';
import Waiting from '../../../components/common/Waiting';
import { useAccounts } from '../../../hooks/useAccounts';
import { useReckoning } from '../../../hooks/useBook';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { selectHasAccounts } from '../../../store/money/selectors';

/** `[wording, screen, its params]` for what an organiser would do next about an account. */
function nextStepFor({ party, owed, overpaid }, whole) {
  if (isPocket(party)) {
    const words = party.kind === 'hands' ? 'handover.record' : 'moves.move';
    return party.kind !== 'unstated' && [words, 'MoveForm', { from: party }];
  }
  if (!whole) return null;
  if (owed && !isNothing(owed)) return ['settle.record', 'PaymentForm', { to: party, due: owed }];
  const isOverpaid = overpaid && !isNothing(overpaid);
  return isOverpaid && ['settle.refund', 'PaymentForm', { from: party, due: overpaid }];
}

/**
 * A `collectorId` stands for the party that is that member's hands.
 * @param {ScreenProps<Scope & { party?: Party, collectorId?: string }>} props
 */
export default function MovementsScreen({ navigation, route }) {
  const { eventId, all, collectorId, party = collectorId && handsOf(collectorId) } = route.params;
  // Someone removed from the team has no event, and can still answer for their handovers.
  const { event, uid, may } = useEvent(eventId);
  const mayKeep = may('keepAccounts');
  const parts = mayKeep ? undefined : ['entries', 'moves'];
  const { accounts, occasions, whole, problem } = useAccounts({ eventId, all }, parts);
  const hasGifts = useReckoning((state) => selectHasAccounts(state, eventId, all, ['entries']));
  const open = (screen, params) => navigation.push(screen, { eventId, all, ...params });
  const account = party && accountOf(accounts, party);
  const holderId = party?.kind === 'hands' && party.memberId;
  // A line with `filters` adds up gifts, which takes the whole book.
  const lines = netLines(account ? [account] : accounts.pockets).filter(
    ({ filters }) => hasGifts || !filters,
  );
  const header = {
    title: holderId === uid ? t('collector.mine') : (account?.name ?? t('accounts.inHand')),
    subtitle: accounts.event.name,
  };

  if (!mayKeep && holderId !== uid) {
    return (
      <Screen {...header} title={t('accounts.title')}>
        <Waiting problem="not-allowed" />
      </Screen>
    );
  }
  const [words, screen, params] = (mayKeep && account && nextStepFor(account, whole)) || [];
  const balance = account ? (
    <BalanceCard account={account} />
  ) : (
    <Card dense>
      <Figure label={t('accounts.inHand')} value={formatMoney(accounts.inHand)} />
      {describeForeign(accounts.foreignHeld).map((notes) => (
        <Line key={notes} label={t('moves.notes')} value={notes} />
      ))}
    </Card>
  );
  return (
    <Screen
      {...header}
      footer={
        words && (
          <Button
            label={t(words)}
            onPress={() => open(screen, { ...params, ...occasionOf(account) })}
          />
        )
      }
    >
      {whole ? event && balance : <Waiting problem={problem} />}
      {lines.length ? (
        <LinesCard {...{ lines, occasions, party, uid, mayKeep, open }} event={accounts.event} />
      ) : null}
      {event && holderId && !all ? (
        <CollectionsCard eventId={eventId} collectorId={holderId} open={open} />
      ) : null}
      {event && holderId === uid ? <ClosingSlipCard eventId={eventId} collectorId={uid} /> : null}
    </Screen>
  );
}
