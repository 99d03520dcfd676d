// Items of this phone's queue that the server refused.

import { useState } from 'react';
import { formatMoney } from '../../../functions/domain/money';
import { sumPesewas } from '../../../functions/domain/totals';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { exportRefused } from '../../store/exports';
import { dismiss, isDismissible } from '../../store/outbox/queue';
import { isEntry } from '../../store/outbox/slice';
import Button from '../common/Button';
import Card from '../common/Card';
import ConfirmSheet from '../common/ConfirmSheet';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import TitleAndDetail from '../common/TitleAndDetail';

export default function RefusalCard({ items }) {
  const { run, busy, error } = useAction();
  const [confirming, setConfirming] = useState(false);
  const [first] = items;
  const params = {
    count: items.length,
    amount: formatMoney(sumPesewas(items.map(({ data }) => data))),
  };
  return (
    <Card testID="refusal">
      <Stack row>
        <TitleAndDetail title={t(`refusals.${first.type}`, params)} detail={first.eventName} />
      </Stack>
      <Notice error={error ?? { code: first.refusal }} />
      <Stack row wrap>
        {isEntry(first) ? (
          <Button
            grow
            label={t('refusals.share')}
            busy={busy}
            onPress={() => run(exportRefused(items))}
          />
        ) : null}
        {isDismissible(first) ? (
          <Button
            grow
            look="outline"
            label={t('refusals.dismiss')}
            onPress={() => (isEntry(first) ? setConfirming(true) : run(dismiss(items)))}
          />
        ) : null}
      </Stack>
      {confirming ? (
        <ConfirmSheet
          words="refusals.drop"
          params={params}
          thunk={dismiss(items)}
          onClose={() => setConfirming(false)}
        />
      ) : null}
    </Card>
  );
}
