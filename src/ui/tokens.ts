import type { Degree } from '../theory/scales';

export const colors = {
  background: '#0d0e12',
  panel: '#14151b',
  surface: '#1b1d24',
  raised: '#2a2d37',
  text: '#f4f2ee',
  secondaryText: '#a3a6b4',
  /** Dimmer than `secondaryText`, and still 4.5:1 on `surface`. */
  tertiaryText: '#838796',
  /** Labels on `text`-coloured and vivid backgrounds. */
  inverseText: '#0d0e12',
  /** A sounding pad, the tour's hint, and labels on `recording`, where `text` is under 4.5:1. */
  white: '#ffffff',
  recording: '#d92d3a',
  /** The dot on Rec, which needs more contrast against `surface` than `recording` has. */
  recordingIcon: '#ff4d57',
  /** The outline of a field, the track of a control and the staff's lines: 3:1 against `surface`. */
  border: '#6b6f80',
  /** The outline of an empty slot. */
  faintBorder: '#3a3e4b',
  success: '#56dc85',
  warning: '#f7d644',
  warningTint: '#2b2612',
  /** Error text and icons. A destructive button's background is `recording`. */
  danger: '#ff8583',
  focus: '#3fc0f2',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.35)',
  translucentWhite: 'rgba(255, 255, 255, 0.28)',
} as const;

/** For content on a `text`-coloured card. */
export const inverseColors = {
  raised: '#e2dfd8',
  track: '#c4c2bd',
  secondaryText: '#4a4c57',
  success: '#146c36',
} as const;

export interface DegreePalette {
  vivid: string;
  middle: string;
  tint: string;
}

const DEGREE_PALETTES: Record<Degree, DegreePalette> = {
  1: { vivid: '#ff6362', middle: '#6e3331', tint: '#36201e' },
  2: { vivid: '#ff9c47', middle: '#693a10', tint: '#332215' },
  3: { vivid: '#f7d644', middle: '#554700', tint: '#2b2612' },
  4: { vivid: '#56dc85', middle: '#1c5430', tint: '#192b1e' },
  5: { vivid: '#3fc0f2', middle: '#004f69', tint: '#122a34' },
  6: { vivid: '#9e8afa', middle: '#483f72', tint: '#262336' },
  7: { vivid: '#f784c8', middle: '#673352', tint: '#331f2a' },
};

/** A hue between those of degrees 4 and 5, as the blue note's pitch is. */
const BLUE_NOTE_PALETTE: DegreePalette = { vivid: '#a8f0e6', middle: '#2c5551', tint: '#1a2b2a' };

export function getDegreePalette(degree: Degree, isBlueNote = false): DegreePalette {
  return isBlueNote ? BLUE_NOTE_PALETTE : DEGREE_PALETTES[degree];
}

export const fonts = {
  regular: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  numeral: 'Fraunces_600SemiBold',
  /** Only ♭ and ♯, which the other fonts lack. */
  accidentals: 'Accidentals',
} as const;

export const spacing = { hairline: 2, small: 6, medium: 8, large: 14, section: 22 } as const;

export const radii = { small: 12, medium: 14, large: 18 } as const;

export const MIN_TOUCH_TARGET = 44;

/** Android throws for a font size that is not positive. */
export const MIN_FONT_SIZE = 1;

/** From this system font scale, grids use fewer columns. */
export const LARGE_FONT_SCALE = 1.3;

/** How long a light takes to go out after its note ends. */
export const FADE_DURATION_MS = 180;

/** For a light driven by a shared value. Chromium rebuilds its layers when a script sets 1. */
export const LIT_OPACITY = 0.999;
