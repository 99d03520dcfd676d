// Says how much is waiting on this phone, and when there is no signal.

import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { GAP, PALETTE, RADIUS } from '../../constants/theme';
import { useDelayed } from '../../hooks/useDelayed';
import { useFeed } from '../../hooks/useFeed';
import { t } from '../../i18n';
import { selectUnsyncedCount, selectWaiting } from '../../store/outbox/slice';
import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';

// With signal the queue empties sooner than this, and the screen need not jump.
const GRACE_MS = 3000;

export default function SyncBanner() {
  const { problem } = useFeed('events', { watch: false });
  const entries = useSelector(selectUnsyncedCount);
  const changes = useSelector((state) => selectWaiting(state).length);
  const slow = useDelayed(GRACE_MS, changes > 0);
  if (!problem && !slow) return null;
  const waiting = entries
    ? t('sync.entries', { count: entries })
    : t('sync.changes', { count: changes });
  return (
    <Stack row wrap style={styles.banner} role="status" aria-live="polite">
      <Icon
        name={problem ? 'cloud-off-outline' : 'cloud-sync-outline'}
        size={18}
        color={PALETTE.ink}
      />
      {changes ? <AppText type="caption">{waiting}</AppText> : null}
      {problem ? (
        <AppText type="small">{t(changes ? 'sync.noSignal' : 'sync.storedCopy')}</AppText>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: GAP.md,
    marginVertical: GAP.xs,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
    borderRadius: RADIUS.field,
    backgroundColor: PALETTE.goldWash,
  },
});
