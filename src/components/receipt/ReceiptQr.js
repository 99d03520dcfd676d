// The QR code of a receipt's Verify link. It is drawn just after the rest, which it would hold up.

import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useDelayed } from '../../hooks/useDelayed';
import { t } from '../../i18n';
import AppText from '../common/AppText';

const SIZE = 176;

export default function ReceiptQr({ link, caption }) {
  const drawn = useDelayed(40);
  return (
    <View>
      <View style={styles.code} role="img" aria-label={t('receipt.qr')}>
        {drawn ? <QRCode value={link} size={SIZE} quietZone={12} /> : null}
      </View>
      <AppText type="small" centred>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', width: SIZE, height: SIZE },
});
