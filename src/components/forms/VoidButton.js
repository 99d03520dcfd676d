// A button that voids something once a reason is given.

import { useState } from 'react';
import { t } from '../../i18n';
import Button from '../common/Button';
import ReasonSheet from './ReasonSheet';

/** @param {ReasonProps} sheet */
export default function VoidButton(sheet) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button look="quiet" label={t('corrections.void.only')} onPress={() => setAsking(true)} />
      {asking ? <ReasonSheet {...sheet} onClose={() => setAsking(false)} /> : null}
    </>
  );
}
