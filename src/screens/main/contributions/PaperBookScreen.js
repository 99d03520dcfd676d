// Types up a paper book, or a lost phone's closing slip, line after line.

import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { METHOD_NAMES, counts } from '../../../../functions/domain/entry';
import { memberName } from '../../../../functions/domain/event';
import { formatMoney } from '../../../../functions/domain/money';
import { isSlipNumber, leafGapsOf } from '../../../../functions/domain/sources';
import { formatDate } from '../../../../functions/domain/time';
import { sumPesewas } from '../../../../functions/domain/totals';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import MenuRow from '../../../components/common/MenuRow';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import SomeOf from '../../../components/common/SomeOf';
import Stack from '../../../components/common/Stack';
import EntryCard from '../../../components/contributions/EntryCard';
import AmountField from '../../../components/forms/AmountField';
import CollectorField from '../../../components/forms/CollectorField';
import LeaveGuard from '../../../components/forms/LeaveGuard';
import MethodField from '../../../components/forms/MethodField';
import SwitchField from '../../../components/forms/SwitchField';
import TextField from '../../../components/forms/TextField';
import GivenOnField from '../../../components/record/GivenOnField';
import QuestionSheet from '../../../components/record/QuestionSheet';
import RecipientField from '../../../components/record/RecipientField';
import { GAP } from '../../../constants/theme';
import { useBookStatus, useReckoning } from '../../../hooks/useBook';
import { useEvent } from '../../../hooks/useEvent';
import { usePaperBook } from '../../../hooks/usePaperBook';
import { t } from '../../../i18n';
import { selectBook, selectDraft } from '../../../store/book/selectors';
import { dotted } from '../../../utils/dotted';

const GAPS_NAMED = 20;

/** It is in the footer, so that the keyboard does not hide it. */
function RunningSum({ typed }) {
  const counted = typed.filter(counts);
  return (
    <Stack gap={null}>
      <AppText type="small">{t('paperBook.sum', { count: counted.length })}</AppText>
      <AppText type="strong" testID="running-sum">
        {formatMoney(sumPesewas(counted))}
      </AppText>
    </Stack>
  );
}

function Lines({ event, typed, onOpen }) {
  const { entries } = useReckoning(selectBook, event.id);
  // Only a phone with everyone's entries can tell that a leaf is missing.
  const { whole } = useBookStatus(event.id, ['entries']);
  const hasAll = useEvent(event.id).may('readAll') && whole;
  const gaps = useMemo(() => (hasAll ? leafGapsOf(entries) : []), [hasAll, entries]);
  const leaves = gaps.slice(0, GAPS_NAMED).join(', ') + (gaps.length > GAPS_NAMED ? '…' : '');
  return (
    <Stack gap="xs">
      <Notice tone="waiting" text={leaves && t('paperBook.gaps', { leaves })} />
      <SomeOf rows={typed} atOnce={5}>
        {(entry) => <EntryCard key={entry.id} entry={entry} onOpen={onOpen} />}
      </SomeOf>
    </Stack>
  );
}

/** @param {ScreenProps<{ eventId: string }>} props */
export default function PaperBookScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event, takesEntries } = useEvent(eventId);
  const { form, ids, error, question, submit } = usePaperBook(eventId);
  const { control, setFocus } = form;
  const { get } = useReckoning(selectDraft, eventId);
  const typed = ids.map((id) => get('entries', id)).filter(Boolean);
  const [isTyping, setTyping] = useState(false);
  const [collectorId, givenOn, givenTo, method] = useWatch({
    control,
    name: ['collectorId', 'givenOn', 'givenTo', 'method'],
  });
  const isSlip = useWatch({
    control,
    compute: ({ paperNo }) => isSlipNumber(paperNo.toUpperCase()),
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
          <Stack row wrap gap="xl">
            {isTyping ? <RunningSum typed={typed} /> : null}
            <Button
              grow
              label={t(isTyping ? 'paperBook.save' : 'paperBook.start')}
              onPress={isTyping ? submit : start}
            />
          </Stack>
        </>
      }
    >
      <Notice tone="waiting" text={!takesEntries && t('record.closed')} />
      {isTyping ? (
        <Card key="line" dense style={styles.line}>
          <TextField
            control={control}
            name="contributorName"
            kind="name"
            label={t('fields.contributorName')}
            autoFocus
            onNext={() => setFocus('amountPesewas')}
          />
          <Stack row style={styles.row}>
            <Stack style={styles.wide}>
              <AmountField control={control} onNext={submit} />
            </Stack>
            <Stack style={isSlip ? styles.wide : styles.narrow}>
              <TextField
                {...number}
                label={t(isSlip ? 'paperBook.slip' : 'paperBook.leaf')}
                onNext={() => setFocus('contributorName')}
              />
            </Stack>
          </Stack>
          <MenuRow
            icon="pencil-outline"
            title={memberName(event, collectorId)}
            detail={dotted(
              givenOn ? formatDate(givenOn) : t('common.today'),
              METHOD_NAMES[method],
              givenTo,
            )}
            onPress={() => setTyping(false)}
          />
        </Card>
      ) : (
        <Card key="book">
          <TextField
            {...number}
            label={t('paperBook.first')}
            hint={t('paperBook.hint')}
            onChange={() => form.clearErrors('paperNo')}
            onSubmit={start}
          />
          <GivenOnField control={control} />
          <CollectorField control={control} eventId={eventId} />
          {event.recipients.length ? <RecipientField form={form} eventId={eventId} /> : null}
          <MethodField control={control} />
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
        typed={typed}
        onOpen={({ id }) => navigation.navigate('Receipt', { eventId, id })}
      />
      <LeaveGuard control={control} only={['contributorName', 'amountPesewas']} />
      {question ? <QuestionSheet {...question} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  line: { gap: GAP.sm },
  wide: { flex: 4 },
  narrow: { flex: 3 },
});
