// A collector's cash, with what never passed through their hands and what does not count apart.

import { useNavigation } from '@react-navigation/native';
import { METHOD_NAMES } from '../../../functions/domain/entry';
import { formatMoney } from '../../../functions/domain/money';
import { useBookStatus, useReckoning } from '../../hooks/useBook';
import { t } from '../../i18n';
import { selectCollections } from '../../store/book/reckonings';
import Button from '../common/Button';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Line from '../common/Line';
import Notice from '../common/Notice';
import Tag from '../common/Tag';
import OtherGifts from '../events/OtherGifts';
import HeldTags from './HeldTags';

function Cash({ collections: { collected, handedOver, inHand, waiting, disputed } }) {
  return (
    <>
      <Figure
        label={t(inHand < 0 ? 'collector.surplus' : 'collector.inHand')}
        value={formatMoney(Math.abs(inHand))}
        testID="held"
      />
      <Line label={t('collector.cash')} value={formatMoney(collected.cash.pesewas)} />
      <Line label={t('collector.handedOver')} value={formatMoney(handedOver)} />
      <HeldTags position={{ waiting, disputed }} />
    </>
  );
}

export default function PositionCard({ eventId, collectorId }) {
  const navigation = useNavigation();
  const collections = useReckoning(selectCollections, eventId, collectorId);
  const hasHandovers = useBookStatus(eventId, ['handovers']).whole;
  const { collected, conflicts, totals, unsynced } = collections;
  const { cash, ...others } = collected;
  const apart = Object.entries(others).filter(([, { count }]) => count);
  const outside = { count: conflicts.count, amount: formatMoney(conflicts.pesewas) };

  return (
    <>
      <Card dense>
        {hasHandovers ? (
          <Cash collections={collections} />
        ) : (
          <Figure label={t('collector.cash')} value={formatMoney(cash.pesewas)} />
        )}
        <OtherGifts totals={totals} />
        {unsynced.length ? (
          <Tag tone="waiting" label={t('collector.unsynced', { count: unsynced.length })} />
        ) : null}
        {totals.requestCount ? (
          <Tag tone="waiting" label={t('collector.requests', { count: totals.requestCount })} />
        ) : null}
      </Card>
      <Notice tone="waiting" text={conflicts.count > 0 && t('conflicts.sum', outside)}>
        <Button
          look="outline"
          label={t('conflicts.review')}
          onPress={() => navigation.navigate('Conflicts', { eventId })}
        />
      </Notice>
      {apart.length ? (
        <Card dense title={t('collector.apart')} testID="not-cash">
          {apart.map(([method, { pesewas }]) => (
            <Line key={method} label={METHOD_NAMES[method]} value={formatMoney(pesewas)} />
          ))}
        </Card>
      ) : null}
    </>
  );
}
