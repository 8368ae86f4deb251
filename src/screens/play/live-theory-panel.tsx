import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';
import type { Chord } from '../../theory/chords';
import { useServices } from '../services-context';
import { TheoryPanel } from '../theory/theory-panel';
import { getRectStyle, type Rect } from './layout/rect';
import { LAYERS } from './surface/pointer-tracker';
import { useIsReachable } from './surface/surface-context';
import { useDeferredSelector } from './use-deferred-selector';
import { useDisplayedChord } from './use-displayed-chord';
import { useHeldCells } from './use-held-cells';

const selectRecentChords = (state: { recentChords: readonly Chord[] }): readonly Chord[] =>
  state.recentChords;

export const LiveTheoryPanel = memo(function LiveTheoryPanel({
  rect,
}: {
  rect: Rect;
}): ReactElement {
  const { settings, instrument } = useServices();
  const { key, scale, noteLabels } = useSnapshot(settings.state);
  const chord = useDisplayedChord();
  const stripCells = useHeldCells();
  const recentChords = useDeferredSelector(instrument.soundingChord.state, selectRecentChords);
  const isReachable = useIsReachable(rect, LAYERS.instrument);
  return (
    <View testID="live-theory-panel" aria-hidden={!isReachable} style={getRectStyle(rect)}>
      <TheoryPanel
        width={rect.width}
        height={rect.height}
        tonality={{ key, scale }}
        chord={chord}
        stripCells={stripCells}
        recentChords={recentChords}
        noteLabels={noteLabels}
      />
    </View>
  );
});
