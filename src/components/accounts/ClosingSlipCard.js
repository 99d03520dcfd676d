// Prints or shares a collector's closing slip. It needs no signal.

import { useAction } from '../../hooks/useAction';
import { useReckoning } from '../../hooks/useBook';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { selectCollections } from '../../store/money/selectors';
import { printClosingSlip } from '../../store/printing/operations';
import { exportUnsynced, shareClosingSlip } from '../../store/sharing/operations';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import MenuRow from '../common/MenuRow';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import PrintFailure from '../receipt/PrintFailure';

/** @param {{ eventId: string, collectorId: string }} props */
export default function ClosingSlipCard({ eventId, collectorId }) {
  const { printer } = useServices();
  const { run, busy, done, error } = useAction();
  const { unsynced } = useReckoning(selectCollections, eventId, collectorId);
  const share = () => run(shareClosingSlip(eventId, collectorId), 'share');
  return (
    <Card title={t('closing.title')}>
      <AppText type="small">{t('closing.text')}</AppText>
      <Stack row wrap>
        <Button
          grow
          look="outline"
          icon="printer-outline"
          label={t('closing.print')}
          busy={busy === 'print'}
          onPress={() => run(printClosingSlip(eventId, collectorId), 'print')}
        />
        <Button
          grow
          look="outline"
          icon="share-variant-outline"
          label={t('closing.share')}
          busy={busy === 'share'}
          onPress={share}
        />
      </Stack>
      {unsynced.length ? (
        <MenuRow
          icon="file-send-outline"
          title={t('closing.file')}
          detail={t('closing.fileDetail')}
          onPress={() => run(exportUnsynced(eventId, collectorId), 'file')}
        />
      ) : null}
      <Notice tone="good" text={done === 'print' && printer.supported && t('receipt.printed')} />
      <PrintFailure error={error} onShare={share} />
    </Card>
  );
}
