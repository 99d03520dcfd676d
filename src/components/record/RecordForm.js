// One contributor's form. Name, amount and Save are the whole job; everything else is optional.

import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { numberOf } from '../../../functions/domain/entry';
import { membersOf } from '../../../functions/domain/event';
import { GAP } from '../../constants/theme';
import { useEvent } from '../../hooks/useEvent';
import { useRecordForm } from '../../hooks/useRecordForm';
import { t } from '../../i18n';
import { selectLatestGifts } from '../../store/book/reckonings';
import { selectRecipients } from '../../store/book/selectors';
import { usualAmounts } from '../../utils/usualAmounts';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import LeaveGuard from '../forms/LeaveGuard';
import SaveButton from '../forms/SaveButton';
import TextField from '../forms/TextField';
import UnprintedNotice from '../receipt/UnprintedNotice';
import DetailsCard from './DetailsCard';
import GiftFields, { focusGift } from './GiftFields';
import NameField from './NameField';
import PledgeInstead, { PledgeNoted } from './PledgeInstead';
import QuestionSheet from './QuestionSheet';
import RecipientField from './RecipientField';
import TownAndPhone from './TownAndPhone';

/**
 * `id` is the new entry's. `pledged` is a pledge that has just been noted, to say so.
 * @param {RecordStart & { eventId: string, id: string, pledged?: { name: string } }} props
 */
export default function RecordForm({ eventId, id, replacing, typed, preset, pledged }) {
  const store = useStore();
  const { event, uid, may, takesEntries } = useEvent(eventId);
  const { form, needsReason, error, submit, question } = useRecordForm({
    eventId,
    uid,
    replacing,
    typed,
    preset,
    id,
  });
  const { control, setFocus } = form;
  const scroller = useRef(null);
  // Worked out once per form, so that the chips never move under a thumb.
  const [amounts] = useState(() => usualAmounts(selectLatestGifts(store.getState(), eventId)));
  const hasRecipients = useSelector((state) => selectRecipients(state, eventId)?.length > 0);
  const showsRecipient = hasRecipients || Boolean(form.getValues('givenTo'));
  // Adding the first recipient moves this field to the top card, so the screen scrolls there.
  const showTop = () => scroller.current?.scrollTo({ y: 0 });
  const recipient = <RecipientField form={form} eventId={eventId} onAdded={showTop} />;
  // A corrected gift stays with its collector, even one who has left.
  const isCollector = (member) =>
    member.status === 'active' || member.id === replacing?.collectorId;
  const collectors = may('recordForOthers') ? membersOf(event).filter(isCollector) : [];
  const outcome = needsReason && (may('void') ? 'correcting' : 'asking');

  return (
    <Screen
      title={t('record.title')}
      subtitle={event.name}
      scroller={scroller}
      footer={
        <>
          <UnprintedNotice eventId={eventId} />
          {pledged ? <PledgeNoted key={id} name={pledged.name} /> : null}
          <Notice error={error} />
          <SaveButton control={control} icon="check" onPress={submit} />
        </>
      }
    >
      <Notice tone="waiting" text={!takesEntries && t('record.closed')} />
      <Notice
        text={replacing && t(`record.${outcome || 'replacing'}`, { number: numberOf(replacing) })}
      />
      <Notice text={preset && t('pledges.paying')} />
      <Card dense style={styles.card}>
        {needsReason ? (
          <TextField
            control={control}
            name="correctionReason"
            label={t('fields.reason')}
            placeholder={t('record.reasonExample')}
            autoFocus
            onNext={() => setFocus('contributorName')}
          />
        ) : null}
        <NameField
          form={form}
          eventId={eventId}
          autoFocus={!needsReason && !preset}
          onNext={() => focusGift(form)}
        />
        <GiftFields form={form} amounts={amounts} onNext={() => setFocus('from')} />
        {showsRecipient ? recipient : null}
        <TownAndPhone form={form} eventId={eventId} onSubmit={submit} />
      </Card>
      <DetailsCard
        form={form}
        scroller={scroller}
        collectors={collectors}
        startsOpen={Boolean(replacing ?? typed)}
        onSubmit={submit}
      >
        {!showsRecipient && may('manageEvent') ? recipient : null}
        {replacing || preset ? null : <PledgeInstead form={form} eventId={eventId} />}
      </DetailsCard>
      <LeaveGuard control={control} />
      {question ? <QuestionSheet {...question} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.sm },
});
