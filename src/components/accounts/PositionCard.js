// A collector's cash, with what never passed through their hands and what is not yet counted apart.

import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { cashPosition } from '../../../functions/domain/cash';
import { METHOD_NAMES } from '../../../functions/domain/entry';
import { formatMoney } from '../../../functions/domain/money';
import { sumPesewas } from '../../../functions/domain/totals';
import { useFeed } from '../../hooks/useFeed';
import { t } from '../../i18n';
import { isToCome, selectUncounted } from '../../store/ledger/selectors';
import Button from '../common/Button';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Heading from '../common/Heading';
import Line from '../common/Line';
import Notice from '../common/Notice';
import Tag from '../common/Tag';
import HeldTags from './HeldTags';

export default function PositionCard({ event: { id: eventId, summary }, collectorId, handovers }) {
  const navigation = useNavigation();
  const theirs = (entries) => entries.filter((entry) => entry.collectorId === collectorId);
  const unsynced = theirs(useSelector((state) => selectUncounted(state, eventId))).filter(isToCome);
  const conflicts = theirs(useFeed('conflicts', { eventId }).rows ?? []);
  const position = cashPosition(summary, handovers, collectorId);
  const { cash, ...others } = position.collected;
  const apart = Object.entries(others).filter(([, pesewas]) => pesewas);
  const sumOf = (entries) => ({ count: entries.length, amount: formatMoney(sumPesewas(entries)) });

  return (
    <>
      <Card dense>
        <Figure
          label={t(position.held < 0 ? 'collector.surplus' : 'collector.held')}
          value={formatMoney(Math.abs(position.held))}
          testID="held"
        />
        <Line label={t('collector.cash')} value={formatMoney(cash)} />
        <Line label={t('collector.handedOver')} value={formatMoney(position.handedOver)} />
        <HeldTags position={{ waiting: position.waiting, disputed: position.disputed }} />
        {unsynced.length ? (
          <Tag tone="waiting" label={t('dashboard.unsynced', sumOf(unsynced))} />
        ) : null}
      </Card>
      <Notice tone="waiting" text={conflicts.length > 0 && t('conflicts.sum', sumOf(conflicts))}>
        <Button
          look="outline"
          label={t('conflicts.review')}
          onPress={() => navigation.navigate('Conflicts', { eventId })}
        />
      </Notice>
      {apart.length ? (
        <Card dense title={t('collector.apart')}>
          {apart.map(([method, pesewas]) => (
            <Line key={method} label={METHOD_NAMES[method]} value={formatMoney(pesewas)} />
          ))}
        </Card>
      ) : null}
      {handovers.length ? <Heading>{t('collector.handovers')}</Heading> : null}
    </>
  );
}
