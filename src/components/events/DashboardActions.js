// Where a member can go from the dashboard, by their role.

import { t } from '../../i18n';
import Tiles from '../common/Tiles';

export default function DashboardActions({ may, uid, open }) {
  const tile = (words, icon, screen, params) => ({
    label: t(words),
    icon,
    onPress: () => open(screen, params),
  });
  return (
    <Tiles
      twoRows
      tiles={[
        tile('contributions.title', 'format-list-bulleted', 'Contributions'),
        tile('announce.title', 'bullhorn-outline', 'Announce'),
        may('keepAccounts')
          ? tile('accounts.title', 'scale-balance', 'Accounts')
          : tile('collector.mine', 'wallet-outline', 'Movements', { collectorId: uid }),
        tile('team.title', 'account-group-outline', 'Team'),
        may('manageEvent') && tile('settings.title', 'cog-outline', 'EventSettings'),
      ]}
    />
  );
}
