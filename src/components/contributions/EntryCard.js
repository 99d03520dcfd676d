// One contribution in a list.

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  STATUS_NAMES,
  describeGift,
  hasOpenRequest,
  numberOf,
} from '../../../functions/domain/entry';
import { memberName } from '../../../functions/domain/event';
import { formatDateTime } from '../../../functions/domain/time';
import { PALETTE } from '../../constants/theme';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Stack from '../common/Stack';
import Tag from '../common/Tag';

const TONES = { pending_sync: 'waiting', conflict: 'waiting', proposed: 'waiting', void: 'bad' };

/** In the team's view of an entry, the name and the gift are absent if the giver withheld them. */
function EntryCard({ entry, roster, eventName, veil = String, onOpen, children }) {
  const tone = TONES[entry.status];
  const collector =
    roster && t('contributions.by', { name: memberName({ roster }, entry.collectorId) });
  return (
    <Card dense onPress={onOpen && (() => onOpen(entry))} testID="entry">
      <Stack row spread gap="md" style={styles.top}>
        <AppText type="strong" numberOfLines={2}>
          {entry.contributorName ?? t('contributions.nameWithheld')}
        </AppText>
        <AppText
          type="strong"
          numberOfLines={2}
          style={[styles.gift, entry.status === 'void' && styles.struck]}
        >
          {entry.kind ? veil(describeGift(entry)) : t('contributions.giftWithheld')}
        </AppText>
      </Stack>
      <AppText type="small" numberOfLines={3}>
        {`${numberOf(entry)} · ${formatDateTime(entry.givenAt)}`}
        {eventName || collector ? `\n${eventName ?? collector}` : ''}
      </AppText>
      {tone ? <Tag tone={tone} label={STATUS_NAMES[entry.status]} /> : null}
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
  top: { alignItems: 'flex-start' },
  gift: { flexShrink: 0, maxWidth: '55%', color: PALETTE.brand, textAlign: 'right' },
  struck: { textDecorationLine: 'line-through' },
});
