// Prints or shares a collector's closing slip. It needs no signal.

import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { printClosingSlip } from '../../store/printing/operations';
import { shareClosingSlip } from '../../store/sharing/operations';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Stack from '../common/Stack';
import PrintFailure from '../receipt/PrintFailure';

export default function ClosingSlipCard({ eventId, collectorId }) {
  const { printer } = useServices();
  const { run, busy, done, error } = useAction();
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
      <Notice tone="good" text={done === 'print' && printer.supported && t('receipt.printed')} />
      <PrintFailure error={error} onShare={share} />
    </Card>
  );
}
