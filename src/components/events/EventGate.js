// Draws a screen of an event only while the user's role allows it, also if that changes meanwhile.

import { useNavigation } from '@react-navigation/native';
import { useEvent } from '../../hooks/useEvent';
import { useFeed } from '../../hooks/useFeed';
import { t } from '../../i18n';
import Button from '../common/Button';
import Screen from '../common/Screen';
import Waiting from '../common/Waiting';

function Barred() {
  const navigation = useNavigation();
  const { rows, problem } = useFeed('events', { watch: false });
  return (
    <Screen title={t('app')}>
      <Waiting problem={rows ? 'not-allowed' : problem} />
      <Button look="outline" label={t('events.backTo')} onPress={navigation.popToTop} />
    </Screen>
  );
}

export default function EventGate({ eventId, needs, children }) {
  return useEvent(eventId).may(needs) ? children : <Barred />;
}
