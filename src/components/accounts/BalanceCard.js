// What one party holds or is owed.

import { isCreditor, isPocket } from '../../../functions/domain/accounts/parties';
import { describeForeign, negated } from '../../../functions/domain/accounts/sums';
import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Line from '../common/Line';
import PocketTags from './PocketTags';

/** @param {{ account: Account }} props */
export default function BalanceCard({ account }) {
  const { party } = account;
  if (party.kind === 'unstated') {
    const isOpen = account.lines.some(({ isVoid }) => !isVoid);
    return (
      <Card>
        <AppText>{t(isOpen ? 'accounts.unstatedText' : 'accounts.allStated')}</AppText>
      </Card>
    );
  }
  const isOwed = isCreditor(party) && account.pesewas <= 0;
  const { pesewas, cheques, foreign } = isOwed ? negated(account) : account;
  const debt = isOwed ? 'accounts.owed' : 'settle.overpaid';
  const label = isPocket(party) ? 'accounts.inHand' : isCreditor(party) ? debt : 'settle.sharedOut';
  return (
    <Card dense>
      <Figure label={t(label)} value={formatMoney(pesewas)} testID="held" />
      {cheques ? (
        <>
          <Line label={t('moves.cash')} value={formatMoney(pesewas - cheques)} />
          <Line label={t('moves.cheques')} value={formatMoney(cheques)} />
        </>
      ) : null}
      {describeForeign(foreign).map((notes) => (
        <Line key={notes} label={t('moves.notes')} value={notes} />
      ))}
      {isPocket(party) ? <PocketTags pocket={account} /> : null}
    </Card>
  );
}
