// Draws figures only when the phone has every record behind them.

import { useBookStatus } from '../../hooks/useBook';
import Waiting from './Waiting';

/** @param {{ eventId: string, children: ReactNode }} props */
export default function WhenWhole({ eventId, children }) {
  const { whole, problem } = useBookStatus(eventId);
  return whole ? children : <Waiting problem={problem} />;
}
