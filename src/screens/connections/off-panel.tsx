import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';
import type { NetworkMode } from '../../network/connection-controller';
import { MAX_GUEST_COUNT } from '../../network/jam/protocol-constants';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { spacing } from '../../ui/tokens';
import { useServices } from '../services-context';
import { IconBadge } from './icon-badge';
import { MODE_LABELS } from './mode-labels';

const RESUME_LABELS: Record<NetworkMode, string> = {
  midi: 'Send MIDI again',
  join: 'Join a jam again',
  host: 'Host your jam again',
};

const MODE_DESCRIPTIONS = [
  {
    mode: 'join',
    tone: 'blue',
    title: 'Play with others',
    subtitle: 'Join a jam to play in the same key and on the same beat, with your own sound.',
  },
  {
    mode: 'host',
    tone: 'orange',
    title: 'Lead a class or a band',
    subtitle: `Host up to ${MAX_GUEST_COUNT} players. Your chords light up their notes.`,
  },
  {
    mode: 'midi',
    tone: 'violet',
    title: 'Play a music program',
    subtitle: 'Send your notes to a computer, live and without a cable.',
  },
] as const;

export function OffPanel(): ReactElement {
  const { connections, settings, platform } = useServices();
  const { connectionMode: storedMode } = useSnapshot(settings.state);
  const isAvailable = (mode: NetworkMode): boolean => mode !== 'host' || platform.canHostJam;

  return (
    <>
      {storedMode !== 'off' && isAvailable(storedMode) && (
        <Section title="Last time">
          <Button
            testID="resume-connection-button"
            label={RESUME_LABELS[storedMode]}
            icon={RotateCcw}
            onPress={() => connections.selectMode(storedMode)}
          />
        </Section>
      )}
      <Section
        title="With a second device"
        footer="Both need the same Wi-Fi or hotspot. Nothing goes to the internet."
      >
        <Card style={styles.list}>
          {MODE_DESCRIPTIONS.map(({ mode, tone, title, subtitle }) => (
            <ListRow
              key={mode}
              leading={<IconBadge icon={MODE_LABELS[mode].icon} tone={tone} />}
              title={title}
              subtitle={subtitle}
              onPress={isAvailable(mode) ? () => connections.selectMode(mode) : undefined}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingVertical: spacing.small } });
