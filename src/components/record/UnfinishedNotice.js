// Offers to finish the gift that was being typed when the user was signed out.

import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { t } from '../../i18n';
import { selectEvent } from '../../store/events/selectors';
import Button from '../common/Button';
import Notice from '../common/Notice';

export default function UnfinishedNotice() {
  const navigation = useNavigation();
  const gift = useSelector(
    (state) => selectEvent(state, state.unfinished?.eventId) && state.unfinished,
  );

  function finish() {
    const { eventId, replacing, values } = gift;
    navigation.navigate('Dashboard', { eventId });
    navigation.navigate('Record', { eventId, replacing, typed: values });
  }

  return (
    <Notice tone="waiting" text={gift && t('record.unfinished')}>
      <Button look="outline" label={t('record.finish')} onPress={finish} />
    </Notice>
  );
}
