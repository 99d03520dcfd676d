// Says how much is waiting on this phone and, with no signal, how fresh the screen is. It opens the
// queue.

import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDayAndTime } from '../../../functions/domain/time';
import { GAP, PALETTE, RADIUS } from '../../constants/theme';
import { useDelayed } from '../../hooks/useDelayed';
import { t } from '../../i18n';
import { selectProblem, selectStoredBook } from '../../store/book/selectors';
import { selectTroubleCount, selectUnsyncedCount, selectWaiting } from '../../store/queue/slice';
import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';
import Tap from './Tap';

// With signal the queue empties sooner than this, and the screen need not jump.
const GRACE_MS = 3000;

const CAUSES = { 'update-app': 'update', 'server-fault': 'serverFault' };
// Neither of these is about the link, and the screen itself deals with them.
const NOT_SHOWN = ['event-gone', 'busy'];

function useProblemText(eventId) {
  const problem = useSelector((state) => selectProblem(state, eventId));
  const checkedAt = useSelector((state) => problem && selectStoredBook(state, eventId).checkedAt);
  if (!problem || NOT_SHOWN.includes(problem)) return null;
  const cause = t(`sync.${CAUSES[problem] ?? 'noSignal'}`);
  if (!checkedAt) return t('sync.storedCopy', { cause });
  return t('sync.asOf', { cause, time: formatDayAndTime(checkedAt) });
}

export default function SyncBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const problem = useProblemText(route.params?.eventId);
  const entries = useSelector(selectUnsyncedCount);
  const changes = useSelector((state) => selectWaiting(state).length);
  const trouble = useSelector(selectTroubleCount);
  const slow = useDelayed(GRACE_MS, changes > 0);
  if (!problem && !slow && !trouble) return null;

  const opens = changes + trouble > 0 && route.name !== 'Queue';
  const Frame = opens ? Tap : View;
  const waiting = entries
    ? t('sync.entries', { count: entries })
    : t('sync.changes', { count: changes });
  const icon = problem ? 'cloud-off-outline' : 'cloud-sync-outline';
  return (
    <Frame style={styles.banner} {...(opens && { onPress: () => navigation.navigate('Queue') })}>
      <Icon name={trouble ? 'alert-circle-outline' : icon} size={18} color={PALETTE.ink} />
      <Stack row wrap grow style={styles.words} aria-live="polite">
        {changes ? <AppText type="caption">{waiting}</AppText> : null}
        {trouble ? <AppText type="caption">{t('sync.trouble', { count: trouble })}</AppText> : null}
        {problem ? <AppText type="small">{problem}</AppText> : null}
      </Stack>
      {opens ? <Icon name="chevron-right" size={18} color={PALETTE.ink} /> : null}
    </Frame>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    marginHorizontal: GAP.md,
    marginVertical: GAP.xs,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
    borderRadius: RADIUS.field,
    backgroundColor: PALETTE.goldWash,
  },
  words: { rowGap: 0 },
});
