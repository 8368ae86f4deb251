import Metronome from 'lucide-react-native/icons/metronome';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import { toggleSetting } from '../../../settings/settings-actions';
import { useKeyLabels } from '../../keyboard/use-key-labels';
import { openSheet } from '../../open-sheet';
import { useServices } from '../../services-context';
import type { PlayLayout } from '../layout/play-layout';
import { BarButton } from './bar-button';
import { BeatIndicator } from './beat-indicator';
import { ConnectionsButton } from './connections-button';
import { HelpMenu } from './help-menu';
import { Readout } from './readout';
import { RecordButton } from './record-button';
import { RecordingsButton } from './recordings-button';
import { SetupButton } from './setup-button';

interface TopBarProps {
  layout: PlayLayout;
  onToggleTheoryPanel: () => void;
}

export const TopBar = memo(function TopBar({
  layout,
  onToggleTheoryPanel,
}: TopBarProps): ReactElement {
  const { settings, instrument } = useServices();
  const { arpOn, metronomeOn } = useSnapshot(settings.state);
  const { isLatchEnabled } = useSnapshot(instrument.chordPads.state);
  const getKeyLabel = useKeyLabels();
  const { topBar, formFactor } = layout;

  return (
    <>
      <RecordButton rect={topBar.record} />
      <BarButton
        testID="arp-button"
        label="Arp"
        accessibilityLabel="Arp, arpeggiator"
        isOn={arpOn}
        rect={topBar.arpeggiator}
        keyLabel={getKeyLabel('KeyP')}
        onPress={() => toggleSetting(settings, 'arpOn')}
      />
      <BarButton
        testID="chord-latch-button"
        label="Hold"
        accessibilityLabel="Hold the last chord"
        isOn={isLatchEnabled}
        rect={topBar.latch}
        onPress={() => instrument.chordPads.setLatchEnabled(!isLatchEnabled)}
      />
      <BarButton
        testID="metronome-button"
        accessibilityLabel="Metronome"
        icon={Metronome}
        isOn={metronomeOn}
        rect={topBar.metronome}
        onPress={() => toggleSetting(settings, 'metronomeOn')}
      />
      {formFactor === 'tablet' ? (
        <BeatIndicator rect={topBar.readout} />
      ) : (
        <Readout
          rect={topBar.readout}
          isCentered={formFactor === 'landscape'}
          isTheoryPanelOpen={layout.theoryPanel !== null}
          onPress={onToggleTheoryPanel}
        />
      )}
      <SetupButton rect={topBar.setup} />
      <RecordingsButton rect={topBar.recordings} />
      <ConnectionsButton rect={topBar.connections} />
      {topBar.help && <HelpMenu rect={topBar.help} />}
      {topBar.settings && (
        <BarButton
          testID="settings-button"
          accessibilityLabel="Settings"
          icon={SettingsIcon}
          rect={topBar.settings}
          onPress={() => openSheet('/settings')}
        />
      )}
    </>
  );
});
