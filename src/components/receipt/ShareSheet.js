// Offers a receipt as an image or a PDF.

import { t } from '../../i18n';
import { shareReceiptImage, shareReceiptPdf } from '../../store/sharing/operations';
import MenuSheet from '../common/MenuSheet';

/**
 * `card` is the ReceiptCard's ref. `onShare` is handed the thunk to run.
 * @param {{ receipt: Receipt, card: RefObject<View>, onShare: (thunk: Thunk) => void,
 *   onClose: () => void }} props
 */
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
