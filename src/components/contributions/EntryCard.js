// One contribution in a list.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  METHOD_NAMES,
  STATUS_NAMES,
  describeGift,
  hasOpenRequest,
  numberOf,
} from '../../../functions/domain/entry';
import { memberName } from '../../../functions/domain/event';
import { isSlipNumber } from '../../../functions/domain/sources';
import { formatDate, formatDayAndTime } from '../../../functions/domain/time';
import { GAP, PALETTE } from '../../constants/theme';
import { t } from '../../i18n';
import { dotted } from '../../utils/dotted';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Tag from '../common/Tag';

const TONES = { pending_sync: 'waiting', conflict: 'waiting', proposed: 'waiting', void: 'bad' };

/**
 * In the team's view of an entry, the name and the gift are absent if the giver withheld them.
 * @param {{ entry: Partial<Entry>, roster?: Event['roster'], veil?: (gift: string) => string,
 *   onOpen?: (entry: Partial<Entry>) => void, children?: ReactNode }} props with a `roster` it
 *   names the collector
 */
function EntryCard({ entry, roster, veil = String, onOpen, children }) {
  const { status, from, givenTo, method, paperNo } = entry;
  // An item that came with money goes on the second line, so that the name keeps its room.
  const extra = entry.kind !== 'in_kind' && entry.item;
  const gift = extra ? { ...entry, item: null } : entry;
  const details = dotted(
    extra && `+ ${extra}`,
    paperNo && (isSlipNumber(paperNo) ? paperNo : `${t('paperBook.leaf')} ${paperNo}`),
    from,
    givenTo && `${t('contributions.to')} ${givenTo}`,
    METHOD_NAMES[method],
  );
  const when = (entry.givenOn ? formatDate : formatDayAndTime)(entry.givenAt);
  const collector = roster && memberName({ roster }, entry.collectorId);
  // In a list each line is cut short, so that the rows stay dense.
  const lines = children ? undefined : 1;
  return (
    <Card dense flush={!children} onPress={onOpen && (() => onOpen(entry))} testID="entry">
      <View style={styles.top}>
        <AppText type="strong" numberOfLines={2}>
          {entry.contributorName ?? t('contributions.nameWithheld')}
        </AppText>
        <AppText
          type="strong"
          numberOfLines={2}
          style={[styles.gift, status === 'void' && styles.struck]}
        >
          {entry.kind ? veil(describeGift(gift)) : t('contributions.giftWithheld')}
        </AppText>
      </View>
      {details ? (
        <AppText type="small" color={PALETTE.ink} numberOfLines={lines}>
          {details}
        </AppText>
      ) : null}
      <AppText type="small" numberOfLines={lines}>
        {dotted(numberOf(entry), when, collector)}
      </AppText>
      {TONES[status] ? <Tag tone={TONES[status]} label={STATUS_NAMES[status]} /> : null}
      {hasOpenRequest(entry) ? (
        <Tag
          tone="waiting"
          label={t(`requests.asked.${entry.voidRequest.replacementId ? 'correction' : 'void'}`)}
        />
      ) : null}
      {children}
    </Card>
  );
}

export default memo(EntryCard);

const styles = StyleSheet.create({
  top: { flexDirection: 'row', justifyContent: 'space-between', gap: GAP.md },
  gift: { flexShrink: 0, maxWidth: '55%', color: PALETTE.brand, textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
});
