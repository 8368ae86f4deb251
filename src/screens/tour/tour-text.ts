import type { KeyLabelLookup } from '../keyboard/use-key-labels';
import type { TourPhase } from './use-tour-phase';

interface TourText {
  title: string;
  detail: string;
}

const TOUR_TEXTS: Record<TourPhase, TourText> = {
  slide: { title: 'Slide along the strip', detail: 'Left is low, right is high. Every note fits.' },
  modulation: {
    title: 'Slide up to make it wobble',
    detail: 'Hold a note. The higher you go, the more it wobbles.',
  },
  chord: { title: 'Hold a big pad', detail: 'It plays a chord: lots of notes together.' },
  arpeggio: { title: 'Tap Arp', detail: 'Arp plays a chord one note at a time.' },
  arpeggioOn: { title: 'Now hold a pad', detail: 'Hear the notes take turns.' },
  record: {
    title: 'Tap Rec to record a tune',
    detail: 'Later, you can export it to another music app.',
  },
  recording: {
    title: 'Play anything you like',
    detail: 'Tap the red button when you have finished.',
  },
  playback: {
    title: 'That’s your tune',
    detail: 'Tap the lit button to keep it. Then tap Export to share it.',
  },
};

/** With a keyboard, the detail also names the keys that do the step. */
export function getTourText(phase: TourPhase, getKeyLabel: KeyLabelLookup): TourText {
  const { title, detail } = TOUR_TEXTS[phase];
  const hasKeyboard = getKeyLabel('Space') !== undefined;
  if (!hasKeyboard) return { title, detail };

  const formatKeys = (codes: string[]): string => codes.map(getKeyLabel).join('\u00a0');
  const keyHints: Partial<Record<TourPhase, string>> = {
    slide: `Or press ${formatKeys(['KeyA', 'KeyS', 'KeyD', 'KeyF'])}.`,
    chord: `Or hold ${formatKeys(['KeyZ'])}.`,
    arpeggio: `Or press ${formatKeys(['KeyP'])}.`,
    arpeggioOn: `Or hold ${formatKeys(['KeyZ'])}.`,
    record: 'Or press Space.',
  };
  const keyHint = keyHints[phase];
  return { title, detail: keyHint ? `${detail} ${keyHint}` : detail };
}
