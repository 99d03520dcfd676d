// Types up a paper book, or a lost phone's closing slip, line after line.

import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { counts } from '../../../../functions/domain/entry';
import { memberName } from '../../../../functions/domain/event';
import { formatMoney } from '../../../../functions/domain/money';
import { leafGapsOf } from '../../../../functions/domain/sources';
import { formatDate } from '../../../../functions/domain/time';
import { sumPesewas } from '../../../../functions/domain/totals';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Line from '../../../components/common/Line';
import MenuRow from '../../../components/common/MenuRow';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import SomeOf from '../../../components/common/SomeOf';
import Stack from '../../../components/common/Stack';
import EntryCard from '../../../components/contributions/EntryCard';
import AmountField from '../../../components/forms/AmountField';
import CollectorField from '../../../components/forms/CollectorField';
import LeaveGuard from '../../../components/forms/LeaveGuard';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import GivenOnField from '../../../components/record/GivenOnField';
import QuestionSheet from '../../../components/record/QuestionSheet';
import RecipientField from '../../../components/record/RecipientField';
import { useReckoning } from '../../../hooks/useBook';
import { useEvent } from '../../../hooks/useEvent';
import { usePaperBook } from '../../../hooks/usePaperBook';
import { t } from '../../../i18n';
import { selectBook, selectDraft } from '../../../store/book/selectors';
import { dotted } from '../../../utils/dotted';

const GAPS_NAMED = 20;

function Lines({ event, ids, onOpen }) {
  const { entries } = useReckoning(selectBook, event.id);
  const { get } = useReckoning(selectDraft, event.id);
  const gaps = useMemo(() => leafGapsOf(entries), [entries]);
  const typed = ids.map((id) => get('entries', id)).filter(Boolean);
  const counted = typed.filter(counts);
  const leaves = gaps.slice(0, GAPS_NAMED).join(', ') + (gaps.length > GAPS_NAMED ? '…' : '');
  return (
    <Stack gap="xs">
      <Card dense>
        <Line
          label={t('paperBook.sum', { count: counted.length })}
          value={formatMoney(sumPesewas(counted))}
          testID="running-sum"
        />
      </Card>
      <Notice tone="waiting" text={leaves && t('paperBook.gaps', { leaves })} />
      <SomeOf rows={typed} atOnce={5}>
        {(entry) => <EntryCard key={entry.id} entry={entry} onOpen={onOpen} />}
      </SomeOf>
    </Stack>
  );
}

export default function PaperBookScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event } = useEvent(eventId);
  const { form, ids, error, question, submit } = usePaperBook(eventId);
  const { control, setFocus } = form;
  const [isTyping, setTyping] = useState(false);
  const [collectorId, givenOn, givenTo] = useWatch({
    control,
    name: ['collectorId', 'givenOn', 'givenTo'],
  });
  const start = async () => setTyping(await form.trigger('paperNo'));
  const number = { control, name: 'paperNo', kind: 'paperNo' };

  return (
    <Screen
      title={t('paperBook.title')}
      subtitle={event.name}
      footer={
        <>
          <Notice error={error} />
          <Button
            label={t(isTyping ? 'paperBook.save' : 'paperBook.start')}
            onPress={isTyping ? submit : start}
          />
        </>
      }
    >
      {isTyping ? (
        <Card dense>
          <TextField
            control={control}
            name="contributorName"
            kind="name"
            label={t('fields.contributorName')}
            autoFocus
            onNext={() => setFocus('amountPesewas')}
          />
          <Stack row style={styles.row}>
            <Stack style={styles.amount}>
              <AmountField control={control} onNext={submit} />
            </Stack>
            <Stack style={styles.leaf}>
              <TextField
                {...number}
                label={t('paperBook.leaf')}
                onNext={() => setFocus('contributorName')}
              />
            </Stack>
          </Stack>
          <MenuRow
            icon="pencil-outline"
            title={memberName(event, collectorId)}
            detail={dotted(givenOn ? formatDate(givenOn) : t('common.today'), givenTo)}
            onPress={() => setTyping(false)}
          />
        </Card>
      ) : (
        <Card>
          <TextField
            {...number}
            label={t('paperBook.first')}
            hint={t('paperBook.hint')}
            onSubmit={start}
          />
          <GivenOnField control={control} />
          <CollectorField control={control} eventId={eventId} />
          {event.recipients.length ? <RecipientField form={form} eventId={eventId} /> : null}
          <SwitchField
            control={control}
            name="skipAnnouncing"
            inverted
            title={t('lists.announce')}
          />
        </Card>
      )}
      <Lines
        event={event}
        ids={ids}
        onOpen={({ id }) => navigation.navigate('Receipt', { eventId, id })}
      />
      {isTyping ? <LeaveGuard control={control} /> : null}
      {question ? <QuestionSheet {...question} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  amount: { flex: 4 },
  leaf: { flex: 3 },
});
