// The Inbox tab.

import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import Waiting from '../../components/common/Waiting';
import NotificationCard from '../../components/inbox/NotificationCard';
import RefusalCard from '../../components/inbox/RefusalCard';
import { GAP } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useFeed } from '../../hooks/useFeed';
import { t } from '../../i18n';
import { markRead, selectNotifications, selectRefusals } from '../../store/inbox';

export default function InboxScreen() {
  const { rows, problem } = useFeed('inbox', { watch: false });
  const notifications = useSelector(selectNotifications);
  const refusals = useSelector(selectRefusals);
  const { run, error } = useAction();
  const hasUnread = notifications.some(({ read }) => !read);

  const top = (
    <Stack style={styles.top}>
      <Notice error={error} />
      {refusals.map((items) => (
        <RefusalCard key={items[0].id} items={items} />
      ))}
    </Stack>
  );
  const nothing = rows ? (
    <EmptyState icon="inbox-outline" title={t('inbox.emptyTitle')} text={t('inbox.empty')} />
  ) : (
    <Waiting problem={problem} />
  );

  return (
    <Screen
      top
      fixed
      title={t('inbox.title')}
      actions={[
        hasUnread && {
          icon: 'check-all',
          label: t('inbox.markAll'),
          onPress: () => run(markRead(notifications)),
        },
      ]}
    >
      <CardList
        rows={notifications}
        renderRow={(item) => (
          <NotificationCard key={item.id} item={item} onRead={() => run(markRead([item]))} />
        )}
        ListHeaderComponent={error || refusals.length ? top : null}
        empty={refusals.length ? null : nothing}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { marginBottom: GAP.sm },
});
