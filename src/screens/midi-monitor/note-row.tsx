import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Note } from 'tonal';
import type { Part } from '../../midi/events';
import { formatNoteName, formatSpokenText, getSpelledOctave } from '../../theory/note-names';
import { findScaleTone, type Tonality } from '../../theory/scales';
import { Text } from '../../ui/text';
import { colors, getDegreePalette, radii, spacing, type DegreePalette } from '../../ui/tokens';
import type { MonitoredNote } from './summarize-events';

const PART_NAMES: Record<Part, string> = { strip: 'Strip', chord: 'Chord' };
const OUT_OF_SCALE_PALETTE: DegreePalette = {
  vivid: colors.text,
  middle: colors.border,
  tint: colors.raised,
};

interface NoteRowProps {
  note: MonitoredNote;
  /** Spells and colours the note. */
  tonality: Tonality;
}

/** Larger text would break each number onto a line of its own. */
const MAX_FONT_SCALE = 1.5;

export function NoteRow({ note, tonality }: NoteRowProps): ReactElement {
  const tone = findScaleTone(tonality, note.note);
  const pitchClassName = tone?.name ?? Note.pitchClass(Note.fromMidi(note.note));
  const name = formatNoteName(pitchClassName) + getSpelledOctave(note.note, pitchClassName);
  const { vivid, tint } = tone
    ? getDegreePalette(tone.degree, tone.isBlueNote)
    : OUT_OF_SCALE_PALETTE;
  const title = `${PART_NAMES[note.part]} note ${note.note}`;
  const details = `Velocity ${note.velocity} · Modulation ${note.modulation}`;
  const state = note.isSounding ? 'On' : 'Off';

  return (
    <View
      testID="monitor-note"
      accessible
      role="listitem"
      aria-label={formatSpokenText(`${name}, ${title}, ${details}, ${state}`)}
      style={styles.row}
    >
      <View style={[styles.badge, { backgroundColor: note.isSounding ? vivid : tint }]}>
        <Text
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          variant="label"
          color={note.isSounding ? colors.inverseText : vivid}
        >
          {name}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="label">
          {title}
        </Text>
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption" color={colors.secondaryText}>
          {details}
        </Text>
      </View>
      <Text
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        variant="caption"
        color={note.isSounding ? colors.text : colors.secondaryText}
      >
        {state}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium + spacing.hairline,
    paddingVertical: spacing.small,
    paddingHorizontal: spacing.large,
  },
  badge: {
    alignItems: 'center',
    minWidth: 48,
    paddingVertical: spacing.medium + spacing.hairline,
    paddingHorizontal: spacing.small,
    borderRadius: radii.small,
  },
  texts: { flex: 1, gap: spacing.hairline },
});
