// The QR code of a receipt's Verify link. Until it has a link, it only keeps its place.

import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { t } from '../../i18n';
import AppText from '../common/AppText';

const SIZE = 176;

export default function ReceiptQr({ link, caption }) {
  return (
    <View>
      <View style={styles.code} role="img" aria-label={t('receipt.qr')}>
        {link ? <QRCode value={link} size={SIZE} quietZone={12} /> : null}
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
