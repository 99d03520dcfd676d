// The announcer's screen: gifts still to be read out, oldest first, in large type.

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { eachRecipient } from '../../../../functions/domain/recipients';
import AnnounceFooter from '../../../components/announce/AnnounceFooter';
import AnnouncementCard from '../../../components/announce/AnnouncementCard';
import Card from '../../../components/common/Card';
import CardList from '../../../components/common/CardList';
import Chips from '../../../components/common/Chips';
import EmptyState from '../../../components/common/EmptyState';
import MenuSheet from '../../../components/common/MenuSheet';
import PartialTag from '../../../components/common/PartialTag';
import Screen from '../../../components/common/Screen';
import Waiting from '../../../components/common/Waiting';
import Input from '../../../components/forms/Input';
import { plain } from '../../../components/forms/options';
import { GAP } from '../../../constants/theme';
import { useAnnouncements } from '../../../hooks/useAnnouncements';
import { useEvent } from '../../../hooks/useEvent';
import { useScrollToTop } from '../../../hooks/useScrollToTop';
import { t } from '../../../i18n';
import { isLinkFailure } from '../../../services/requests';

const EVERY_GIFT = { query: '', givenTo: null };

const isToRead = (row) => row.key && !row.announced && !row.queried;

/** @param {ScreenProps<{ eventId: string }>} props */
export default function AnnounceScreen({ route }) {
  const { eventId } = route.params;
  const { event, may } = useEvent(eventId);
  const [list, setList] = useState('unread');
  // Null while the search is put away.
  const [sought, setSought] = useState(null);
  const [chosen, setChosen] = useState(null);
  const announcements = useAnnouncements(eventId, { list, ...(sought ?? EVERY_GIFT) });
  const { rows, unreadCount, whole, problem, mark, putBack, readNext } = announcements;
  const done = list === 'announced';

  const noSignal = isLinkFailure({ code: problem });
  const notes = [!may('announce') && 'own', noSignal && 'noSignal'].filter(Boolean);
  const note = notes.map((each) => t(`announce.scope.${each}`)).join(' ');
  const { last, isBehind, error } = announcements;
  const isNarrowed = sought && (sought.query || sought.givenTo !== null);
  // With no signal there may be gifts that this phone has not heard of.
  const emptiness = (isNarrowed && 'noMatches') || (noSignal && !done ? 'noSignal' : list);
  const waiting = `${unreadCount}${whole ? '' : '+'}`;
  const upToChosen = rows
    .slice(0, rows.findIndex(({ id }) => id === chosen?.id) + 1)
    .filter(isToRead);
  const next = !done && rows.find(isToRead);
  const scroller = useScrollToTop(list);

  const tools = (
    <Card style={styles.tools}>
      <Chips
        fill
        label={t('announce.title')}
        options={[
          { value: 'unread', label: t('announce.unread', { waiting }) },
          { value: 'announced', label: t('announce.announced') },
        ]}
        value={list}
        onChange={setList}
      />
      {sought ? (
        <Input
          icon="magnify"
          label={t('contributions.search')}
          placeholder={t('announce.searchHint')}
          value={sought.query}
          onChangeText={(query) => setSought({ ...sought, query })}
        />
      ) : null}
      {sought && event.recipientsEver.length ? (
        <Chips
          oneLine
          label={t('fields.givenTo')}
          options={[
            { value: null, label: t('filters.all') },
            ...plain(eachRecipient(event.recipientsEver)),
          ]}
          value={sought.givenTo}
          onChange={(givenTo) => setSought({ ...sought, givenTo })}
        />
      ) : null}
      <PartialTag whole={whole} problem={problem} />
    </Card>
  );

  return (
    <Screen
      fixed
      title={t('announce.title')}
      subtitle={event.name}
      actions={[
        {
          icon: sought ? 'close' : 'magnify',
          label: t(sought ? 'announce.stopFinding' : 'announce.find'),
          onPress: () => setSought(sought ? null : EVERY_GIFT),
        },
      ]}
      footer={
        (note || last || isBehind || error) && (
          <AnnounceFooter announcements={announcements} note={note} />
        )
      }
    >
      <CardList
        ref={scroller}
        tools={tools}
        rows={rows}
        renderRow={(row, place) => (
          <AnnouncementCard
            key={row.id}
            row={row}
            place={place}
            isNext={row === next}
            done={done}
            onMark={done ? putBack : () => mark([row])}
            onMore={setChosen}
          />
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
      {chosen ? (
        <MenuSheet
          title={chosen.contributorName}
          choices={[
            {
              icon: 'arrow-collapse-up',
              title: t('announce.readNext'),
              detail: t('announce.readNextDetail'),
              onPress: () => readNext(chosen).then(() => setSought(null)),
            },
            upToChosen.length > 1 && {
              icon: 'check-all',
              title: t('announce.upToHere'),
              detail: t('announce.upToHereDetail', { count: upToChosen.length }),
              onPress: () => mark(upToChosen),
            },
          ]}
          onClose={() => setChosen(null)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { gap: GAP.sm, padding: GAP.sm },
});
