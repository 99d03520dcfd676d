// Finds a contributor in all of the user's events, with what they gave at each.

import { useState } from 'react';
import { useSelector } from 'react-redux';
import { LIMITS } from '../../../../functions/domain/limits';
import AppText from '../../../components/common/AppText';
import Card from '../../../components/common/Card';
import CardList from '../../../components/common/CardList';
import EmptyState from '../../../components/common/EmptyState';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import ContributorCard from '../../../components/contributions/ContributorCard';
import Input from '../../../components/forms/Input';
import { useSearch } from '../../../hooks/useSearch';
import { errorText, t } from '../../../i18n';
import { isLinkFailure } from '../../../services/requests';
import { selectEvents } from '../../../store/events/selectors';

function lackText(count, code) {
  if (!code) return t('search.searching', { count });
  return isLinkFailure({ code }) ? t('search.noSignal', { count }) : errorText({ code });
}

/** @param {ScreenProps<undefined>} props */
export default function SearchScreen({ navigation }) {
  const events = useSelector(selectEvents) ?? [];
  const [query, setQuery] = useState('');
  const { people, lacking, askedServer, problem } = useSearch(query);
  const open = ({ eventId, id }) => navigation.navigate('Receipt', { eventId, id });
  const nameOf = (eventId) => events.find(({ id }) => id === eventId)?.name;
  const [title, text] = query.trim()
    ? ['contributions.noMatches', 'search.none']
    : ['search.startTitle', 'search.start'];

  return (
    <Screen
      fixed
      title={t('search.title')}
      footer={
        lacking ? (
          <Notice tone="waiting" text={lackText(lacking, problem)} />
        ) : (
          askedServer && <AppText type="small">{t('search.wholeOnly')}</AppText>
        )
      }
    >
      <CardList
        tools={
          <Card dense>
            <Input
              icon="magnify"
              label={t('search.label')}
              placeholder={t('contributions.searchHint')}
              enterKeyHint="search"
              autoFocus
              maxLength={LIMITS.name}
              value={query}
              onChangeText={setQuery}
            />
          </Card>
        }
        rows={people}
        renderRow={(person) => <ContributorCard person={person} nameOf={nameOf} onOpen={open} />}
        empty={lacking ? null : <EmptyState icon="magnify" title={t(title)} text={t(text)} />}
      />
    </Screen>
  );
}
