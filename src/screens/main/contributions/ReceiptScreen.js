// The receipt of an earlier contribution.

import ReceiptView from '../../../components/receipt/ReceiptView';

export default function ReceiptScreen({ route: { params } }) {
  return <ReceiptView key={params.id} eventId={params.eventId} id={params.id} />;
}
