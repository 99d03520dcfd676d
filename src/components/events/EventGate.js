// Opens an event's book for a screen, and draws the screen only while the user's role allows it.

import { useNavigation } from '@react-navigation/native';
import { useOpenBook } from '../../hooks/useBook';
import { useEvent } from '../../hooks/useEvent';
import { useFeed } from '../../hooks/useFeed';
import { t } from '../../i18n';
import Button from '../common/Button';
import Screen from '../common/Screen';
import Waiting from '../common/Waiting';

function Barred() {
  const navigation = useNavigation();
  const { rows, problem } = useFeed('events');
  return (
    <Screen title={t('app')}>
      <Waiting problem={rows ? 'not-allowed' : problem} />
      <Button look="outline" label={t('events.backTo')} onPress={navigation.popToTop} />
    </Screen>
  );
}

/**
 * `needs` is a permission, and `entryKey` an entry to fetch first.
 * @param {{ eventId: string, entryKey?: string, needs?: string, children: ReactNode }} props
 */
export default function EventGate({ eventId, entryKey, needs, children }) {
  useOpenBook(eventId, entryKey);
  const { may } = useEvent(eventId);
  return !needs || may(needs) ? children : <Barred />;
}
