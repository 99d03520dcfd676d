// The Account tab: the profile, security, the printer, and ways out.

import { openURL } from 'expo-linking';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { formatPhone } from '../../../../functions/domain/phone';
import SignOutSheet from '../../../components/auth/SignOutSheet';
import UnlockSwitch from '../../../components/auth/UnlockSwitch';
import Card from '../../../components/common/Card';
import MenuRow from '../../../components/common/MenuRow';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import FormSheet from '../../../components/forms/FormSheet';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import { selectPreferences } from '../../../store/phone/slice';
import { selectProfile } from '../../../store/session/slice';
import { saveName } from '../../../store/session/operations';

/** @param {ScreenProps<{ passwordSaved?: boolean } | undefined>} props */
export default function AccountScreen({ navigation, route }) {
  const { displayName, phone, hasPassword } = useSelector(selectProfile);
  const { printer } = useSelector(selectPreferences);
  const { publicUrl } = useServices();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  useEffect(
    () => navigation.addListener('blur', () => navigation.setParams({ passwordSaved: undefined })),
    [navigation],
  );

  return (
    <Screen top title={t('account.title')}>
      <Card dense>
        <MenuRow
          icon="account-circle-outline"
          title={displayName}
          detail={formatPhone(phone)}
          end="pencil-outline"
          onPress={() => setSheet('name')}
        />
      </Card>
      <Notice tone="good" text={route.params?.passwordSaved && t('password.saved')} />
      <Card dense>
        <UnlockSwitch />
      </Card>
      <Card dense>
        <MenuRow
          icon="lock-outline"
          title={t(hasPassword ? 'password.change' : 'password.set')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <MenuRow
          icon="cellphone"
          title={t('phones.title')}
          onPress={() => navigation.navigate('Phones')}
        />
        <MenuRow
          icon="printer-outline"
          title={t('printer.title')}
          detail={printer?.name}
          onPress={() => navigation.navigate('Printer')}
        />
        <MenuRow
          icon="shield-outline"
          title={t('account.privacy')}
          end="open-in-new"
          onPress={() => openURL(`${publicUrl}/privacy`)}
        />
      </Card>
      <Card dense>
        <MenuRow icon="logout" title={t('signOut.confirm')} onPress={() => setSheet('signOut')} />
        <MenuRow
          icon="delete-outline"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      {sheet === 'signOut' ? <SignOutSheet onClose={close} /> : null}
      {sheet === 'name' ? (
        <FormSheet
          title={t('account.changeName')}
          label={t('common.save')}
          schema="profile"
          field={{ name: 'displayName', kind: 'name', label: t('fields.displayName') }}
          value={displayName}
          save={saveName}
          onClose={close}
        />
      ) : null}
    </Screen>
  );
}
