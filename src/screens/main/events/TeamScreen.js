// An event's team. Organisers invite and manage; anyone but the owner can leave.

import { useState } from 'react';
import { activeMembersOf } from '../../../../functions/domain/event';
import { formatPhone } from '../../../../functions/domain/phone';
import { formatDateTime } from '../../../../functions/domain/time';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import Icon from '../../../components/common/Icon';
import MenuRow from '../../../components/common/MenuRow';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import TitleAndDetail from '../../../components/common/TitleAndDetail';
import InvitationsCard from '../../../components/team/InvitationsCard';
import InviteCard from '../../../components/team/InviteCard';
import MemberSheet from '../../../components/team/MemberSheet';
import { useReckoning } from '../../../hooks/useBook';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { selectStoredBook } from '../../../store/book/selectors';
import { leaveEvent } from '../../../store/team/operations';

/** @param {ScreenProps<{ eventId: string }>} props */
export default function TeamScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event, uid, may } = useEvent(eventId);
  const manages = may('manageTeam');
  const { memberships, syncedAt } = useReckoning(selectStoredBook, eventId);
  const [chosenId, setChosenId] = useState(null);
  const [leaving, setLeaving] = useState(false);
  const members = activeMembersOf(event);
  const chosen = manages && members.find(({ id }) => id === chosenId);
  const invitations = memberships.filter(({ status }) => status === 'invited');
  const isOwner = event.ownerId === uid;

  const backToEvents = () => navigation.isFocused() && navigation.popToTop();

  function detailOf({ id, role }) {
    const phone = memberships.find(({ userId }) => userId === id)?.invitedPhone;
    const parts = [
      t(`roles.${role}`),
      id === event.ownerId && t('team.owner'),
      id === uid ? t('team.you') : phone && formatPhone(phone),
    ];
    const heard = syncedAt[id]
      ? t('team.synced', { time: formatDateTime(syncedAt[id]) })
      : t('team.neverSynced');
    return parts.filter(Boolean).join(' · ') + (manages && id !== uid ? `\n${heard}` : '');
  }

  return (
    <Screen title={t('team.title')} subtitle={event.name}>
      <Card title={t('team.members', { count: members.length })}>
        {members.map((member) =>
          manages && member.id !== uid && member.id !== event.ownerId ? (
            <MenuRow
              key={member.id}
              icon="account-outline"
              title={member.name}
              detail={detailOf(member)}
              onPress={() => setChosenId(member.id)}
            />
          ) : (
            <Stack key={member.id} row gap="md">
              <Icon name="account-outline" />
              <TitleAndDetail title={member.name} detail={detailOf(member)} />
            </Stack>
          ),
        )}
      </Card>
      <InvitationsCard event={event} invitations={invitations} />
      {manages ? <InviteCard eventId={eventId} invitations={invitations} /> : null}
      {isOwner ? (
        <AppText type="small" centred>
          {t('team.ownerStays')}
        </AppText>
      ) : (
        <Button
          look="outline"
          icon="logout"
          label={t('team.leave.menu')}
          onPress={() => setLeaving(true)}
        />
      )}
      {chosen ? (
        <MemberSheet
          eventId={eventId}
          member={chosen}
          isOwner={isOwner}
          onClose={() => setChosenId(null)}
        />
      ) : null}
      {leaving ? (
        <ConfirmSheet
          words="team.leave"
          thunk={leaveEvent({ eventId }, backToEvents)}
          onClose={() => setLeaving(false)}
        />
      ) : null}
    </Screen>
  );
}
