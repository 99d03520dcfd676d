// What else a collector accounts for: gifts that never came into their hands, or do not count yet.

import { METHOD_NAMES } from '../../../functions/domain/entry';
import { formatMoney } from '../../../functions/domain/money';
import { useBookStatus, useReckoning } from '../../hooks/useBook';
import { t } from '../../i18n';
import { selectCollections } from '../../store/money/selectors';
import Button from '../common/Button';
import Card from '../common/Card';
import Line from '../common/Line';
import Notice from '../common/Notice';

/** @param {{ eventId: string, collectorId: string, open: Open }} props */
export default function CollectionsCard({ eventId, collectorId, open }) {
  const collections = useReckoning(selectCollections, eventId, collectorId);
  const { collected, conflicts, totals, unsynced } = collections;
  const { whole } = useBookStatus(eventId, ['entries']);
  const apart = [
    ...['mobile_money', 'bank']
      .filter((method) => collected[method].count)
      .map((method) => [METHOD_NAMES[method], formatMoney(collected[method].pesewas)]),
    ...(totals.inKindCount ? [[t('collector.inKind'), String(totals.inKindCount)]] : []),
  ];
  const outside = { count: conflicts.count, amount: formatMoney(conflicts.pesewas) };
  const ifAny = (words, count) => count > 0 && t(words, { count });

  return (
    <>
      <Notice tone="waiting" text={ifAny('collector.unsynced', unsynced.length)} />
      <Notice tone="waiting" text={ifAny('collector.requests', totals.requestCount)} />
      <Notice tone="waiting" text={whole && conflicts.count > 0 && t('conflicts.sum', outside)}>
        <Button look="outline" label={t('conflicts.review')} onPress={() => open('Conflicts')} />
      </Notice>
      {whole && apart.length ? (
        <Card dense title={t('collector.apart')} testID="not-cash">
          {apart.map(([label, value]) => (
            <Line key={label} label={label} value={value} />
          ))}
        </Card>
      ) : null}
    </>
  );
}
