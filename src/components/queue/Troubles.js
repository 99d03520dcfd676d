// All that is refused or damaged in this phone's queue.

import { useSelector } from 'react-redux';
import { selectRefusals } from '../../store/inbox/selectors';
import { selectUnreadable } from '../../store/queue/slice';
import RefusalCard from './RefusalCard';
import UnreadableCard from './UnreadableCard';

export default function Troubles() {
  return [
    ...useSelector(selectUnreadable).map((item) => <UnreadableCard key={item.id} item={item} />),
    ...useSelector(selectRefusals).map((items) => <RefusalCard key={items[0].id} items={items} />),
  ];
}
