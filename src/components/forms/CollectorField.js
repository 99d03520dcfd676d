// Who collected the gifts, for an organiser of a team. Anyone else collects only for themselves.

import { activeMembersOf } from '../../../functions/domain/event';
import { useEvent } from '../../hooks/useEvent';
import { t } from '../../i18n';
import ChoiceField from './ChoiceField';
import { people } from './options';

/** @param {{ control: Control, eventId: string }} props */
export default function CollectorField({ control, eventId }) {
  const { event, may } = useEvent(eventId);
  const members = activeMembersOf(event);
  return may('recordForOthers') && members.length > 1 ? (
    <ChoiceField
      control={control}
      name="collectorId"
      label={t('fields.collector')}
      options={people(members)}
    />
  ) : null;
}
