import type { Degree } from '../../../theory/scales';

/** SVG paths in a 48 × 48 box. */
export interface SoundDrawing {
  /** Filled in the vivid colour. */
  body: string;
  /** Stroked in the vivid colour. */
  lines: string;
  /** Stroked over the body in the tint. */
  details: string;
  /** Clockwise, about the centre. */
  rotationDegrees?: number;
  /** Selects the palette. */
  degree: Degree;
}

export const SOUND_DRAWINGS = {
  piano: {
    body: 'M9 23h29a5 5 0 0 1 5 5v4H5v-4h4zM14 20.5L41 6l1.5 3L21 20.5z',
    lines: 'M11 32v10M38 32v10M24 32v7M21 39h6M34 12l3 11',
    details: 'M4 27.5h10',
    degree: 1,
  },
  keyboard: {
    body: 'M7 10h34a3 3 0 0 1 3 3v15a3 3 0 0 1-3 3H7a3 3 0 0 1-3-3V13a3 3 0 0 1 3-3z',
    lines: 'M14 31l20 11M34 31L14 42',
    details:
      'M4 19h40M11 19v12M17.5 19v12M24 19v12M30.5 19v12M37 19v12M9 14.5h1M14 14.5h1M30 14.5h9',
    degree: 2,
  },
  marimba: {
    body: 'M5 5h6v28H5zM13 7h6v24h-6zM21 9h6v20h-6zM29 11h6v16h-6zM37 13h6v12h-6zM27 34a3 3 0 1 0 0 6 3 3 0 0 0 0-6zM39 30a3 3 0 1 0 0 6 3 3 0 0 0 0-6z',
    lines: 'M9 44l18-7M27 45l12-12',
    details:
      'M8 9v.1M8 29v.1M16 11v.1M16 27v.1M24 13v.1M24 25v.1M32 15v.1M32 23v.1M40 16.5v.1M40 21.5v.1',
    degree: 3,
  },
  organ: {
    body: 'M5 18h6v15l-3 4-3-4zM13 11h6v22l-3 4-3-4zM21 4h6v29l-3 4-3-4zM29 11h6v22l-3 4-3-4zM37 18h6v15l-3 4-3-4zM4 38h40v6H4z',
    lines: '',
    details: 'M7 29h2M15 27h2M23 25h2M31 27h2M39 29h2',
    degree: 4,
  },
  guitar: {
    body: 'M24 19c-5 0-8 2.5-8 6.5 0 2.5 1.5 3.5 1.5 5.5S13 35 13 40c0 5.5 5 8 11 8s11-2.5 11-8c0-5-4.5-7-4.5-9s1.5-3 1.5-5.5c0-4-3-6.5-8-6.5zM22.5 3h3v16h-3zM21.5-3h5v7h-5z',
    lines: '',
    details: 'M24 27.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5zM24 29v2M20 40h8',
    rotationDegrees: 45,
    degree: 5,
  },
  violin: {
    body: 'M24 15c-5 0-8 2.5-8 6 0 2 1 3.5.5 5 3.5 1 3.5 6-.5 7 0 2-2 3.5-2 6.5 0 4.5 4.5 7.5 10 7.5s10-3 10-7.5c0-3-2-4.5-2-6.5-4-1-4-6-.5-7-.5-1.5.5-3 .5-5 0-3.5-3-6-8-6zM24-1a2.5 2.5 0 1 1 0 5 2.5 2.5 0 0 1 0-5z',
    lines: 'M24 3v13M21.5 7h5M39 10v30',
    details: 'M24 17v13M24 38v5M20.5 33l-1 4M27.5 33l1 4',
    rotationDegrees: 35,
    degree: 6,
  },
  harp: {
    body: 'M9 5h5v35H9zM12 5c11-2 13 9 22 8 4-.5 8 1 7 6L24 40h-6l18-22c-12 2-13-9-24-8zM7 40h21v4H7z',
    lines: 'M18.5 10v28M23.5 13v20M28.5 16v11',
    details: '',
    degree: 7,
  },
  trumpet: {
    body: 'M29 20c7 0 12-2 15-7h2v18h-2c-3-5-8-7-15-7zM1 19l5 2v2l-5 2z',
    lines:
      'M5 22h25M14 22a5 5 0 0 0 0 10h14a5 5 0 0 0 2-9.5M16 15v19M21 15v19M26 15v19M15 14.5h2M20 14.5h2M25 14.5h2',
    details: '',
    rotationDegrees: -20,
    degree: 3,
  },
  saxophone: {
    body: 'M16 11h5l2 22c.5 4 6 4 6.5 0 .5-3 0-6-1-9l14 5c-4 1-5 3-5.5 6-1 7-6 10-11 10s-10-3-10-11z',
    lines: 'M18.5 12c0-5-3-7-10-7M13 17h3M13 22h3M13 27h3',
    details: 'M19 19v.1M19.3 24v.1M19.6 29v.1M24 40c3 1 6 0 8-3',
    degree: 2,
  },
  flute: {
    body: 'M0 21h48v6H0z',
    lines: 'M21 18.5h4M28 18.5h4',
    details: 'M5.5 24h2M14 20v8M20 24h.1M25 24h.1M30 24h.1M35 24h.1M41 20v8',
    rotationDegrees: -40,
    degree: 4,
  },
  synthesizer: {
    body: 'M9 8h30a4 4 0 0 1 4 4v24a4 4 0 0 1-4 4H9a4 4 0 0 1-4-4V12a4 4 0 0 1 4-4z',
    lines: '',
    details: 'M10 23l9-9v9l9-9v9l9-9v9M5 29h38M13 29v11M20.3 29v11M27.7 29v11M35 29v11',
    degree: 6,
  },
  drum: {
    body: 'M6 24c0-4 8-7 18-7s18 3 18 7v12c0 4-8 7-18 7S6 40 6 36z',
    lines: 'M8 5l12 9M40 5l-12 9',
    details: 'M6 24c0 4 8 7 18 7s18-3 18-7M13 30v11M24 31v12M35 30v11',
    degree: 1,
  },
} as const satisfies Record<string, SoundDrawing>;
