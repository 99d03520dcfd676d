// One giver's form. Name, amount and Save are the whole job; everything else is optional.

import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { numberOf } from '../../../functions/domain/entry';
import { membersOf } from '../../../functions/domain/event';
import { useEvent } from '../../hooks/useEvent';
import { useRecordForm } from '../../hooks/useRecordForm';
import { errorText, t } from '../../i18n';
import { selectLatestGifts } from '../../store/book/reckonings';
import { selectUnprinted } from '../../store/printing/slice';
import { usualAmounts } from '../../utils/usualAmounts';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
import LeaveGuard from '../forms/LeaveGuard';
import TextField from '../forms/TextField';
import DetailsCard from './DetailsCard';
import GiftFields from './GiftFields';
import QuestionSheet from './QuestionSheet';

export default function RecordForm({ eventId, id, replacing, typed }) {
  const store = useStore();
  const { event, uid, may, takesEntries } = useEvent(eventId);
  const { form, needsReason, error, submit, question, confirm, cancel } = useRecordForm({
    eventId,
    uid,
    replacing,
    typed,
    id,
  });
  const { control } = form;
  // Worked out once per form, so that the chips never move under a thumb.
  const [amounts] = useState(() => usualAmounts(selectLatestGifts(store.getState(), eventId)));
  const unprinted = useSelector(selectUnprinted);
  // A corrected gift stays with its collector, even one who has left.
  const isCollector = (member) =>
    member.status === 'active' || member.id === replacing?.collectorId;
  const collectors = may('recordForOthers') ? membersOf(event).filter(isCollector) : [];
  const outcome = needsReason && (may('void') ? 'correcting' : 'asking');

  return (
    <Screen
      title={t('record.title')}
      subtitle={event.name}
      footer={
        <>
          <Notice error={error} />
          <Button icon="check" label={t('common.save')} onPress={submit} />
        </>
      }
    >
      <Notice tone="waiting" text={!takesEntries && t('record.closed')} />
      <Notice
        text={replacing && t(`record.${outcome || 'replacing'}`, { number: numberOf(replacing) })}
      />
      <Notice
        tone="bad"
        text={
          unprinted && t('record.unprinted', { name: unprinted.name, cause: errorText(unprinted) })
        }
      />
      <Card>
        {needsReason ? (
          <TextField
            control={control}
            name="correctionReason"
            label={t('fields.reason')}
            placeholder={t('record.reasonExample')}
            autoFocus
          />
        ) : null}
        <TextField
          control={control}
          name="contributorName"
          kind="name"
          label={t('fields.contributorName')}
          autoFocus={!needsReason}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmit={() => form.setFocus('amountPesewas')}
        />
        <GiftFields form={form} amounts={amounts} onSubmit={submit} />
        <TextField
          control={control}
          name="contributorPhone"
          kind="phone"
          label={t('fields.contributorPhone')}
          onSubmit={submit}
        />
        <TextField control={control} name="note" label={t('fields.note')} onSubmit={submit} />
      </Card>
      <DetailsCard
        control={control}
        recipients={event.recipients}
        collectors={collectors}
        startsOpen={Boolean(replacing ?? typed)}
      />
      <LeaveGuard control={control} />
      {question ? (
        <QuestionSheet question={question} onConfirm={confirm} onCancel={cancel} />
      ) : null}
    </Screen>
  );
}
