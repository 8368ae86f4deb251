import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { describeChord } from '../../../theory/chord-function';
import type { Chord } from '../../../theory/chords';
import { describeStripNotes } from '../../../theory/describe-notes';
import { getNoteLabel } from '../../../theory/note-labels';
import type { Tonality } from '../../../theory/scales';
import type { StripCell } from '../../../theory/strip-cells';
import { colors, getDegreePalette, spacing } from '../../../ui/tokens';
import { useServices } from '../../services-context';
import { NoteDot } from '../../theory/note-dot';
import type { Rect } from '../layout/rect';
import { SurfaceButton } from '../surface/surface-button';
import { SurfaceText } from '../surface/surface-text';
import { useDisplayedChord } from '../use-displayed-chord';
import { useHeldCells } from '../use-held-cells';

interface ReadoutProps {
  rect: Rect;
  isCentered: boolean;
  isTheoryPanelOpen: boolean;
  onPress: () => void;
}

const DOT_DIAMETER = 22;
/** A sheet can leave the readout less than this, which holds only the title. */
const MIN_DETAIL_WIDTH = 144;
/** An estimate of the title's character width, to decide whether the dots fit beside it. */
const TITLE_CHARACTER_WIDTH = 13;

/** Names what is sounding. Pressing it opens the theory panel. */
export function Readout({
  rect,
  isCentered,
  isTheoryPanelOpen,
  onPress,
}: ReadoutProps): ReactElement {
  const { key, scale, noteLabels } = useSnapshot(useServices().settings.state);
  const tonality = { key, scale };
  const chord = useDisplayedChord();
  const heldCells = useHeldCells();
  const { title, detail } = describeSound(chord, heldCells, tonality);
  const isSilent = !chord && heldCells.length === 0;
  const tones = chord?.tones ?? [];
  const hasRoomForDots =
    title.length * TITLE_CHARACTER_WIDTH + tones.length * (DOT_DIAMETER + 3) + spacing.large <=
    rect.width;
  const dots = (hasRoomForDots ? tones : []).map((tone) => ({
    ...tone,
    label: getNoteLabel(tone, tonality, noteLabels),
  }));
  const isCompact = rect.width < MIN_DETAIL_WIDTH;
  const Chevron = isTheoryPanelOpen ? ChevronUp : ChevronDown;

  return (
    <SurfaceButton
      testID="readout"
      accessibilityLabel={[
        'Theory',
        ...(isSilent ? [] : [title]),
        ...dots.map((dot) => dot.label),
        detail,
      ].join(', ')}
      aria-expanded={isTheoryPanelOpen}
      rect={rect}
      onPress={onPress}
      style={[styles.readout, isCentered && styles.centered, isCompact && styles.compact]}
    >
      <View style={styles.line}>
        <SurfaceText
          maxFontSizeMultiplier={1.1}
          color={isSilent ? colors.secondaryText : colors.text}
          style={[styles.title, (isSilent || isCompact || title.length > 10) && styles.smallTitle]}
        >
          {isSilent ? 'Theory' : title}
        </SurfaceText>
        {isSilent && !isCompact && <Chevron aria-hidden size={15} color={colors.secondaryText} />}
        {dots.map((dot) => (
          <NoteDot
            key={dot.note}
            label={dot.label}
            diameter={DOT_DIAMETER}
            color={colors.inverseText}
            backgroundColor={getDegreePalette(dot.degree).vivid}
          />
        ))}
      </View>
      {!isCompact && (
        <SurfaceText
          variant="caption"
          maxFontSizeMultiplier={1.1}
          color={colors.secondaryText}
          style={styles.detail}
        >
          {detail}
        </SurfaceText>
      )}
    </SurfaceButton>
  );
}

/** With a chord and strip notes together, the title names the chord and the detail the notes. */
function describeSound(
  chord: Chord | null,
  heldCells: readonly StripCell[],
  tonality: Tonality,
): { title: string; detail: string } {
  const stripText = describeStripNotes(heldCells, tonality);
  if (!chord) return stripText;
  if (heldCells.length > 0) return { title: chord.slashSymbol, detail: `with ${stripText.title}` };
  const { inversionText, functionName } = describeChord(chord);
  return {
    title: chord.slashSymbol,
    detail: `${chord.description} · ${chord.bassInversion > 0 ? inversionText : functionName.toLowerCase()}`,
  };
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'column',
    alignItems: 'flex-start',
    gap: 0,
    paddingHorizontal: 4,
    backgroundColor: 'transparent',
  },
  compact: { paddingHorizontal: 0 },
  centered: { alignItems: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 3, maxWidth: '100%', minHeight: 27 },
  title: { flexShrink: 1, marginRight: 3, fontSize: 22 },
  smallTitle: { marginRight: 0, fontSize: 16 },
  detail: { maxWidth: '100%', fontSize: 12 },
});
