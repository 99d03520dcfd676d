// The Inbox tab.

import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import Requests from '../../components/attention/Requests';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import Waiting from '../../components/common/Waiting';
import NotificationCard from '../../components/inbox/NotificationCard';
import Troubles from '../../components/queue/Troubles';
import { GAP } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { useFeed } from '../../hooks/useFeed';
import { t } from '../../i18n';
import { selectRequestCountIn } from '../../store/book/reckonings';
import { selectEvents } from '../../store/events/selectors';
import { markRead } from '../../store/inbox/operations';
import { selectNeedsAnswerCount, selectNotifications } from '../../store/inbox/selectors';

const selectEventsWithRequests = (state) =>
  (selectEvents(state) ?? []).filter(({ id }) => selectRequestCountIn(state, id));

export default function InboxScreen() {
  const { rows, problem } = useFeed('inbox');
  const notifications = useSelector(selectNotifications);
  const asking = useSelector(selectEventsWithRequests, shallowEqual);
  const needsAnswer = useSelector(selectNeedsAnswerCount) > 0;
  const { run, error } = useAction();
  const hasUnread = notifications.some(({ read }) => !read);

  const top = (
    <Stack style={styles.top}>
      <Notice error={error} />
      <Troubles />
      {asking.map((event) => (
        <Requests key={event.id} event={event} named />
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
        top={error || needsAnswer ? top : null}
        empty={needsAnswer ? null : nothing}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { marginBottom: GAP.sm },
});
