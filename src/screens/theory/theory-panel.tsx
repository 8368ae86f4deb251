import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chord } from '../../theory/chords';
import type { NoteLabelStyle } from '../../theory/note-labels';
import type { Tonality } from '../../theory/scales';
import type { StripCell } from '../../theory/strip-cells';
import { colors, radii } from '../../ui/tokens';
import { ChordHistory } from './chord-history';
import { CircleOfFifths } from './circle-of-fifths';
import { PanelHeading } from './panel-heading';
import { getPanelLayout } from './panel-layout';
import { getChordHeading, getSpokenPanelText, getStripHeading } from './panel-text';
import { Staff } from './staff';

interface TheoryPanelProps {
  width: number;
  height: number;
  tonality: Tonality;
  /** The sounding chord. While it keeps its identity, a strip note redraws only the circle. */
  chord: Chord | null;
  /** The cells held on the strip, in any order. */
  stripCells: readonly StripCell[];
  /** Oldest first. The last is the sounding chord, if one sounds. */
  recentChords: readonly Chord[];
  noteLabels: NoteLabelStyle;
}

/**
 * Explains the sounding chord, or else the strip's notes, or else the key. Its text is sized to
 * `width` and `height`, like a diagram's, and a screen reader gets all of it as one label.
 */
export const TheoryPanel = memo(function TheoryPanel({
  width,
  height,
  tonality: { key, scale },
  chord,
  stripCells,
  recentChords,
  noteLabels,
}: TheoryPanelProps): ReactElement {
  const layout = useMemo(() => getPanelLayout(width, height), [width, height]);
  const tonality = useMemo(() => ({ key, scale }), [key, scale]);
  const chordHeading = useMemo(() => chord && getChordHeading(chord), [chord]);
  const heading = chordHeading ?? getStripHeading(stripCells, tonality);
  const tones = chord?.tones ?? [...stripCells].sort((first, second) => first.note - second.note);

  return (
    <View
      accessible
      role="img"
      aria-label={getSpokenPanelText({ heading, chord, tones, recentChords })}
      testID="theory-panel"
      style={[styles.panel, { width, height }]}
    >
      <PanelHeading
        frame={layout.heading}
        text={heading}
        tones={tones}
        tonality={tonality}
        noteLabels={noteLabels}
      />
      <Staff frame={layout.staff} tonality={tonality} tones={tones} />
      {layout.circle && (
        <CircleOfFifths
          frame={layout.circle}
          tonality={tonality}
          chord={chord}
          stripCells={stripCells}
        />
      )}
      {layout.history && (
        <ChordHistory {...layout.history} chords={recentChords} isLastSounding={chord !== null} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.panel, borderRadius: radii.large, pointerEvents: 'none' },
});
