import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { AccessRequest } from '../../network/connection-controller';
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
        <StatusCard
          testID="permission-denied"
          icon={WifiOff}
          title="Local network access is off."
          subtitle="Everything else still works."
          message={`To connect, allow it in Settings, then choose ${MODE_LABELS[request.requestedMode].label} again.`}
          actions={[
            {
              label: 'Open Settings',
              variant: 'primary',
              testID: 'open-settings-button',
              onPress: platform.network.openSystemSettings,
            },
          ]}
        />
      );
  }
}
