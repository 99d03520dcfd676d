// Nkae's colours, as React Native Paper names them.

import { DefaultTheme } from 'react-native-paper';
import { PALETTE } from './theme';

export const PAPER_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: PALETTE.brand,
    onPrimary: PALETTE.onDark,
    primaryContainer: PALETTE.brandWash,
    onPrimaryContainer: PALETTE.brand,
    background: PALETTE.ground,
    surface: PALETTE.card,
    onSurface: PALETTE.ink,
    onSurfaceVariant: PALETTE.muted,
    outline: PALETTE.edge,
    error: PALETTE.bad,
    elevation: { ...DefaultTheme.colors.elevation, level3: PALETTE.card },
    backdrop: `${PALETTE.night}99`,
  },
};
