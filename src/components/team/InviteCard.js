// Invites a phone number to the team.

import { ROLES } from '../../../functions/domain/roles';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { t } from '../../i18n';
import { inviteMember } from '../../store/team/operations';
import Card from '../common/Card';
import Notice from '../common/Notice';
import ChoiceField from '../forms/ChoiceField';
import { worded } from '../forms/options';
import Submit from '../forms/Submit';
import TextField from '../forms/TextField';

/**
 * `invitations` are those that wait for an answer.
 * @param {{ eventId: string, invitations: object[] }} props
 */
export default function InviteCard({ eventId, invitations }) {
  const form = useSchemaForm(
    'invitation',
    { phone: '', role: 'agent' },
    (values) => inviteMember({ eventId, ...values }),
    (_, fields) => fields.reset(),
  );
  return (
    <Card title={t('team.invite')}>
      <TextField control={form.control} name="phone" kind="phone" label={t('fields.phone')} />
      <ChoiceField
        control={form.control}
        name="role"
        label={t('fields.role')}
        options={worded('roles', ROLES)}
        hint={(role) => t(`team.roleHints.${role}`)}
      />
      <Notice tone="good" text={form.done && invitations.length > 0 && t('team.invited')} />
      <Submit form={form} icon="account-plus-outline" label={t('team.sendInvitation')} />
    </Card>
  );
}
