// Stands in front of the books until the phone's owner unlocks them.

import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useSelector } from 'react-redux';
import Hero from '../../components/auth/Hero';
import SignOutSheet from '../../components/auth/SignOutSheet';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { unlock } from '../../store/session/lock';

export default function UnlockScreen() {
  const locked = useSelector((state) => state.lock.locked);
  const { run, busy, error } = useAction();
  const [leaving, setLeaving] = useState(false);

  const onLocked = useEffectEvent(() => {
    Keyboard.dismiss();
    run(unlock());
  });
  useEffect(() => {
    if (locked) onLocked();
  }, [locked]);

  // Android's Back would otherwise close the screens and dialogs that are hidden behind this one.
  useEffect(() => {
    if (Platform.OS !== 'android' || leaving) return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => listener.remove();
  }, [leaving]);

  return (
    <Screen hero={<Hero text={t('welcome.tagline')} />}>
      {locked ? (
        <EmptyState icon="fingerprint" title={t('unlock.title')} text={t('unlock.text')}>
          <Notice error={error} />
          <Button label={t('unlock.button')} busy={busy} onPress={() => run(unlock())} />
          <Button look="quiet" label={t('signOut.confirm')} onPress={() => setLeaving(true)} />
        </EmptyState>
      ) : null}
      {leaving ? <SignOutSheet onClose={() => setLeaving(false)} /> : null}
    </Screen>
  );
}
