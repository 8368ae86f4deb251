import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chord } from '../../theory/chords';
import { fitNumeralFontSize, Numeral } from '../../ui/numeral';
import { Text } from '../../ui/text';
import { colors, getDegreePalette, radii } from '../../ui/tokens';
import { fitFontSize } from './fit-font-size';
import type { Frame, HistoryArrangement } from './panel-layout';

interface ChordHistoryProps {
  frame: Frame;
  arrangement: HistoryArrangement;
  /** Oldest first. */
  chords: readonly Chord[];
  isLastSounding: boolean;
}

interface SlotSize {
  width: number;
  height: number;
}

interface SlotProps extends SlotSize {
  arrangement: HistoryArrangement;
  chord: Chord | undefined;
  isSounding: boolean;
}

const SLOT_COUNT = 4;
const SLOT_GAPS: Record<HistoryArrangement, number> = { cards: 6, list: 2, line: 4 };
const SLOT_PADDING = 6;
const MAX_SYMBOL_FONT_SIZE = 14;
const CAPTION_HEIGHT = 20;
const CAPTION_WIDTH = 84;

export const ChordHistory = memo(function ChordHistory({
  frame,
  arrangement,
  chords,
  isLastSounding,
}: ChordHistoryProps): ReactElement {
  const shownChords = chords.slice(-SLOT_COUNT);
  const slotSize = getSlotSize(frame, arrangement);
  return (
    <View style={[styles.history, arrangement === 'line' && styles.line, frame]}>
      <Text
        variant="overline"
        allowFontScaling={false}
        numberOfLines={1}
        color={colors.secondaryText}
        style={captionStyles[arrangement]}
      >
        {chords.length > 0 ? 'You played' : 'Your chords'}
      </Text>
      <View
        style={{
          flexDirection: arrangement === 'list' ? 'column' : 'row',
          gap: SLOT_GAPS[arrangement],
        }}
      >
        {Array.from({ length: SLOT_COUNT }, (_, index) => (
          <Slot
            key={index}
            arrangement={arrangement}
            chord={shownChords[index]}
            isSounding={isLastSounding && index === shownChords.length - 1}
            {...slotSize}
          />
        ))}
      </View>
    </View>
  );
});

function getSlotSize({ width, height }: Frame, arrangement: HistoryArrangement): SlotSize {
  const divideLength = (length: number): number =>
    (length - (SLOT_COUNT - 1) * SLOT_GAPS[arrangement]) / SLOT_COUNT;
  switch (arrangement) {
    case 'cards':
      return { width: divideLength(width), height: Math.min(height * 0.46, 72) };
    case 'list':
      return { width, height: Math.min(divideLength(height - CAPTION_HEIGHT - 8), 30) };
    case 'line':
      return { width: divideLength(width - CAPTION_WIDTH), height };
  }
}

const Slot = memo(function Slot({
  arrangement,
  chord,
  isSounding,
  width,
  height,
}: SlotProps): ReactElement {
  const shape = { width, height, borderRadius: Math.min(height / 3, radii.medium) };
  if (chord === undefined) return <View style={[styles.emptySlot, shape]} />;

  const { vivid, tint } = getDegreePalette(chord.specification.degree);
  const color = isSounding ? colors.inverseText : vivid;
  const { numeralFontSize, symbolFontSize } = getFontSizes(chord, arrangement, width, height);
  return (
    <View
      style={[
        styles.slot,
        arrangement === 'list' && styles.listSlot,
        shape,
        { backgroundColor: isSounding ? vivid : tint },
      ]}
    >
      <Numeral numeral={chord.numeral} fontSize={numeralFontSize} color={color} />
      {arrangement !== 'line' && (
        <Text
          variant="label"
          allowFontScaling={false}
          numberOfLines={1}
          color={color}
          style={{ fontSize: symbolFontSize }}
        >
          {chord.slashSymbol}
        </Text>
      )}
    </View>
  );
});

function getFontSizes(
  { numeral, slashSymbol }: Chord,
  arrangement: HistoryArrangement,
  width: number,
  height: number,
): { numeralFontSize: number; symbolFontSize: number } {
  const textWidth = width - 2 * SLOT_PADDING;
  if (arrangement === 'list') {
    const maxFontSize = Math.min(height * 0.78, MAX_SYMBOL_FONT_SIZE);
    // The numeral and the symbol share one line.
    return {
      numeralFontSize: fitNumeralFontSize(numeral, textWidth * 0.38, maxFontSize),
      symbolFontSize: fitFontSize(slashSymbol, textWidth * 0.6, maxFontSize),
    };
  }
  const maxNumeralFontSize = height * (arrangement === 'cards' ? 0.36 : 0.62);
  return {
    numeralFontSize: fitNumeralFontSize(numeral, textWidth, maxNumeralFontSize),
    symbolFontSize: fitFontSize(slashSymbol, textWidth, MAX_SYMBOL_FONT_SIZE),
  };
}

const captionStyles = StyleSheet.create({
  cards: { height: CAPTION_HEIGHT + 2 },
  list: { height: CAPTION_HEIGHT - 3, fontSize: 11 },
  line: { width: CAPTION_WIDTH, fontSize: 10, letterSpacing: 0.6 },
});

const styles = StyleSheet.create({
  history: { position: 'absolute', justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center' },
  slot: { alignItems: 'center', justifyContent: 'center' },
  listSlot: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SLOT_PADDING,
  },
  emptySlot: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.faintBorder },
});
