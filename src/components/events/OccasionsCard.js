// The other occasions of an event's bereavement, and the ways to add one.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { can } from '../../../functions/domain/roles';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { joinOccasion, leaveOccasions } from '../../store/events/operations';
import { selectEvents } from '../../store/events/selectors';
import { selectOccasions } from '../../store/money/selectors';
import AppText from '../common/AppText';
import Card from '../common/Card';
import MenuRow from '../common/MenuRow';
import MenuSheet from '../common/MenuSheet';
import Notice from '../common/Notice';
import { eventLine } from './eventLine';

/** @param {{ event: Event, uid: string }} props */
export default function OccasionsCard({ event: { id: eventId }, uid }) {
  const navigation = useNavigation();
  const occasions = useSelector((state) => selectOccasions(state, eventId));
  const joinable = useSelector(selectEvents).filter(
    (each) => can(each, uid, 'manageEvent') && !occasions.includes(each),
  );
  const { run, error } = useAction();
  const [joining, setJoining] = useState(false);
  const others = occasions.filter(({ id }) => id !== eventId).map(({ name }) => name);
  const row = (name, icon, onPress) => (
    <MenuRow
      icon={icon}
      title={t(`occasions.${name}.title`)}
      detail={t(`occasions.${name}.detail`)}
      onPress={onPress}
    />
  );

  return (
    <Card dense title={t('occasions.title')}>
      {others.length ? (
        <AppText type="small">{t('occasions.with', { names: others.join(', ') })}</AppText>
      ) : null}
      {row('add', 'calendar-plus', () => navigation.navigate('EventForm', { copyOf: eventId }))}
      {joinable.length ? row('join', 'link-variant', () => setJoining(true)) : null}
      {others.length
        ? row('leave', 'link-variant-off', () => run(leaveOccasions({ eventId })))
        : null}
      <Notice error={error} />
      {joining ? (
        <MenuSheet
          title={t('occasions.join.title')}
          choices={joinable.map((other) => ({
            key: other.id,
            icon: 'book-outline',
            title: other.name,
            detail: eventLine(other),
            onPress: () => run(joinOccasion({ eventId, otherId: other.id })),
          }))}
          onClose={() => setJoining(false)}
        />
      ) : null}
    </Card>
  );
}
