// An icon. It always stands beside words or inside a labelled control, so screen readers skip it.

import createIconSet from '@expo/vector-icons/createIconSet';
import { memo } from 'react';
import icons from '../../../assets/icons.json';
import font from '../../../assets/icons.ttf';
import { PALETTE } from '../../constants/theme';

// Material Design Icons (Apache 2.0), cut down by `npm run icons`.
const Glyph = createIconSet(icons, 'nkae-icons', font);

/** @param {{ name: string, size?: number, color?: string }} props */
function Icon({ name, size = 22, color = PALETTE.muted }) {
  return <Glyph name={name} size={size} color={color} aria-hidden />;
}

export default memo(Icon);
