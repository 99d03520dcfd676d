// An event's settings: its details, SMS, the "Given to" list, and closing or reopening it.

import { useState } from 'react';
import Card from '../../../components/common/Card';
import ConfirmSheet from '../../../components/common/ConfirmSheet';
import MenuRow from '../../../components/common/MenuRow';
import Screen from '../../../components/common/Screen';
import CloseSheet from '../../../components/events/CloseSheet';
import RecipientsCard from '../../../components/events/RecipientsCard';
import SmsSettingsCard from '../../../components/events/SmsSettingsCard';
import { useEvent } from '../../../hooks/useEvent';
import { t } from '../../../i18n';
import { reopenEvent } from '../../../store/events/operations';

export default function EventSettingsScreen({ navigation, route }) {
  const { eventId } = route.params;
  const { event } = useEvent(eventId);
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
      </Card>
      <SmsSettingsCard event={event} />
      <RecipientsCard event={event} />
      {asking === 'closeEvent' ? (
        <CloseSheet event={event} onClose={() => setAsking(null)} />
      ) : null}
      {asking === 'reopenEvent' ? (
        <ConfirmSheet
          words="settings.reopenEvent"
          thunk={reopenEvent({ eventId })}
          onClose={() => setAsking(null)}
        />
      ) : null}
    </Screen>
  );
}
