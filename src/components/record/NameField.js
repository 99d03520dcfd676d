// The contributor's name, with earlier contributors offered as it is typed.

import { useDeferredValue, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';
import { formValuesOf } from '../../../functions/domain/giftFields';
import { t } from '../../i18n';
import { selectKnownGifts } from '../../store/book/reckonings';
import { suggestContributors } from '../../utils/suggestions';
import Chips from '../common/Chips';
import { fillIn } from '../forms/fillIn';
import TextField from '../forms/TextField';

// Enough of a number to tell namesakes apart, and no more, since onlookers can see the screen.
const PHONE_END = 3;

const labelOf = ({ contributorName, from, contributorPhone: phone }) =>
  [contributorName, from, phone && `…${phone.slice(-PHONE_END)}`].filter(Boolean).join(' · ');

function Suggestions({ form, eventId }) {
  const store = useStore();
  const name = useWatch({ control: form.control, name: 'contributorName' });
  // `{ id, typed, values }`. The chips stay as they were, so that nothing below them moves.
  const [picked, setPicked] = useState(null);
  const [startedWith] = useState(name);
  const isPicked = picked?.values.contributorName === name;
  const typed = useDeferredValue(isPicked ? picked.typed : name);
  const gifts = useMemo(
    () =>
      typed === startedWith
        ? []
        : suggestContributors(selectKnownGifts(store.getState(), eventId), typed),
    [store, eventId, typed, startedWith],
  );

  function pick(id) {
    const { contributorName, contributorPhone, from } = formValuesOf(
      gifts.find((gift) => gift.id === id),
    );
    // What the user typed stays. What another suggestion filled in does not.
    const isFree = ([field]) => ['', picked?.values[field]].includes(form.getValues(field));
    const details = Object.entries({ contributorPhone, from }).filter(isFree);
    const values = { contributorName, ...Object.fromEntries(details) };
    setPicked({ id, typed, values });
    fillIn(form, values);
  }

  return gifts.length ? (
    <Chips
      oneLine
      label={t('record.earlierContributors')}
      options={gifts.map((gift) => ({ value: gift.id, label: labelOf(gift) }))}
      value={isPicked && picked.id}
      onChange={pick}
    />
  ) : null;
}

/** @param {Partial<TextFieldProps> & { form: UseFormReturn, eventId: string }} props */
export default function NameField({ form, eventId, ...field }) {
  return (
    <>
      <TextField
        control={form.control}
        name="contributorName"
        kind="name"
        label={t('fields.contributorName')}
        {...field}
      />
      <Suggestions form={form} eventId={eventId} />
    </>
  );
}
