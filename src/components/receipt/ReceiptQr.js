// How to verify a receipt: its QR code, and where to type its number and code.

import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { t } from '../../i18n';
import AppText from '../common/AppText';

const SIZE = 148;

/** @param {{ receipt: Receipt }} props */
export default function ReceiptQr({ receipt: { link, labels, address } }) {
  return (
    <View>
      <View style={styles.code} role="img" aria-label={t('receipt.qr')}>
        <QRCode value={link} size={SIZE} quietZone={12} />
      </View>
      <AppText type="small" centred>
        {`${labels.scan}\n${labels.type}`}
      </AppText>
      <AppText type="caption" centred>
        {address}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', width: SIZE, height: SIZE },
});
