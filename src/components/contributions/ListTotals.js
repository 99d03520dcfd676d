// The count and sum of what a list shows. What does not count towards the total stands apart.

import { useMemo } from 'react';
import { STATUS_NAMES } from '../../../functions/domain/entry';
import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../i18n';
import { sumsByStatus } from '../../utils/filters';
import AppText from '../common/AppText';
import Line from '../common/Line';

/**
 * `status` is that of the entries in the main sum; by default, recorded.
 * @param {{ entries: Entry[], status?: ?string }} props
 */
export default function ListTotals({ entries, status }) {
  const sums = useMemo(() => sumsByStatus(entries), [entries]);
  const { [status ?? 'recorded']: main = 0, ...others } = sums;
  const apart = Object.entries(others).map(
    ([name, sum]) => `${STATUS_NAMES[name].toLowerCase()} ${formatMoney(sum)}`,
  );
  return (
    <>
      <Line
        label={t('contributions.shown', { count: entries.length })}
        value={formatMoney(main)}
        testID="list-sum"
      />
      {apart.length ? (
        <AppText type="small">{t('contributions.apart', { sums: apart.join(', ') })}</AppText>
      ) : null}
    </>
  );
}
