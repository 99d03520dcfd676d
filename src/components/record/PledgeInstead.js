// From the Record form to noting a pledge, with what has been typed so far, and back.

import { useNavigation } from '@react-navigation/native';
import { useDelayed } from '../../hooks/useDelayed';
import { t } from '../../i18n';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';

const SHOWN_MS = 6000;

/** @param {{ name: string }} props who pledged */
export function PledgeNoted({ name }) {
  const isOld = useDelayed(SHOWN_MS);
  return <Notice tone="good" text={!isOld && t('pledges.noted', { name })} />;
}

/** @param {{ form: UseFormReturn, eventId: string }} props */
export default function PledgeInstead({ form, eventId }) {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="calendar-clock"
      title={t('pledges.instead')}
      detail={t('pledges.insteadDetail')}
      onPress={() => navigation.navigate('PledgeForm', { eventId, typed: form.getValues() })}
    />
  );
}
