// The announcer's screen: gifts still to be read out, oldest first, in large type.

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AnnouncementCard from '../../../components/announce/AnnouncementCard';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import CardList from '../../../components/common/CardList';
import Chips from '../../../components/common/Chips';
import EmptyState from '../../../components/common/EmptyState';
import Notice from '../../../components/common/Notice';
import PartialTag from '../../../components/common/PartialTag';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import Waiting from '../../../components/common/Waiting';
import { DOUBLE_TAP_MS, GAP } from '../../../constants/theme';
import { useAnnouncements } from '../../../hooks/useAnnouncements';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';

export default function AnnounceScreen({ route }) {
  const { eventId } = route.params;
  const { event, may } = useEvent(eventId);
  const { unread, announced, whole, problem, error, mark } = useAnnouncements(eventId);
  const [list, setList] = useState('unread');
  const [last, setLast] = useState(null);
  // The next card slides under the thumb, and a double tap must not mark it before it is read.
  const [resting, setResting] = useState(false);
  const done = list === 'announced';

  function onMark(row, isAnnounced) {
    setResting(true);
    setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    setLast(isAnnounced ? row : null);
    mark(row, isAnnounced);
  }

  const scope = (!may('announce') && 'own') || (problem && 'noSignal');
  // With no signal there may be gifts that this phone has not heard of.
  const emptiness = problem && !done ? 'noSignal' : list;
  const options = [
    {
      value: 'unread',
      label: t('announce.unread', { waiting: `${unread.length}${whole ? '' : '+'}` }),
    },
    { value: 'announced', label: t('announce.announced') },
  ];
  const undo = last && (
    <Stack row spread>
      <AppText numberOfLines={2}>{t('announce.last', { name: last.contributorName })}</AppText>
      <Button
        look="outline"
        icon="undo"
        label={t('announce.undo')}
        resting={resting}
        onPress={() => onMark(last, false)}
      />
    </Stack>
  );

  return (
    <Screen fixed title={t('announce.title')} subtitle={event.name} footer={undo}>
      <Card dense style={styles.switcher}>
        <Chips fill label={t('announce.title')} options={options} value={list} onChange={setList} />
        {scope ? <AppText type="small">{t(`announce.scope.${scope}`)}</AppText> : null}
        <PartialTag whole={whole} problem={problem} />
        <Notice error={error} />
      </Card>
      <CardList
        key={list}
        rows={done ? announced : unread}
        renderRow={(row) => (
          <AnnouncementCard row={row} done={done} resting={resting} onMark={onMark} />
        )}
        empty={
          whole ? (
            <EmptyState
              icon="bullhorn-outline"
              title={t(`announce.empty.${emptiness}.title`)}
              text={t(`announce.empty.${emptiness}.text`)}
            />
          ) : (
            <Waiting problem={problem} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  switcher: { marginHorizontal: GAP.lg, marginBottom: GAP.sm },
});
