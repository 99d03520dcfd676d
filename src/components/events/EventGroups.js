// Events as cards, with the occasions of one bereavement together under its name.

import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { groupName, occasionsOf } from '../../../functions/domain/occasions';
import { t } from '../../i18n';
import { selectEvents } from '../../store/events/selectors';
import { selectUid } from '../../store/session/slice';
import Button from '../common/Button';
import Heading from '../common/Heading';
import Stack from '../common/Stack';
import EventCard from './EventCard';

/**
 * A group stands where its first event would.
 * @param {{ events: Event[] }} props
 */
export default function EventGroups({ events }) {
  const navigation = useNavigation();
  const [everyEvent, uid] = [useSelector(selectEvents), useSelector(selectUid)];
  const keyOf = ({ id, groupId }) => groupId ?? id;

  return [...new Set(events.map(keyOf))].map((key) => {
    const [shown, group] = [events, everyEvent].map((all) =>
      all.filter((each) => keyOf(each) === key),
    );
    const combined = [...shown, ...group].find((each) => occasionsOf(each, group, uid).length > 1);
    const open = (screen, { id }) => navigation.navigate(screen, { eventId: id });
    return (
      <Stack key={key} gap="xs" testID={group.length > 1 ? 'occasions' : undefined}>
        {group.length > 1 ? (
          <Stack row spread>
            <Heading>{groupName(group)}</Heading>
            {combined ? (
              <Button
                look="quiet"
                label={t('occasions.accounts')}
                onPress={() => open('Accounts', combined)}
              />
            ) : null}
          </Stack>
        ) : null}
        {shown.map((event) => (
          <EventCard key={event.id} event={event} onPress={() => open('Dashboard', event)} />
        ))}
      </Stack>
    );
  });
}
