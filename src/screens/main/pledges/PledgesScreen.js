// Levies and pledges: who is expected to give what, and what is still owing.

import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { reminderMessage } from '../../../../functions/domain/messages';
import { formatMoney } from '../../../../functions/domain/money';
import { peopleToRemind } from '../../../../functions/domain/pledges';
import { searchEntries } from '../../../../functions/domain/search';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import CardList from '../../../components/common/CardList';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import EmptyState from '../../../components/common/EmptyState';
import Line from '../../../components/common/Line';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import Stack from '../../../components/common/Stack';
import Waiting from '../../../components/common/Waiting';
import Input from '../../../components/forms/Input';
import PledgeRow from '../../../components/pledges/PledgeRow';
import PledgeSheet from '../../../components/pledges/PledgeSheet';
import { GAP } from '../../../constants/theme';
import { useAction } from '../../../hooks/useAction';
import { useBookStatus, useReckoning } from '../../../hooks/useBook';
import { useClock } from '../../../hooks/useClock';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { selectBook } from '../../../store/book/selectors';
import { selectPledgeList } from '../../../store/money/selectors';
import { sendReminders } from '../../../store/pledges/operations';
import { sharePledges } from '../../../store/sharing/operations';
import { ORDERS } from '../../../utils/filters';

// A list shorter than this needs no search.
const LONG_LIST = 8;

/** What the Record form starts with for a payment. */
const paymentOf = ({ id, kind, owing, contributorName, contributorPhone, from, announce }) => ({
  ...{ contributorName, contributorPhone, from, announce },
  pledgeId: id,
  amountPesewas: owing,
  skipAnnouncing: kind === 'levy',
});

/** It appears under the thumb that saved a form, and must not get its second tap. */
const FooterButton = (button) => <Button grow guard={useIsFocused()} {...button} />;

/** @param {ScreenProps<{ eventId: string }>} props */
export default function PledgesScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event, takesEntries } = useEvent(eventId);
  const { whole, problem } = useBookStatus(eventId, ['entries', 'pledges']);
  const book = useReckoning(selectBook, eventId);
  const { rows, expected, paid, owing } = useReckoning(selectPledgeList, eventId, false);
  const [query, setQuery] = useState('');
  const [chosenId, setChosenId] = useState(null);
  const [reminding, setReminding] = useState(false);
  const { run, error } = useAction();
  const [now] = useState(useClock().time);

  const open = (screen, params) => navigation.navigate(screen, { eventId, ...params });
  const sorted = useMemo(() => ORDERS.name(rows), [rows]);
  const toRemind = useMemo(() => peopleToRemind(book, now).length, [book, now]);
  const reminders = useMemo(() => {
    const sent = book.messages.filter(({ purpose }) => purpose === 'reminder');
    return new Map(sent.sort((a, b) => a.at - b.at).map((message) => [message.to, message]));
  }, [book.messages]);
  const chosen = rows.find(({ id }) => id === chosenId);
  const hasList = whole && rows.length > 0;
  const more = ({ id }) => setChosenId(id);

  const top = (
    <Card dense style={styles.top}>
      <Line label={t('pledges.expected')} value={formatMoney(expected)} testID="expected" />
      <Line label={t('pledges.paid')} value={formatMoney(paid)} testID="paid" />
      <Line label={t('pledges.owing')} value={formatMoney(owing)} testID="owing" />
      <AppText type="small">{t(takesEntries ? 'pledges.tapToPay' : 'pledges.closed')}</AppText>
      <Notice error={error} />
      {rows.length >= LONG_LIST ? (
        <Input
          icon="magnify"
          label={t('contributions.search')}
          placeholder={t('fields.name')}
          value={query}
          onChangeText={setQuery}
        />
      ) : null}
    </Card>
  );
  const [title, text] = rows.length
    ? ['contributions.noMatches', 'pledges.noMatches']
    : ['pledges.noneTitle', 'pledges.none'];

  return (
    <Screen
      fixed
      title={t('pledges.title')}
      subtitle={event.name}
      actions={[
        hasList && {
          icon: 'share-variant-outline',
          label: t('pledges.share'),
          onPress: () => run(sharePledges(eventId)),
        },
      ]}
      footer={
        <Stack row wrap>
          {hasList && toRemind ? (
            <FooterButton
              look="outline"
              label={t('pledges.remind.menu', { count: toRemind })}
              onPress={() => setReminding(true)}
            />
          ) : null}
          <FooterButton icon="plus" label={t('pledges.add')} onPress={() => open('LevyForm')} />
        </Stack>
      }
    >
      <CardList
        rows={whole ? searchEntries(sorted, query) : []}
        top={hasList ? top : null}
        renderRow={(pledge) => (
          <PledgeRow
            pledge={pledge}
            reminder={reminders.get(pledge.contributorPhone)}
            onPay={takesEntries ? () => open('Record', { preset: paymentOf(pledge) }) : more}
            onMore={more}
          />
        )}
        empty={
          whole ? (
            <EmptyState icon="calendar-clock" title={t(title)} text={t(text)} />
          ) : (
            <Waiting problem={problem} />
          )
        }
      />
      {chosen ? (
        <PledgeSheet
          eventId={eventId}
          pledge={chosen}
          onOpen={({ id }) => {
            setChosenId(null);
            open('Receipt', { id });
          }}
          onClose={() => setChosenId(null)}
        />
      ) : null}
      {reminding ? (
        <ConfirmSheet
          words="pledges.remind"
          params={{ count: toRemind }}
          thunk={sendReminders({ eventId })}
          onClose={() => setReminding(false)}
        >
          <Notice text={reminderMessage(event, rows.find((row) => row.owing)?.owing ?? 0)} />
        </ConfirmSheet>
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { marginBottom: GAP.sm },
});
