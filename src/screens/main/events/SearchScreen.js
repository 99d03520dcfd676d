// Searches all of the user's events on the server.

import { useState } from 'react';
import { useSelector } from 'react-redux';
import Card from '../../../components/common/Card';
import EmptyState from '../../../components/common/EmptyState';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import EntryCard from '../../../components/contributions/EntryCard';
import Submit from '../../../components/forms/Submit';
import TextField from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { searchEvents } from '../../../store/events/operations';
import { selectEvents } from '../../../store/events/selectors';

export default function SearchScreen({ navigation }) {
  const events = useSelector(selectEvents) ?? [];
  const [found, setFound] = useState(null);
  const form = useSchemaForm('search', { query: '' }, (values) => async (dispatch) => {
    setFound(null);
    setFound(await dispatch(searchEvents(values)));
  });
  const open = ({ eventId, id }) => navigation.navigate('Receipt', { eventId, id });

  return (
    <Screen title={t('search.title')}>
      <Card>
        <TextField
          control={form.control}
          name="query"
          icon="magnify"
          label={t('search.label')}
          hint={t('search.hint')}
          enterKeyHint="search"
          autoFocus
          onSubmit={form.submit}
        />
        <Submit form={form} label={t('search.button')} />
      </Card>
      <Notice text={found?.more && t('search.more', { count: found.entries.length })} />
      {found?.entries.map((entry) => (
        <EntryCard
          key={entry.id}
          entry={entry}
          eventName={events.find(({ id }) => id === entry.eventId)?.name}
          onOpen={open}
        />
      ))}
      {found?.entries.length === 0 ? (
        <EmptyState icon="magnify" title={t('contributions.noMatches')} text={t('search.none')} />
      ) : null}
    </Screen>
  );
}
