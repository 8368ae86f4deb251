import { describeChord } from '../../theory/chord-function';
import type { Chord } from '../../theory/chords';
import { describeStripNotes } from '../../theory/describe-notes';
import { describeKeySignature } from '../../theory/key-signature';
import { formatNoteName, formatSpokenText, formatTonality } from '../../theory/note-names';
import type { Tonality } from '../../theory/scales';
import type { StripCell } from '../../theory/strip-cells';

export interface HeadingText {
  title: string;
  detail: string;
  caption: string;
}

export function getChordHeading(chord: Chord): HeadingText {
  const { inversionText, functionName, functionText } = describeChord(chord);
  return {
    title: chord.slashSymbol,
    detail: `${chord.description}, ${inversionText}`,
    caption: `${functionName}: ${functionText}`,
  };
}

export function getStripHeading(cells: readonly StripCell[], tonality: Tonality): HeadingText {
  if (cells.length === 0) {
    return {
      title: formatTonality(tonality),
      detail: `Key signature: ${describeKeySignature(tonality)}`,
      caption: 'Hold a chord to see its notes',
    };
  }
  return { ...describeStripNotes(cells, tonality), caption: `In ${formatTonality(tonality)}` };
}

interface SpokenPanel {
  heading: HeadingText;
  chord: Chord | null;
  tones: readonly { name: string }[];
  recentChords: readonly Chord[];
}

/** A chord goes by its description, since a screen reader garbles a symbol such as "Dm7/F". */
export function getSpokenPanelText({ heading, chord, tones, recentChords }: SpokenPanel): string {
  const sentences = [...(chord ? [] : [heading.title]), heading.detail, heading.caption];
  if (tones.length > 1) {
    sentences.push(`Notes: ${tones.map((tone) => formatNoteName(tone.name)).join(', ')}`);
  }
  if (recentChords.length > 0) {
    sentences.push(`You played ${recentChords.map((recent) => recent.description).join(', ')}`);
  }
  return sentences.map(formatSpokenText).join('. ');
}
