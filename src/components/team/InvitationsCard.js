// Invitations that wait for an answer.

import { formatPhone } from '../../../functions/domain/phone';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { shareInvitation } from '../../store/sharing/operations';
import { cancelInvitation } from '../../store/team/operations';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import TitleAndDetail from '../common/TitleAndDetail';

/**
 * @param {{ event: Event,
 *   invitations: { userId: string, invitedPhone: string, role: string }[] }} props
 */
export default function InvitationsCard({ event, invitations }) {
  const eventId = event.id;
  const { run, busy, error } = useAction();
  if (!invitations.length) return null;
  return (
    <Card dense title={t('team.waiting')}>
      {invitations.map(({ userId, invitedPhone, role }) => (
        <Stack key={userId} row>
          <TitleAndDetail title={formatPhone(invitedPhone)} detail={t(`roles.${role}`)} />
          <IconButton
            icon="share-variant-outline"
            label={t('team.shareInvitation', { phone: formatPhone(invitedPhone) })}
            onPress={() => run(shareInvitation(event, invitedPhone, role), 'share')}
          />
          <IconButton
            icon="close"
            label={t('team.cancelInvitation', { phone: formatPhone(invitedPhone) })}
            busy={busy === userId}
            onPress={() => run(cancelInvitation({ eventId, userId }), userId)}
          />
        </Stack>
      ))}
      <Notice error={error} />
    </Card>
  );
}
