// This phone's receipt printer. iOS has no Bluetooth printing, and uses the system's dialog.

import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../components/common/AppText';
import Button from '../../../components/common/Button';
import Card from '../../../components/common/Card';
import Chips from '../../../components/common/Chips';
import Notice from '../../../components/common/Notice';
import Screen from '../../../components/common/Screen';
import SwitchRow from '../../../components/common/SwitchRow';
import PrinterList from '../../../components/receipt/PrinterList';
import { useAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import { t } from '../../../i18n';
import { savePreferences } from '../../../store/phone/operations';
import { selectPreferences } from '../../../store/phone/slice';
import { printTestSlip } from '../../../store/printing/operations';

const PAPERS = [58, 80].map((mm) => ({ value: mm, label: `${mm} mm` }));

export default function PrinterScreen() {
  const dispatch = useDispatch();
  const { supported } = useServices().printer;
  const { printer, paperMm, printOnSave } = useSelector(selectPreferences);
  const { run, busy, done, error } = useAction();
  const save = (changes) => dispatch(savePreferences(changes));

  return (
    <Screen title={t('printer.title')}>
      {supported ? (
        <PrinterList chosen={printer} onChoose={(chosen) => save({ printer: chosen })} />
      ) : null}
      {printer ? (
        <Card title={t('printer.paper')}>
          <Chips
            fill
            label={t('printer.paper')}
            options={PAPERS}
            value={paperMm}
            onChange={(mm) => save({ paperMm: mm })}
          />
          <Notice error={error} />
          <Notice tone="good" text={done && t('receipt.printed')} />
          <Button
            look="outline"
            icon="printer-outline"
            label={t('printer.test')}
            busy={busy}
            onPress={() => run(printTestSlip())}
          />
        </Card>
      ) : null}
      <Card>
        {supported ? null : <AppText>{t('printer.system')}</AppText>}
        <SwitchRow
          title={t('printer.onSave')}
          detail={t(supported && !printer ? 'printer.chooseFirst' : 'printer.onSaveDetail')}
          value={printOnSave}
          disabled={supported && !printer}
          onChange={(on) => save({ printOnSave: on })}
        />
      </Card>
    </Screen>
  );
}
