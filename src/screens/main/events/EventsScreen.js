// The Events tab: the user's events, active or closed.

import { useState } from 'react';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Chips from '../../../components/common/Chips';
import EmptyState from '../../../components/common/EmptyState';
import LostPreferences from '../../../components/common/LostPreferences';
import Screen from '../../../components/common/Screen';
import Waiting from '../../../components/common/Waiting';
import EventGroups from '../../../components/events/EventGroups';
import Invitations from '../../../components/events/Invitations';
import { worded } from '../../../components/forms/options';
import UnfinishedNotice from '../../../components/record/UnfinishedNotice';
import { useFeed } from '../../../hooks/useFeed';
import { t } from '../../../i18n';

/** @param {ScreenProps<undefined>} props */
export default function EventsScreen({ navigation }) {
  const { rows, problem } = useFeed('events');
  const isInvited = useFeed('invitations').rows?.length > 0;
  const [status, setStatus] = useState('active');
  const create = () => navigation.navigate('EventForm');

  if (!rows?.length) {
    return (
      <Screen top title={t('events.title')}>
        <LostPreferences />
        <Invitations />
        {rows ? (
          <EmptyState
            icon="book-open-outline"
            title={t('events.noneTitle')}
            text={t('events.none')}
          >
            <Button
              look={isInvited ? 'outline' : 'solid'}
              icon="plus"
              label={t('events.createFirst')}
              onPress={create}
            />
          </EmptyState>
        ) : (
          <Waiting problem={problem} />
        )}
      </Screen>
    );
  }

  const shown = rows
    .filter((event) => event.status === status)
    .sort((a, b) => b.date.localeCompare(a.date) || b.createdAt - a.createdAt);
  return (
    <Screen
      top
      title={t('events.title')}
      actions={[
        { icon: 'magnify', label: t('search.title'), onPress: () => navigation.navigate('Search') },
      ]}
      footer={<Button icon="plus" label={t('events.new')} onPress={create} />}
    >
      <LostPreferences />
      <Invitations />
      <UnfinishedNotice />
      <Card dense>
        <Chips
          fill
          label={t('fields.status')}
          options={worded('eventStatus', ['active', 'closed'])}
          value={status}
          onChange={setStatus}
        />
      </Card>
      <EventGroups events={shown} />
      {shown.length ? null : (
        <EmptyState
          icon="book-outline"
          title={t(`events.empty.${status}.title`)}
          text={t(`events.empty.${status}.text`)}
        />
      )}
    </Screen>
  );
}
