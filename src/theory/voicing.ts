export const VOICINGS = ['close', 'open', 'spread'] as const;
export type Voicing = (typeof VOICINGS)[number];

export const MAX_INVERSION = 3;

interface Pitched {
  note: number;
}

/**
 * Inverts, voices and sorts `tones`, which are in root position from the root up.
 * Inversion k raises the lowest k tones an octave. Open voicing then lowers the second-highest
 * tone an octave, and spread voicing the root.
 */
export function arrangeTones<Tone extends Pitched>(
  tones: readonly Tone[],
  inversion: number,
  voicing: Voicing,
): Tone[] {
  const invertedTones = tones.map((tone, index) =>
    index < inversion ? shiftTone(tone, 12) : tone,
  );
  const loweredTone = {
    close: undefined,
    open: sortTones(invertedTones).at(-2),
    spread: invertedTones[0],
  }[voicing];
  return sortTones(
    invertedTones.map((tone) => (tone === loweredTone ? shiftTone(tone, -12) : tone)),
  );
}

function shiftTone<Tone extends Pitched>(tone: Tone, semitones: number): Tone {
  return { ...tone, note: tone.note + semitones };
}

function sortTones<Tone extends Pitched>(tones: readonly Tone[]): Tone[] {
  return [...tones].sort((first, second) => first.note - second.note);
}
