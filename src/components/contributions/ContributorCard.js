// One person: what they gave in all, and at each occasion.

import { StyleSheet } from 'react-native';
import { STATUS_NAMES, counts, describeGift, numberOf } from '../../../functions/domain/entry';
import { formatMoney } from '../../../functions/domain/money';
import { formatPhone } from '../../../functions/domain/phone';
import { asRecorded } from '../../../functions/domain/reckoning';
import { formatDate } from '../../../functions/domain/time';
import { totalsOf } from '../../../functions/domain/totals';
import { GAP, PALETTE } from '../../constants/theme';
import { t } from '../../i18n';
import { dotted } from '../../utils/dotted';
import AppText from '../common/AppText';
import Card from '../common/Card';
import SomeOf from '../common/SomeOf';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import TitleAndDetail from '../common/TitleAndDetail';
import { otherGiftsOf } from '../events/OtherGifts';

function Gift({ entry, eventName, onOpen }) {
  const { status, givenAt } = entry;
  return (
    <Tap style={styles.gift} onPress={() => onOpen(entry)} testID="entry">
      <Stack row spread gap="md">
        <AppText numberOfLines={2}>{eventName}</AppText>
        <AppText type="caption" style={[styles.sum, !counts(entry) && styles.struck]}>
          {describeGift(entry)}
        </AppText>
      </Stack>
      <AppText type="small">
        {dotted(
          formatDate(givenAt),
          numberOf(entry),
          status !== 'recorded' && STATUS_NAMES[status],
        )}
      </AppText>
    </Tap>
  );
}

/**
 * `person` is one of `contributorsOf`'s, and `nameOf` gives an event's name by its id.
 * @param {{ person: { id: string, contributorName: string, contributorPhone: ?string,
 *   from: ?string, entries: (Entry & { eventId: string })[] },
 *   nameOf: (eventId: string) => ?string,
 *   onOpen: (entry: Entry & { eventId: string }) => void }} props
 */
export default function ContributorCard({ person, nameOf, onOpen }) {
  const { contributorName, contributorPhone: phone, from, entries } = person;
  const totals = totalsOf(entries.filter(counts).map(asRecorded));
  const cedis = totals.totalPesewas ? [formatMoney(totals.totalPesewas)] : [];
  const [main, ...others] = [...cedis, ...otherGiftsOf(totals, String)];
  return (
    <Card dense testID="contributor">
      <Stack row spread gap="md">
        <TitleAndDetail
          title={contributorName}
          detail={dotted(from, phone && formatPhone(phone))}
        />
        <AppText type="title" color={PALETTE.brand} style={styles.sum} testID="given-in-all">
          {main ?? formatMoney(0)}
        </AppText>
      </Stack>
      {others.length ? (
        <AppText type="small">{t('dashboard.also', { gifts: dotted(...others) })}</AppText>
      ) : null}
      <SomeOf key={person.id} rows={entries} atOnce={6}>
        {(entry) => (
          <Gift key={entry.id} entry={entry} eventName={nameOf(entry.eventId)} onOpen={onOpen} />
        )}
      </SomeOf>
    </Card>
  );
}

const styles = StyleSheet.create({
  gift: {
    justifyContent: 'center',
    paddingTop: GAP.xs,
    borderTopWidth: 1,
    borderTopColor: PALETTE.line,
  },
  sum: { flexShrink: 0, maxWidth: '55%', textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
});
