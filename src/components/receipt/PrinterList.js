// The Bluetooth devices that this phone is paired with, to choose the printer from.

import { useEffect, useEffectEvent, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import RadioRow from '../common/RadioRow';

/** @typedef {{ address: string, name: string, builtIn: boolean }} PairedDevice */

/** @param {{ chosen: ?PairedDevice, onChoose: (device: PairedDevice) => void }} props */
export default function PrinterList({ chosen, onChoose }) {
  const { printer } = useServices();
  const { run, busy, error } = useAction();
  const [devices, setDevices] = useState(chosen ? [chosen] : []);
  const look = () => run(async () => setDevices(await printer.list()));

  const onShown = useEffectEvent(look);
  useEffect(() => {
    onShown();
  }, []);

  return (
    <Card title={t('printer.paired')}>
      {devices.map((device) => (
        <RadioRow
          key={device.address}
          title={device.name}
          detail={device.builtIn ? t('printer.builtIn') : device.address}
          chosen={device.address === chosen?.address}
          onPress={() => onChoose(device)}
        />
      ))}
      <Notice error={error} />
      <AppText type="small">{t('printer.pairHint')}</AppText>
      <Button
        look="outline"
        icon="refresh"
        label={t('printer.lookAgain')}
        busy={busy}
        onPress={look}
      />
    </Card>
  );
}
