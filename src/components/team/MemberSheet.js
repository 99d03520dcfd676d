// What an organiser can do about another member: change their role, hand over, or remove them.

import { useState } from 'react';
import { ROLES } from '../../../functions/domain/roles';
import { t } from '../../i18n';
import { changeRole, handOverEvent, removeMember } from '../../store/team/operations';
import Chips from '../common/Chips';
import ConfirmSheet from '../common/ConfirmSheet';
import MenuRow from '../common/MenuRow';
import Sheet from '../common/Sheet';
import FieldFrame from '../forms/FieldFrame';
import { worded } from '../forms/options';

const CONFIRMED = { changeRole, handOverEvent, removeMember };

/**
 * `isOwner` says that the signed-in user owns the event.
 * @param {{ eventId: string, member: Member, isOwner: boolean, onClose: () => void }} props
 */
export default function MemberSheet({ eventId, member, isOwner, onClose }) {
  const [role, setRole] = useState(null);
  const [asking, setAsking] = useState(null);
  const subject = { eventId, userId: member.id, role };

  function askToChange(chosen) {
    setRole(chosen);
    if (chosen !== member.role) setAsking('changeRole');
  }

  if (asking) {
    return (
      <ConfirmSheet
        words={`team.${asking}`}
        params={{ name: member.name, role, hint: role && t(`team.roleHints.${role}`) }}
        thunk={CONFIRMED[asking](subject)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={member.name} closeLabel={t('common.done')} onClose={onClose}>
      <FieldFrame label={t('fields.role')} hint={t(`team.roleHints.${member.role}`)}>
        <Chips
          label={t('fields.role')}
          options={worded('roles', ROLES)}
          value={member.role}
          onChange={askToChange}
        />
      </FieldFrame>
      {isOwner ? (
        <MenuRow
          icon="key-outline"
          title={t('team.handOverEvent.menu')}
          onPress={() => setAsking('handOverEvent')}
        />
      ) : null}
      <MenuRow
        icon="account-remove-outline"
        title={t('team.removeMember.menu')}
        onPress={() => setAsking('removeMember')}
      />
    </Sheet>
  );
}
