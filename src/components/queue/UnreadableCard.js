// A saved item that the phone can no longer read, with whatever can be made out of it.

import { useState } from 'react';
import { provisionalNumber } from '../../../functions/domain/entry';
import { formatMoney } from '../../../functions/domain/money';
import { t } from '../../i18n';
import { dismissUnreadable } from '../../store/queue/operations';
import { dotted } from '../../utils/dotted';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import ConfirmSheet from '../common/ConfirmSheet';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import TitleAndDetail from '../common/TitleAndDetail';

/**
 * @param {{ item: { id: string, type?: string, eventName?: string, contributorName?: string,
 *   amountPesewas?: number } }} props
 */
export default function UnreadableCard({ item }) {
  const [confirming, setConfirming] = useState(false);
  const { id, type, eventName, contributorName, amountPesewas } = item;
  const kind = t(`queue.types.${type}`, { defaultValue: '' });
  const remnants = dotted(kind, contributorName, amountPesewas && formatMoney(amountPesewas));
  return (
    <Card testID="unreadable">
      <Stack row>
        <TitleAndDetail title={t('unreadable.title')} detail={eventName} />
      </Stack>
      {remnants ? <AppText>{t('unreadable.remnants', { remnants })}</AppText> : null}
      <Notice tone="bad" text={t('unreadable.text', { number: provisionalNumber(id) })} />
      <Button look="outline" label={t('refusals.dismiss')} onPress={() => setConfirming(true)} />
      {confirming ? (
        <ConfirmSheet
          words="unreadable.drop"
          thunk={dismissUnreadable(item)}
          onClose={() => setConfirming(false)}
        />
      ) : null}
    </Card>
  );
}
