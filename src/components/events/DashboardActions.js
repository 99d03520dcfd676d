// Where a member can go from the dashboard, by their role.

import { useState } from 'react';
import { t } from '../../i18n';
import MenuSheet from '../common/MenuSheet';
import Tiles from '../common/Tiles';

/**
 * @param {{ may: (permission: string) => boolean, uid: string, takesEntries: boolean,
 *   open: Open }} props
 */
export default function DashboardActions({ may, uid, takesEntries, open }) {
  const [adding, setAdding] = useState(false);
  const tile = (words, icon, screen, params) => ({
    label: t(words),
    icon,
    onPress: () => open(screen, params),
  });
  const choice = (words, icon, screen) => ({
    icon,
    title: t(`${words}.title`),
    detail: t(`${words}.detail`),
    onPress: () => open(screen),
  });
  const isOrganiser = may('keepAccounts');

  return (
    <>
      <Tiles
        tiles={[
          tile('contributions.title', 'format-list-bulleted', 'Contributions'),
          tile('announce.title', 'bullhorn-outline', 'Announce'),
          isOrganiser
            ? tile('accounts.title', 'scale-balance', 'Accounts')
            : tile('collector.mine', 'wallet-outline', 'Movements', { collectorId: uid }),
          isOrganiser && {
            label: t('dashboard.bringIn'),
            icon: 'tray-arrow-down',
            onPress: () => setAdding(true),
          },
          tile('team.title', 'account-group-outline', 'Team'),
          may('manageEvent') && tile('settings.title', 'cog-outline', 'EventSettings'),
        ]}
      />
      {adding ? (
        <MenuSheet
          title={t('dashboard.bringIn')}
          choices={[
            choice('lists', 'table-arrow-down', 'List'),
            takesEntries && choice('paperBook', 'notebook-outline', 'PaperBook'),
            choice('pledges', 'calendar-clock', 'Pledges'),
          ]}
          onClose={() => setAdding(false)}
        />
      ) : null}
    </>
  );
}
