// The receipt of an earlier contribution.

import ReceiptView from '../../../components/receipt/ReceiptView';

/**
 * `id` is the entry's id, or its place in the run of receipts.
 * @param {ScreenProps<{ eventId: string, id: string }>} props
 */
export default function ReceiptScreen({ route: { params } }) {
  return <ReceiptView key={params.id} eventId={params.eventId} id={params.id} />;
}
