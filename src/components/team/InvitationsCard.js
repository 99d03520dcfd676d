// Invitations that wait for an answer.

import { formatPhone } from '../../../functions/domain/phone';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { cancelInvitation } from '../../store/team/operations';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import TitleAndDetail from '../common/TitleAndDetail';

export default function InvitationsCard({ eventId, invitations }) {
  const { run, busy, error } = useAction();
  if (!invitations.length) return null;
  return (
    <Card dense title={t('team.waiting')}>
      {invitations.map(({ userId, invitedPhone, role }) => (
        <Stack key={userId} row>
          <TitleAndDetail title={formatPhone(invitedPhone)} detail={t(`roles.${role}`)} />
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
