// Offers a receipt as an image or a PDF.

import { t } from '../../i18n';
import { shareReceiptImage, shareReceiptPdf } from '../../store/sharing/operations';
import MenuSheet from '../common/MenuSheet';

export default function ShareSheet({ receipt, card, onShare, onClose }) {
  const choices = [
    {
      icon: 'image-outline',
      title: t('receipt.asImage'),
      onPress: () => onShare(shareReceiptImage(receipt, card.current)),
    },
    {
      icon: 'file-pdf-box',
      title: t('receipt.asPdf'),
      onPress: () => onShare(shareReceiptPdf(receipt)),
    },
  ];
  return <MenuSheet title={t('receipt.shareTitle')} choices={choices} onClose={onClose} />;
}
