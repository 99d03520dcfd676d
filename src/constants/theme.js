// Every design value: the black, red and gold of a Ghanaian funeral, on a warm ground.

export const PALETTE = {
  night: '#1A0D0F',
  brand: '#7A1420',
  brandWash: '#F6E7E6',
  gold: '#C9A24B',
  goldInk: '#7A5A10',
  goldWash: '#FBF1D8',
  ground: '#FAF6F0',
  card: '#FFFFFF',
  well: '#F4EEE6',
  line: '#E4DBD0',
  edge: '#8C8079',
  ink: '#1C1412',
  muted: '#5C514D',
  hint: '#73675F',
  onDark: '#FFFFFF',
  onDarkMuted: '#EBD9C8',
  good: '#1D6137',
  goodWash: '#E4F2E8',
  bad: '#A8231B',
  badWash: '#FCE9E7',
};

export const GRADIENT = {
  colors: [PALETTE.night, PALETTE.brand],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 0 },
};

/** Red is the brand, so a state never rests on colour: each tone has an icon too. */
export const TONES = {
  plain: { ink: PALETTE.muted, wash: PALETTE.well, icon: 'information-outline' },
  good: { ink: PALETTE.good, wash: PALETTE.goodWash, icon: 'check-circle-outline' },
  waiting: { ink: PALETTE.goldInk, wash: PALETTE.goldWash, icon: 'clock-outline' },
  bad: { ink: PALETTE.bad, wash: PALETTE.badWash, icon: 'alert-circle-outline' },
};

export const GAP = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { field: 12, card: 18, header: 28, pill: 999 };

/** The smallest side of anything that can be tapped. */
export const TARGET = 48;

/** How far a sign-in screen's first card rises into the picture above it. */
export const OVERLAP = 18;

export const LIFT = { boxShadow: '0 2px 8px rgba(40, 18, 12, 0.10)' };

export const FIELD_BOX = {
  paddingHorizontal: GAP.md,
  borderWidth: 1.5,
  borderColor: PALETTE.edge,
  borderRadius: RADIUS.field,
  backgroundColor: PALETTE.ground,
};

const FIGURES = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  figure: { fontSize: 32, lineHeight: 40, fontWeight: '700', ...FIGURES },
  display: { fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600', ...FIGURES },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 19, color: PALETTE.muted },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
    color: PALETTE.muted,
  },
};

/** A second tap within this time is taken for a slip of the thumb. */
export const DOUBLE_TAP_MS = 400;
