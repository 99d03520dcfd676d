// Nkae's colours, as React Native Paper names them.

import { MD3LightTheme } from 'react-native-paper';
import { PALETTE } from './theme';

export const PAPER_THEME = {
  ...MD3LightTheme,
  colors: {
    ...MD3LightTheme.colors,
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
    elevation: { ...MD3LightTheme.colors.elevation, level3: PALETTE.card },
    backdrop: `${PALETTE.night}99`,
  },
};
