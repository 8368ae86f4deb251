import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { AccessRequest } from '../../network/connection-controller';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { StatusView } from '../../ui/status-view';
import { useServices } from '../services-context';
import { MODE_LABELS } from './mode-labels';
import { StatusCard } from './status-card';

/** The steps of the local network permission. */
export function AccessPanel({ request }: { request: AccessRequest }): ReactElement {
  const { connections, platform } = useServices();

  switch (request.status) {
    case 'explaining':
      return (
        <StatusCard
          testID="permission-explanation"
          icon={Wifi}
          title="Find devices nearby"
          message="The app uses your local network to reach the other devices. Nothing goes to the internet. If this device asks, choose Allow."
          actions={[
            {
              label: 'Continue',
              variant: 'primary',
              testID: 'permission-continue',
              onPress: connections.acceptExplanation,
            },
          ]}
        />
      );
    case 'prompting':
      return (
        <StatusCard
          testID="permission-prompting"
          icon="spinner"
          title="Checking the network…"
          subtitle="If this device asks, choose Allow."
        />
      );
    case 'denied':
      return (
        <Section
          title="Permission"
          footer={`To connect, allow it in Settings, then choose ${MODE_LABELS[request.requestedMode].label} again.`}
        >
          <Card>
            <StatusView
              testID="permission-denied"
              kind="empty"
              icon={WifiOff}
              title="Local network access is off."
              message="Everything else still works."
            >
              <Button
                testID="open-settings-button"
                label="Open Settings"
                variant="primary"
                onPress={platform.network.openSystemSettings}
              />
            </StatusView>
          </Card>
        </Section>
      );
  }
}
