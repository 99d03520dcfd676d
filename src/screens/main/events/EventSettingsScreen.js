// An event's settings: its details, SMS, the "Given to" list, and closing or reopening it.

import { useState } from 'react';
import Card from '../../../components/common/Card';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import MenuRow from '../../../components/common/MenuRow';
import Screen from '../../../components/common/Screen';
import OccasionsCard from '../../../components/events/OccasionsCard';
import RecipientsCard from '../../../components/events/RecipientsCard';
import SmsSettingsCard from '../../../components/events/SmsSettingsCard';
import UnheardNotice from '../../../components/events/UnheardNotice';
import { useReckoning } from '../../../hooks/useBook';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { selectIsEmpty } from '../../../store/book/reckonings';
import { closeEvent, deleteEvent, reopenEvent } from '../../../store/events/operations';

const CONFIRMED = { closeEvent, deleteEvent, reopenEvent };

/** @param {ScreenProps<{ eventId: string }>} props */
export default function EventSettingsScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event, uid } = useEvent(eventId);
  const canDelete = useReckoning(selectIsEmpty, eventId) && event.ownerId === uid;
  const backToEvents = () => navigation.isFocused() && navigation.popToTop();
  const [asking, setAsking] = useState(null);
  const [change, icon] =
    event.status === 'active'
      ? ['closeEvent', 'lock-outline']
      : ['reopenEvent', 'lock-open-outline'];

  return (
    <Screen title={t('settings.title')} subtitle={event.name}>
      <Card dense>
        <MenuRow
          icon="pencil-outline"
          title={t('settings.rename')}
          detail={t('settings.renameDetail')}
          onPress={() => navigation.navigate('EventForm', { eventId })}
        />
        <MenuRow
          icon={icon}
          title={t(`settings.${change}.confirm`)}
          detail={t(`settings.${change}.detail`)}
          onPress={() => setAsking(change)}
        />
        {canDelete ? (
          <MenuRow
            icon="delete-outline"
            title={t('settings.deleteEvent.confirm')}
            detail={t('settings.deleteEvent.detail')}
            onPress={() => setAsking('deleteEvent')}
          />
        ) : null}
      </Card>
      <SmsSettingsCard event={event} />
      <RecipientsCard event={event} />
      <OccasionsCard event={event} uid={uid} />
      {asking ? (
        <ConfirmSheet
          words={`settings.${asking}`}
          thunk={CONFIRMED[asking]({ eventId }, backToEvents)}
          onClose={() => setAsking(null)}
        >
          {asking === 'reopenEvent' ? null : <UnheardNotice event={event} />}
        </ConfirmSheet>
      ) : null}
    </Screen>
  );
}
