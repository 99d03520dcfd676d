// Whom the gift is for. A table that collects for one person pins them, and each form starts there.

import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { oneSpelling } from '../../../functions/domain/recipients';
import { useEvent } from '../../hooks/useEvent';
import { t } from '../../i18n';
import { selectPinned, selectRecipients } from '../../store/book/selectors';
import { addRecipient } from '../../store/events/operations';
import { pinRecipient } from '../../store/phone/operations';
import Chip from '../common/Chip';
import Chips from '../common/Chips';
import IconButton from '../common/IconButton';
import Stack from '../common/Stack';
import AddRecipientSheet from '../events/AddRecipientSheet';
import FieldFrame from '../forms/FieldFrame';
import { fillIn } from '../forms/fillIn';

/** @param {{ form: UseFormReturn, eventId: string, onAdded?: () => void }} props */
export default function RecipientField({ form, eventId, onAdded }) {
  const dispatch = useDispatch();
  const { event, may } = useEvent(eventId);
  const recipients = useSelector((state) => selectRecipients(state, eventId));
  const pinned = useSelector((state) => selectPinned(state, eventId));
  const givenTo = useWatch({ control: form.control, name: 'givenTo' });
  const [first, setFirst] = useState(givenTo);
  const [adding, setAdding] = useState(false);
  // The choice that the form starts with comes first, in sight. A chosen name stays if it leaves
  // the list.
  const choices = [...new Set([first, ...recipients, givenTo, ''])];
  const names = choices.filter(Boolean);
  const choose = (name) => fillIn(form, { givenTo: name });
  const toPin = givenTo !== pinned && givenTo;

  const add = (values) => async () => {
    // The spelling that any earlier gifts have, so that all stay under one heading.
    const name = oneSpelling([...event.recipientsEver, ...recipients])(values.name);
    await dispatch(addRecipient({ eventId, name }));
    setFirst(name);
    choose(name);
    onAdded?.();
  };
  const adder = { icon: 'plus', label: t('settings.addRecipient'), onPress: () => setAdding(true) };

  return (
    <FieldFrame label={pinned ? t('record.pinned', { name: pinned }) : t('fields.givenTo')}>
      <Stack row gap={null}>
        {names.length ? (
          <Chips
            oneLine
            label={t('fields.givenTo')}
            options={choices.map((name) => ({
              value: name,
              label: name || t('common.notStated'),
              icon: name === pinned && 'pin',
            }))}
            value={givenTo}
            onChange={choose}
          />
        ) : (
          <Chip {...adder} />
        )}
        {toPin || pinned ? (
          <IconButton
            icon={toPin ? 'pin-outline' : 'pin-off-outline'}
            label={t(toPin ? 'record.pin' : 'record.unpin', { name: toPin || pinned })}
            onPress={() => dispatch(pinRecipient(eventId, toPin || undefined))}
          />
        ) : null}
        {names.length && may('manageEvent') ? <IconButton {...adder} /> : null}
      </Stack>
      {adding ? <AddRecipientSheet save={add} onClose={() => setAdding(false)} /> : null}
    </FieldFrame>
  );
}
