import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Info from 'lucide-react-native/icons/info';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Vibrate from 'lucide-react-native/icons/vibrate';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import type { LatencyMode } from '../../settings/settings-schema';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { SegmentedControl, type SegmentOption } from '../../ui/segmented-control';
import { Sheet } from '../../ui/sheet';
import { Switch } from '../../ui/switch';
import { useServices } from '../services-context';
import { replayTour } from '../tour/replay-tour';

const LATENCY_OPTIONS: SegmentOption<LatencyMode>[] = [
  { value: 'low', label: 'Low' },
  { value: 'normal', label: 'Normal' },
];

const LATENCY_DESCRIPTIONS: Record<LatencyMode, string> = {
  low: 'Notes sound as soon as they can. If you hear crackles, choose Normal.',
  normal: 'Notes sound a little later, and steadier on a slow or busy device.',
};

export function SettingsScreen(): ReactElement {
  const { settings, platform } = useServices();
  const { latencyMode, hapticsOn } = useSnapshot(settings.state);

  return (
    <Sheet title="Settings" testID="settings-screen">
      <Section title="Help">
        <Card>
          <ListRow
            testID="replay-tour-button"
            icon={GraduationCap}
            title="Replay tour"
            subtitle="Learn to play in five steps"
            onPress={() => replayTour(settings)}
          />
          <ListRow
            testID="midi-monitor-button"
            icon={Activity}
            title="MIDI monitor"
            subtitle="See the notes you play as numbers"
            onPress={() => router.push('/midi-monitor')}
          />
        </Card>
      </Section>
      <Section title="Audio latency" footer={LATENCY_DESCRIPTIONS[latencyMode]}>
        <SegmentedControl
          accessibilityLabel="Audio latency"
          testIDPrefix="latency-option"
          options={LATENCY_OPTIONS}
          value={latencyMode}
          onChange={(value) => settings.updateSettings({ latencyMode: value })}
        />
      </Section>
      {platform.playHapticTick && (
        <Section title="Touch">
          <Switch
            testID="haptics-switch"
            icon={Vibrate}
            title="Haptics"
            subtitle="Feel a tick as you slide to a new note"
            isOn={hapticsOn}
            onChange={(isOn) => settings.updateSettings({ hapticsOn: isOn })}
          />
        </Section>
      )}
      <Section title="This app">
        <Card>
          <ListRow
            testID="about-button"
            icon={Info}
            title="About"
            subtitle="Version and privacy"
            onPress={() => router.push('/about')}
          />
          <ListRow
            testID="licenses-button"
            icon={ScrollText}
            title="Licences"
            subtitle="Sounds, fonts and libraries"
            onPress={() => router.push('/licenses')}
          />
        </Card>
      </Section>
    </Sheet>
  );
}
