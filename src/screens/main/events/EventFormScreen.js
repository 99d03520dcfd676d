// Creates an event, alone or as another occasion of a bereavement, or changes its details.

import { useState } from 'react';
import { EVENT_TYPES } from '../../../../functions/domain/event';
import { toDay } from '../../../../functions/domain/time';
import Card from '../../../components/common/Card';
import Screen from '../../../components/common/Screen';
import ChoiceField from '../../../components/forms/ChoiceField';
import DayField from '../../../components/forms/DayField';
import LeaveGuard from '../../../components/forms/LeaveGuard';
import { worded } from '../../../components/forms/options';
import Submit from '../../../components/forms/Submit';
import TextField from '../../../components/forms/TextField';
import { useClock } from '../../../hooks/useClock';
import { useEvent } from '../../../hooks/useEvent';
import { useFormId } from '../../../hooks/useFormId';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { t } from '../../../i18n';
import { createEvent, updateEvent } from '../../../store/events/operations';

const detailsOf = ({ name = '', type = 'funeral', honoree, date, venue }) => ({
  name,
  type,
  honoree: honoree ?? '',
  date,
  venue: venue ?? '',
});

/** The occasion that usually comes next, for the same person. */
function following({ type, honoree }) {
  const next = type === 'one_week' ? 'funeral' : 'thanksgiving';
  const name = honoree ? t('occasions.name', { type: t(`eventTypes.${next}`), honoree }) : '';
  return { name, type: next, honoree };
}

/**
 * `eventId` is the event to change. `copyOf` is the id of one to add another occasion to.
 * @param {ScreenProps<{ eventId?: string, copyOf?: string } | undefined>} props
 */
export default function EventFormScreen({ navigation, route }) {
  const { eventId, copyOf } = route.params ?? {};
  const earlier = useEvent(copyOf).event;
  const { event } = useEvent(eventId);
  const { time } = useClock();
  const id = useFormId();

  const [opened] = useState(() =>
    detailsOf(event ?? { ...(earlier && following(earlier)), date: toDay(time) }),
  );

  function save(values) {
    if (!eventId) return createEvent({ id, copyOf, ...values });
    // Another organiser may have changed the rest since this form was opened.
    const changed = Object.keys(opened).filter((name) => (values[name] ?? '') !== opened[name]);
    return updateEvent({ eventId, ...values, changed });
  }
  // Back from the new event's dashboard leads to Events, and not into the earlier occasion.
  function openAlone(made) {
    navigation.popTo('Tabs');
    navigation.navigate('Dashboard', { eventId: made.id });
  }
  const form = useSchemaForm('event', opened, save, (made) =>
    eventId ? navigation.popTo('EventSettings', { eventId }) : openAlone(made),
  );
  const { control } = form;

  return (
    <Screen
      title={t(eventId ? 'eventForm.edit' : copyOf ? 'occasions.add.title' : 'events.new')}
      footer={<Submit form={form} label={t('eventForm.save')} />}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('fields.eventName')}
          placeholder={t('eventForm.nameExample')}
          autoFocus={!eventId}
        />
        <ChoiceField
          control={control}
          name="type"
          label={t('fields.type')}
          options={worded('eventTypes', EVENT_TYPES)}
        />
        <TextField control={control} name="honoree" kind="name" label={t('fields.honoree')} />
        <DayField control={control} />
        <TextField control={control} name="venue" kind="name" label={t('fields.venue')} />
      </Card>
      <LeaveGuard control={control} />
    </Screen>
  );
}
