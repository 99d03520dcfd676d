// Draws figures only when the phone has every record behind them.

import { useBookStatus } from '../../hooks/useBook';
import Waiting from './Waiting';

/**
 * `parts` are those of the book that the children add up; by default all.
 * @param {{ eventId: string, parts?: string[], children: ReactNode }} props
 */
export default function WhenWhole({ eventId, parts, children }) {
  const { whole, problem } = useBookStatus(eventId, parts);
  return whole ? children : <Waiting problem={problem} />;
}
