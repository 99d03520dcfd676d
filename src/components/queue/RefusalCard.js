// Items of this phone's queue that the server refused for one cause.

import { useState } from 'react';
import { useSelector } from 'react-redux';
import { formatMoney } from '../../../functions/domain/money';
import { sumPesewas } from '../../../functions/domain/totals';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { dismiss, selectIsDismissible } from '../../store/queue/operations';
import { isEntry } from '../../store/queue/slice';
import { exportRefused } from '../../store/sharing/operations';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ConfirmSheet from '../common/ConfirmSheet';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import TitleAndDetail from '../common/TitleAndDetail';
import { describeItem } from './describeItem';

/** @param {{ items: QueueItem[] }} props at least one, all of one event and type */
export default function RefusalCard({ items }) {
  const { run, busy, error } = useAction();
  const [confirming, setConfirming] = useState(false);
  const [first] = items;
  const canDismiss = useSelector((state) => items.some((item) => selectIsDismissible(state, item)));
  const gifts = isEntry(first) && {
    count: items.length,
    amount: formatMoney(sumPesewas(items.map(({ data }) => data))),
  };
  const title = gifts
    ? t('refusals.entries', gifts)
    : t('refusals.actions', { count: items.length, what: describeItem(first).title });
  const details = items.map((item) => describeItem(item).detail).filter(Boolean);
  return (
    <Card testID="refusal">
      <Stack row>
        <TitleAndDetail title={title} detail={first.eventName} />
      </Stack>
      {details.length && !gifts ? <AppText>{details.join('\n')}</AppText> : null}
      <Notice error={error ?? first.refusal} />
      <Stack row wrap>
        {gifts ? (
          <Button
            grow
            label={t('refusals.share')}
            busy={busy}
            onPress={() => run(exportRefused(items))}
          />
        ) : null}
        {canDismiss ? (
          <Button
            grow
            look="outline"
            label={t('refusals.dismiss')}
            onPress={() => (gifts ? setConfirming(true) : run(dismiss(items)))}
          />
        ) : null}
      </Stack>
      {confirming ? (
        <ConfirmSheet
          words="refusals.drop"
          params={gifts}
          thunk={dismiss(items)}
          onClose={() => setConfirming(false)}
        />
      ) : null}
    </Card>
  );
}
