import type { TextStyle } from 'react-native';

export type Tone = 'primary' | 'heat' | 'success' | 'light' | 'water' | 'danger' | 'neutral';

export interface ToneColors {
  /** Text and icons, on `background` or on a surface. */
  foreground: string;
  background: string;
}

interface ThemeTone extends ToneColors {
  /** The surface and the border of a tile that is on. */
  activeSurface: string;
  activeBorder: string;
}

/** The colours of a body's card. */
export interface BodyPalette {
  gradient: readonly [string, string];
  text: string;
  secondaryText: string;
  /** The icon and the dial's knob. */
  accent: string;
  dialTrack: string;
  dialValue: string;
  /** Behind the stepper's buttons, and behind the status. */
  button: string;
  pill: string;
}

const LIGHT_COLORS = {
  background: '#F4F7FB',
  surface: '#FFFFFF',
  mutedSurface: '#EBEFF5',
  raisedSurface: '#FFFFFF',
  border: '#E2E8F0',
  text: '#0F172A',
  secondaryText: '#56657A',
  primary: '#0A6FCB',
  danger: '#C62828',
  /** The background of a filled button or a selected chip. */
  primaryFill: '#0A6FCB',
  /** Text and icons on `primaryFill` and on GRADIENTS. */
  onFill: '#FFFFFF',
  switchOffTrack: '#CBD5E1',
  scrim: 'rgba(10, 22, 40, 0.45)',
  tabBar: 'rgba(255, 255, 255, 0.9)',
  raisedChip: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  scheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  tones: Record<Tone, ThemeTone>;
  /** The pale cards of bodies that are not circulating. */
  idleBodies: Record<'pool' | 'spa', BodyPalette>;
}

const LIGHT_IDLE_BODY = {
  text: '#0F172A',
  secondaryText: '#56657A',
  dialTrack: 'rgba(15, 23, 42, 0.09)',
  dialValue: 'rgba(15, 23, 42, 0.2)',
  button: 'rgba(15, 23, 42, 0.08)',
  pill: 'rgba(15, 23, 42, 0.06)',
};

const DARK_IDLE_BODY = {
  text: '#F8FAFC',
  secondaryText: '#9FB0C7',
  dialTrack: 'rgba(255, 255, 255, 0.1)',
  dialValue: 'rgba(255, 255, 255, 0.3)',
  button: 'rgba(255, 255, 255, 0.1)',
  pill: 'rgba(0, 0, 0, 0.22)',
};

/** Brown and olive tints look muddy in the dark, so every tile that is on gets this navy. */
const DARK_ACTIVE_SURFACE = '#22385A';

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: LIGHT_COLORS,
  tones: {
    primary: {
      foreground: '#0860B3',
      background: '#E3F0FC',
      activeSurface: '#E3F0FC',
      activeBorder: '#8DBDEB',
    },
    heat: { foreground: '#B8400A', background: '#FFEEDF', activeSurface: '#FFEEDF', activeBorder: '#EFA77C' },
    success: {
      foreground: '#087A55',
      background: '#DDF6EC',
      activeSurface: '#DDF6EC',
      activeBorder: '#7FD3B4',
    },
    light: {
      foreground: '#8A5A00',
      background: '#FFF3D1',
      activeSurface: '#FFF3D1',
      activeBorder: '#F7D36B',
    },
    water: {
      foreground: '#0B7480',
      background: '#DAF4F6',
      activeSurface: '#DAF4F6',
      activeBorder: '#7FCBD2',
    },
    danger: {
      foreground: '#C62828',
      background: '#FDEAEA',
      activeSurface: '#FDEAEA',
      activeBorder: '#EDA0A0',
    },
    neutral: {
      foreground: '#56657A',
      background: '#EBEFF5',
      activeSurface: '#EBEFF5',
      activeBorder: '#C3CDDB',
    },
  },
  idleBodies: {
    pool: { ...LIGHT_IDLE_BODY, gradient: ['#FFFFFF', '#E3F0FC'], accent: '#0A6FCB' },
    spa: { ...LIGHT_IDLE_BODY, gradient: ['#FFFFFF', '#FFEEDF'], accent: '#B8400A' },
  },
};

export const DARK_THEME: Theme = {
  scheme: 'dark',
  colors: {
    background: '#0A1628',
    surface: '#15243B',
    mutedSurface: '#1F314D',
    raisedSurface: '#2B4162',
    border: '#263955',
    text: '#F8FAFC',
    secondaryText: '#9FB0C7',
    primary: '#5AB0FF',
    danger: '#FF8A80',
    primaryFill: '#0A6FCB',
    onFill: '#FFFFFF',
    switchOffTrack: '#3F5069',
    scrim: 'rgba(0, 0, 0, 0.6)',
    tabBar: 'rgba(21, 36, 59, 0.9)',
    raisedChip: 'rgba(0, 0, 0, 0.3)',
  },
  tones: {
    primary: {
      foreground: '#5AB0FF',
      background: '#14375C',
      activeSurface: DARK_ACTIVE_SURFACE,
      activeBorder: '#2699F5',
    },
    heat: {
      foreground: '#FFA866',
      background: '#43281A',
      activeSurface: DARK_ACTIVE_SURFACE,
      activeBorder: '#E0500C',
    },
    success: {
      foreground: '#4ADEA8',
      background: '#113B36',
      activeSurface: DARK_ACTIVE_SURFACE,
      activeBorder: '#1FB981',
    },
    light: {
      foreground: '#FFD166',
      background: '#3D341B',
      activeSurface: DARK_ACTIVE_SURFACE,
      activeBorder: '#F5B301',
    },
    water: {
      foreground: '#5FDDE6',
      background: '#123C48',
      activeSurface: DARK_ACTIVE_SURFACE,
      activeBorder: '#1499A6',
    },
    danger: {
      foreground: '#FF8A80',
      background: '#45212B',
      activeSurface: DARK_ACTIVE_SURFACE,
      activeBorder: '#E5484D',
    },
    neutral: {
      foreground: '#9FB0C7',
      background: '#1F314D',
      activeSurface: DARK_ACTIVE_SURFACE,
      activeBorder: '#56657A',
    },
  },
  idleBodies: {
    pool: { ...DARK_IDLE_BODY, gradient: ['#15243B', '#14375C'], accent: '#5AB0FF' },
    spa: { ...DARK_IDLE_BODY, gradient: ['#15243B', '#35283A'], accent: '#FFA866' },
  },
};

/** Backgrounds for `onFill` content, the same in both themes. */
export const GRADIENTS = {
  pool: ['#0A6FCB', '#08468A'],
  spa: ['#CC480B', '#962B0C'],
  offline: ['#64748B', '#475569'],
  welcome: ['#0A6FCB', '#0B3568', '#0A1628'],
} as const;

const SATURATED_BODY = {
  text: '#FFFFFF',
  secondaryText: '#FFFFFF',
  accent: '#FFFFFF',
  dialTrack: 'rgba(255, 255, 255, 0.22)',
  dialValue: 'rgba(255, 255, 255, 0.82)',
  button: 'rgba(255, 255, 255, 0.2)',
  pill: 'rgba(20, 10, 30, 0.26)',
};

/** The cards of a body that circulates, and of any body without live values. The same in both themes. */
export const SATURATED_BODIES: Record<'pool' | 'spa' | 'offline', BodyPalette> = {
  pool: { ...SATURATED_BODY, gradient: GRADIENTS.pool },
  spa: { ...SATURATED_BODY, gradient: GRADIENTS.spa },
  offline: { ...SATURATED_BODY, gradient: GRADIENTS.offline },
};

/** The icon container and the switch of equipment that is on, the same in both themes. */
export const SOLID_COLORS: Record<Tone, ToneColors> = {
  primary: { foreground: '#FFFFFF', background: '#0A7AE0' },
  heat: { foreground: '#FFFFFF', background: '#D14A0B' },
  success: { foreground: '#FFFFFF', background: '#0E9468' },
  light: { foreground: '#3D2A00', background: '#F5B301' },
  water: { foreground: '#FFFFFF', background: '#0E8F9C' },
  danger: { foreground: '#FFFFFF', background: '#D93036' },
  neutral: { foreground: '#FFFFFF', background: '#718198' },
};

/** The fill of the spa's warm-up bar. It carries no text. */
export const WARM_UP_GRADIENT = ['#FF9F3D', '#E0500C'] as const;

/** Shapes drawn over GRADIENTS. */
export const OVERLAYS = {
  wave: 'rgba(20, 10, 30, 0.13)',
  bubble: 'rgba(95, 221, 230, 0.18)',
  bubbleBorder: 'rgba(95, 221, 230, 0.32)',
} as const;

/** Saturated fills for bars and charts, the same in both themes. They never carry text. */
export const CHART_COLORS: Record<Tone, string> = {
  primary: '#2699F5',
  heat: '#FF8A1F',
  success: '#1FB981',
  light: '#F5B301',
  water: '#17BEBB',
  danger: '#E5484D',
  neutral: '#8494AB',
};

/** The spa's temperature, which must stand out from the heater's bands behind it. */
export const SPA_LINE_COLOR = '#F2670C';

export const SHADOWS = {
  card: '0 2px 8px rgba(15, 23, 42, 0.06)',
  thumb: '0 1px 3px rgba(15, 23, 42, 0.28)',
  floating: '0 8px 24px rgba(10, 22, 40, 0.24)',
} as const;

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;

export const RADII = { bodyCard: 28, card: 24, button: 18, icon: 14, pill: 10, full: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  button: 56,
  row: 60,
  formMaxWidth: 640,
  screenMaxWidth: 1200,
  regularLayoutMinWidth: 360,
  wideLayoutMinWidth: 768,
  extraWideLayoutMinWidth: 1000,
} as const;

export const DISABLED_OPACITY = 0.5;

/** Android's largest text size. iOS goes on to 3.57, at which one word is wider than a phone. */
export const MAX_FONT_SCALE = 2;

export const TYPOGRAPHY = {
  display: { fontSize: 60, lineHeight: 68, fontWeight: '700', letterSpacing: -2 },
  largeTitle: { fontSize: 32, lineHeight: 40, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.4 },
  figure: { fontSize: 20, lineHeight: 25, fontWeight: '700', letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  cardTitle: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  secondaryStrong: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 17, fontWeight: '600' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
