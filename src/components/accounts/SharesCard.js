// The surplus or the deficit divided by the family's shares, and what is still due on each.

import { formatMoney } from '../../../functions/domain/money';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { levyShares } from '../../store/pledges/operations';
import { dotted } from '../../utils/dotted';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import DueRow from './DueRow';

/** @param {{ eventId: string, accounts: Accounts, open: Open }} props */
export default function SharesCard({ eventId, accounts: { toShare, shares }, open }) {
  const { run, error } = useAction();
  if (!toShare && !shares.length) return null;
  const money = (pesewas) => formatMoney(Math.abs(pesewas));

  function drawShare({ name, share, party, part, due }) {
    const [side, words] = due < 0 ? ['from', 'receive'] : ['to', 'pay'];
    const left = due ? t(`settle.left.${words}`, { amount: money(due) }) : t('settle.settled');
    const record = () => open('PaymentForm', { [side]: party, due: { pesewas: Math.abs(due) } });
    return (
      <DueRow
        key={name}
        name={name}
        sum={money(part)}
        note={dotted(t('settle.share', { share }), due !== part && left)}
        action={due !== 0 && { label: t(`settle.${words}`), onPress: record }}
        testID="share"
        onOpen={() => open('Movements', { party })}
      />
    );
  }

  return (
    <Card
      dense={shares.length > 0}
      title={t(toShare < 0 ? 'settle.deficit' : 'settle.surplus', { amount: money(toShare) })}
    >
      {shares.length ? null : <AppText type="small">{t('settle.sharesText')}</AppText>}
      {shares.map(drawShare)}
      <Notice error={error} />
      {toShare < 0 && shares.some(({ due }) => due < 0) ? (
        <Button
          look="outline"
          label={t('settle.levy')}
          onPress={() => run(levyShares(eventId, shares), true, () => open('Pledges'))}
        />
      ) : null}
      <Button
        look={shares.length ? 'quiet' : 'outline'}
        label={t(shares.length ? 'settle.changeShares' : 'settle.divide')}
        onPress={() => open('SharesForm')}
      />
    </Card>
  );
}
