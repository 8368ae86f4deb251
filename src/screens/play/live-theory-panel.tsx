import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';
import { useServices } from '../services-context';
import { TheoryPanel } from '../theory/theory-panel';
import { useProxySelector } from '../use-proxy-selector';
import { getRectStyle, type Rect } from './layout/rect';
import { useDisplayedChord } from './use-displayed-chord';
import { useHeldCells } from './use-held-cells';

export const LiveTheoryPanel = memo(function LiveTheoryPanel({
  rect,
}: {
  rect: Rect;
}): ReactElement {
  const { settings, instrument } = useServices();
  const { key, scale, noteLabels } = useSnapshot(settings.state);
  const chord = useDisplayedChord();
  const stripCells = useHeldCells();
  const recentChords = useProxySelector(
    instrument.soundingChord.state,
    (state) => state.recentChords,
  );
  return (
    <View style={getRectStyle(rect)}>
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
