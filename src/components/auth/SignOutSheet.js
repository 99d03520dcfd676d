// Asks before signing out, and warns of what is not synced.

import { useSelector } from 'react-redux';
import { selectUnsyncedCount } from '../../store/queue/slice';
import { signOut } from '../../store/session/signOut';
import ConfirmSheet from '../common/ConfirmSheet';

/** @param {{ onClose: () => void }} props */
export default function SignOutSheet({ onClose }) {
  const count = useSelector(selectUnsyncedCount);
  return <ConfirmSheet words="signOut" params={{ count }} thunk={signOut()} onClose={onClose} />;
}
