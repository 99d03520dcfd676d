// One inbox item. It opens its subject, and takes an answer where it asks for one.

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { noticeText } from '../../../functions/domain/noticeText';
import { formatDateTime } from '../../../functions/domain/time';
import { GAP, PALETTE } from '../../constants/theme';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Stack from '../common/Stack';
import Tap from '../common/Tap';
import TitleAndDetail from '../common/TitleAndDetail';
import InvitationAnswers from './InvitationAnswers';

/**
 * @typedef {{ id: string, kind: string, message?: string, values?: object, text: string,
 *   eventId?: ?string, eventName?: ?string, contributionId?: ?string, collectorId?: ?string,
 *   read: boolean, at: number }} InboxItem a document of `notifications`
 */

const ICONS = {
  invite: 'account-plus-outline',
  void: 'cancel',
  sms_failed: 'message-alert-outline',
  conflict: 'alert-outline',
  closed: 'lock-outline',
  void_declined: 'close-circle-outline',
  handover: 'hand-coin-outline',
  team: 'account-group-outline',
  account: 'shield-account-outline',
};

const SCREENS = {
  conflict: 'Conflicts',
  closed: 'Dashboard',
  sms_failed: 'EventSettings',
  handover: 'Movements',
};

// These override SCREENS.
const SCREENS_BY_MESSAGE = {
  invitationDeclined: 'Team',
  madeOwner: 'Team',
  roleChanged: 'Dashboard',
  addedToOccasion: 'Dashboard',
  smsFailing: 'Unsent',
  newPhone: 'Phones',
  newPassword: 'ChangePassword',
};

/** @param {{ item: InboxItem, onRead: (item: InboxItem) => void }} props */
export default function NotificationCard({ item, onRead }) {
  const navigation = useNavigation();
  const { kind, message, eventId, contributionId, collectorId, read } = item;
  const screen = SCREENS_BY_MESSAGE[message] ?? SCREENS[kind];

  function open() {
    onRead(item);
    if (contributionId) navigation.navigate('Receipt', { eventId, id: contributionId });
    else if (screen) navigation.navigate(screen, { eventId, ...(collectorId && { collectorId }) });
  }

  return (
    <Card dense style={!read && styles.unread} testID="notification">
      <Tap style={styles.body} onPress={open}>
        <Stack row gap="md">
          <Icon name={ICONS[kind]} color={read ? PALETTE.muted : PALETTE.brand} />
          <TitleAndDetail title={t(`inbox.kinds.${kind}`)} detail={item.eventName} />
        </Stack>
        <AppText>{noticeText(item)}</AppText>
      </Tap>
      <Stack row spread wrap>
        <AppText type="small">{formatDateTime(item.at)}</AppText>
        {read ? null : (
          <Button look="quiet" label={t('inbox.markRead')} onPress={() => onRead(item)} />
        )}
      </Stack>
      {kind === 'invite' ? <InvitationAnswers eventId={eventId} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  unread: { borderLeftWidth: 4, borderLeftColor: PALETTE.gold },
  body: { gap: GAP.xs },
});
