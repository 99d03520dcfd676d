// Who holds what, as one table.

import { useSelector } from 'react-redux';
import { describeForeign } from '../../../functions/domain/accounts/sums';
import { formatMoney } from '../../../functions/domain/money';
import { useClock } from '../../hooks/useClock';
import { t } from '../../i18n';
import { selectUnheardNames } from '../../store/money/selectors';
import { dotted } from '../../utils/dotted';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Stack from '../common/Stack';
import SumRow from '../common/SumRow';
import PocketTags from './PocketTags';
import { describeCheques } from './wording';

/** @param {{ scope: Scope, accounts: Accounts, open: Open }} props */
export default function HoldersCard({ scope: { eventId, all }, accounts, open }) {
  const { time } = useClock();
  const names = useSelector((state) => selectUnheardNames(state, eventId, all, time));
  return (
    <Card dense title={t('accounts.holders')}>
      {accounts.pockets.length ? null : <AppText type="small">{t('accounts.noMoney')}</AppText>}
      <Stack gap={null}>
        {accounts.pockets.map((pocket) => (
          <SumRow
            key={pocket.key}
            title={pocket.name}
            note={dotted(describeCheques(pocket))}
            value={[formatMoney(pocket.pesewas), ...describeForeign(pocket.foreign)].join('\n')}
            testID="pocket"
            onPress={() => open('Movements', { party: pocket.party })}
          >
            <PocketTags pocket={pocket} />
          </SumRow>
        ))}
      </Stack>
      {names ? <AppText type="small">{t('accounts.unheard', { names })}</AppText> : null}
    </Card>
  );
}
