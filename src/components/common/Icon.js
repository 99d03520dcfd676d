// An icon. It always stands beside words or inside a labelled control, so screen readers skip it.

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { PALETTE } from '../../constants/theme';

export default function Icon({ name, size = 22, color = PALETTE.muted }) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
