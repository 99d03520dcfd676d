// Turns fingerprint or face unlock on and off.

import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { setLock } from '../../store/session/lock';
import Notice from '../common/Notice';
import SwitchRow from '../common/SwitchRow';

export default function UnlockSwitch() {
  const { biometrics, reportError } = useServices();
  const { enabled, leftAt } = useSelector((state) => state.lock);
  const { run, error } = useAction();
  const [enrolled, setEnrolled] = useState(true);

  // Asked again after a trip to the phone's settings, where a fingerprint may have been added.
  useEffect(() => {
    biometrics.isEnrolled().then(setEnrolled, reportError);
  }, [biometrics, reportError, leftAt]);

  const usable = enrolled || enabled;
  return (
    <>
      <SwitchRow
        title={t('unlock.setting')}
        detail={t(usable ? 'unlock.settingDetail' : 'unlock.notEnrolled')}
        value={enabled}
        disabled={!usable}
        onChange={(on) => run(setLock(on))}
      />
      <Notice error={error} />
    </>
  );
}
