// An event's contributions: search, filters, their sum, and the organiser's CSV.

import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { searchEntries } from '../../../../functions/domain/search';
import Card from '../../../components/common/Card';
import CardList from '../../../components/common/CardList';
import Chip from '../../../components/common/Chip';
import EmptyState from '../../../components/common/EmptyState';
import IconButton from '../../../components/common/IconButton';
import Notice from '../../../components/common/Notice';
import PartialTag from '../../../components/common/PartialTag';
import Screen from '../../../components/common/Screen';
import Strip from '../../../components/common/Strip';
import Waiting from '../../../components/common/Waiting';
import EntryCard from '../../../components/contributions/EntryCard';
import { describeFilter } from '../../../components/contributions/filterChoices';
import FilterSheet from '../../../components/contributions/FilterSheet';
import ListTotals from '../../../components/contributions/ListTotals';
import Input from '../../../components/forms/Input';
import { GAP } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useBookStatus, useReckoning } from '../../../hooks/useBook';
import { useEvent } from '../../../hooks/useEvent';
import { useScrollToTop } from '../../../hooks/useScrollToTop';
import { useWarmSearch } from '../../../hooks/useWarmSearch';
import { t } from '../../../i18n';
import { selectEntries } from '../../../store/book/reckonings';
import { exportEntries } from '../../../store/sharing/operations';
import { ORDERS, activeFilters, filterEntries } from '../../../utils/filters';

// As many rows as a small phone shows.
const SCREENFUL = 6;

/** @param {ScreenProps<{ eventId: string, filters?: Filters }>} props */
export default function ContributionsScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event, may, takesEntries } = useEvent(eventId);
  const entries = useReckoning(selectEntries, eventId);
  const { whole, problem } = useBookStatus(eventId, ['entries']);
  useWarmSearch(eventId);
  const [order, setOrder] = useState('time');
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(route.params.filters ?? {});
  const [filtering, setFiltering] = useState(false);
  const csv = useAction();

  const filtered = useMemo(
    () => ORDERS[order](filterEntries(entries, filters)),
    [entries, filters, order],
  );
  const shown = useMemo(() => searchEntries(filtered, query), [filtered, query]);
  // A screenful of rows is drawn with the typed letter, and the others after it.
  const drawnFor = useDeferredValue(query);
  const list = useScrollToTop(JSON.stringify([drawnFor, filters, order]));
  const open = useCallback(
    ({ id }) => navigation.navigate('Receipt', { eventId, id }),
    [navigation, eventId],
  );
  const renderRow = useCallback(
    (entry) => <EntryCard entry={entry} roster={event.roster} onOpen={open} />,
    [event.roster, open],
  );
  const active = [
    ...activeFilters(filters).map((name) => ({
      label: describeFilter(event, name, filters[name]),
      onPress: () => setFilters({ ...filters, [name]: null }),
    })),
    order !== 'time' && { label: t(`filters.sorted.${order}`), onPress: () => setOrder('time') },
  ].filter(Boolean);

  const nothing = entries.length ? 'noMatches' : 'none';
  const empty = !whole ? (
    <Waiting problem={problem} />
  ) : (
    <EmptyState
      icon="magnify"
      title={t(`contributions.${nothing}`)}
      text={t(`contributions.${nothing}Text`)}
    />
  );

  return (
    <Screen
      fixed
      title={t(may('readAll') ? 'contributions.title' : 'contributions.own')}
      subtitle={event.name}
      actions={[
        takesEntries &&
          !may('keepAccounts') && {
            icon: 'notebook-outline',
            label: t('paperBook.title'),
            onPress: () => navigation.navigate('PaperBook', { eventId }),
          },
        may('export') && {
          icon: 'tray-arrow-up',
          label: t('contributions.export'),
          busy: csv.busy,
          onPress: () => csv.run(exportEntries(eventId)),
        },
      ]}
    >
      <CardList
        tools={
          <Card dense style={styles.tools}>
            <Input
              icon="magnify"
              label={t('contributions.search')}
              placeholder={t('contributions.searchHint')}
              value={query}
              onChangeText={setQuery}
              end={
                <IconButton
                  icon="filter-variant"
                  label={t('filters.title')}
                  onPress={() => setFiltering(true)}
                />
              }
            />
            {entries.length ? <ListTotals entries={shown} status={filters.status} /> : null}
            {active.length ? (
              <Strip>
                {active.map((chip) => (
                  <Chip
                    key={chip.label}
                    icon="close"
                    aria-label={t('filters.remove', chip)}
                    {...chip}
                  />
                ))}
              </Strip>
            ) : null}
            {entries.length ? <PartialTag whole={whole} problem={problem} /> : null}
            <Notice error={csv.error} />
          </Card>
        }
        ref={list}
        rows={drawnFor === query ? shown : shown.slice(0, SCREENFUL)}
        renderRow={renderRow}
        empty={empty}
      />
      {filtering ? (
        <FilterSheet
          event={event}
          readsAll={may('readAll')}
          filters={filters}
          shown={shown.length}
          order={order}
          onChange={setFilters}
          onOrder={setOrder}
          onClose={() => setFiltering(false)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tools: { gap: GAP.sm },
});
