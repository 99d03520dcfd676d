// Says that the phone's stored settings could not be read, until the user has seen that.

import { useDispatch, useSelector } from 'react-redux';
import { t } from '../../i18n';
import { savePreferences } from '../../store/phone/operations';
import { selectIsUnreadable } from '../../store/phone/slice';
import Button from './Button';
import Notice from './Notice';

export default function LostPreferences() {
  const dispatch = useDispatch();
  const areLost = useSelector((state) => selectIsUnreadable(state, 'preferences'));
  return (
    <Notice tone="waiting" text={areLost && t('unreadable.preferences')}>
      <Button
        look="outline"
        label={t('refusals.dismiss')}
        onPress={() => dispatch(savePreferences({}))}
      />
    </Notice>
  );
}
