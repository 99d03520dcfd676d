// Offers a receipt as an image or a PDF.

import { t } from '../../i18n';
import { shareReceiptImage, shareReceiptPdf } from '../../store/sharing/operations';
import MenuRow from '../common/MenuRow';
import Sheet from '../common/Sheet';

export default function ShareSheet({ receipt, card, onShare, onClose }) {
  const share = (thunk) => {
    onClose();
    onShare(thunk);
  };
  return (
    <Sheet title={t('receipt.shareTitle')} onClose={onClose}>
      <MenuRow
        icon="image-outline"
        title={t('receipt.asImage')}
        onPress={() => share(shareReceiptImage(receipt, card.current))}
      />
      <MenuRow
        icon="file-pdf-box"
        title={t('receipt.asPdf')}
        onPress={() => share(shareReceiptPdf(receipt))}
      />
    </Sheet>
  );
}
