// Why an action failed and, if the printer was the cause, the two ways round it.

import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { isPrinterFailure } from '../../store/failures';
import Button from '../common/Button';
import Notice from '../common/Notice';
import Stack from '../common/Stack';

/** @param {{ error: ?ShownError, onShare: () => void }} props */
export default function PrintFailure({ error, onShare }) {
  const navigation = useNavigation();
  return (
    <Notice error={error}>
      {isPrinterFailure(error) ? (
        <Stack row wrap>
          <Button grow look="outline" label={t('receipt.shareInstead')} onPress={onShare} />
          <Button
            grow
            look="outline"
            label={t('receipt.choosePrinter')}
            onPress={() => navigation.navigate('Printer')}
          />
        </Stack>
      ) : null}
    </Notice>
  );
}
