// The ways in which money can move, other than by a gift or an expense.

import { describeForeign } from '../../../functions/domain/accounts/sums';
import { t } from '../../i18n';
import MenuSheet from '../common/MenuSheet';
import { occasionOf } from './occasionOf';

/** @param {{ accounts: Accounts, whole: boolean, open: Open, onClose: () => void }} props */
export default function MoveMenu({ accounts: { pockets, foreignHeld }, whole, open, onClose }) {
  const withNotes = pockets.find(({ foreign }) => Object.values(foreign).some((sum) => sum > 0));
  const choice = (name, icon, screen, params) => ({
    icon,
    title: t(`moves.${name}`),
    detail: t(`moves.details.${name}`, { notes: describeForeign(foreignHeld).join(', ') }),
    onPress: () => open(screen, params),
  });
  const choices = [
    choice('move', 'swap-horizontal', 'MoveForm'),
    choice('loan', 'hand-coin-outline', 'PaymentForm'),
    whole &&
      withNotes &&
      choice('change', 'cash-sync', 'ChangeForm', {
        from: withNotes.party,
        ...occasionOf(withNotes),
      }),
  ];
  return <MenuSheet title={t('moves.title')} choices={choices} onClose={onClose} />;
}
