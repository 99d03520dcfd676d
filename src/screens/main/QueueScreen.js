// What this phone has saved and not yet sent.

import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import { describeItem } from '../../components/queue/describeItem';
import Troubles from '../../components/queue/Troubles';
import { GAP } from '../../constants/theme';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import {
  selectFailing,
  selectItems,
  selectUnreadable,
  selectWaiting,
} from '../../store/queue/slice';
import { isSendable } from '../../store/sync/jobs';
import { sendNow } from '../../store/sync/operations';

function ItemCard({ item, failure }) {
  const { title, detail } = describeItem(item);
  return (
    <Card dense testID="queued">
      <AppText type="strong">{title}</AppText>
      {detail ? <AppText>{detail}</AppText> : null}
      {item.eventName ? <AppText type="small">{item.eventName}</AppText> : null}
      <Notice error={failure && { code: failure }} />
    </Card>
  );
}

export default function QueueScreen() {
  const items = useSelector(selectItems);
  const failing = useSelector(selectFailing);
  const canSend = useSelector(selectWaiting).some(isSendable);
  const hasUnreadable = useSelector(selectUnreadable).length > 0;
  const { run, busy, error } = useAction();
  const waiting = items
    .filter(({ refusal }) => !refusal)
    .sort((a, b) => !failing[a.id] - !failing[b.id]);
  const hasTroubles = hasUnreadable || waiting.length < items.length;

  const footer = canSend && (
    <>
      <Notice error={error} />
      <Button
        icon="cloud-upload-outline"
        label={t('queue.sendNow')}
        busy={busy}
        onPress={() => run(sendNow())}
      />
    </>
  );
  const troubles = (
    <Stack style={styles.top}>
      <Troubles />
    </Stack>
  );
  const nothing = (
    <EmptyState icon="cloud-check-outline" title={t('queue.noneTitle')} text={t('queue.none')} />
  );

  return (
    <Screen fixed title={t('queue.title')} footer={footer}>
      <CardList
        rows={waiting}
        renderRow={(item) => <ItemCard item={item} failure={failing[item.id]} />}
        top={hasTroubles ? troubles : null}
        empty={hasTroubles ? null : nothing}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { marginBottom: GAP.sm },
});
