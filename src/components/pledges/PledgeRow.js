// One levy or pledge: what is expected, paid and owing.

import { StyleSheet } from 'react-native';
import { isWaiting } from '../../../functions/domain/messageState';
import { formatFigures, formatMoney } from '../../../functions/domain/money';
import { PLEDGE_KIND_NAMES } from '../../../functions/domain/pledges';
import { smsFault } from '../../../functions/domain/smsFaults';
import { formatDate } from '../../../functions/domain/time';
import { PALETTE } from '../../constants/theme';
import { t } from '../../i18n';
import { dotted } from '../../utils/dotted';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import Tap from '../common/Tap';

/** @typedef {Pledge & { paid: number, owing: number }} ListedPledge both in pesewas */

function describeReminder(message) {
  if (!message || message.error === 'voided') return null;
  if (message.status === 'queued' || isWaiting(message)) return t('pledges.reminders.waiting');
  if (message.error) return t('pledges.reminders.failed', { cause: smsFault(message.error).text });
  return t('pledges.reminders.sent', { date: formatDate(message.wentAt ?? message.at) });
}

/**
 * @param {ListedPledge} pledge
 * @returns {string}
 */
export const describePledge = ({ kind, amountPesewas, paid }) =>
  dotted(
    `${PLEDGE_KIND_NAMES[kind]} ${formatMoney(amountPesewas)}`,
    paid && t('pledges.paidPart', { amount: formatFigures(paid) }),
  );

/**
 * `reminder` is the latest one to its phone.
 * @param {{ pledge: ListedPledge, reminder?: Message, onPay: (pledge: ListedPledge) => void,
 *   onMore: (pledge: ListedPledge) => void }} props
 */
export default function PledgeRow({ pledge, reminder, onPay, onMore }) {
  const { contributorName: name, owing, unsynced } = pledge;
  const state = dotted(unsynced && t('book.unsynced'), owing && describeReminder(reminder));
  return (
    <Card flush style={styles.card} testID="pledge">
      <Tap style={styles.words} onPress={() => (owing ? onPay : onMore)(pledge)}>
        <Stack row spread>
          <AppText type="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText type="strong" color={owing ? PALETTE.brand : PALETTE.good} style={styles.sum}>
            {owing ? t('pledges.owes', { amount: formatFigures(owing) }) : t('pledges.paid')}
          </AppText>
        </Stack>
        <AppText type="small">{describePledge(pledge)}</AppText>
        {state ? <AppText type="small">{state}</AppText> : null}
      </Tap>
      <IconButton
        icon="dots-vertical"
        label={t('announce.more', { name })}
        onPress={() => onMore(pledge)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: 0 },
  words: { flex: 1, justifyContent: 'center' },
  sum: { flexShrink: 0 },
});
