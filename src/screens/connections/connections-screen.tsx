import type { ComponentType, ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import type { ConnectionMode } from '../../settings/settings-schema';
import { Sheet } from '../../ui/sheet';
import { useServices } from '../services-context';
import { AccessPanel } from './access-panel';
import { HostPanel } from './host/host-panel';
import { JoinPanel } from './join/join-panel';
import { MidiPanel } from './midi/midi-panel';
import { ModeChooser } from './mode-chooser';
import { OffPanel } from './off-panel';

const MODE_PANELS: Record<ConnectionMode, ComponentType> = {
  off: OffPanel,
  midi: MidiPanel,
  join: JoinPanel,
  host: HostPanel,
};

export function ConnectionsScreen(): ReactElement {
  const { connections } = useServices();
  const { mode, accessRequest } = useSnapshot(connections.state);
  const isAwaitingAccess = accessRequest && accessRequest.status !== 'denied';
  const ModePanel = MODE_PANELS[mode];

  return (
    <Sheet title="Connections" testID="connections-screen">
      <ModeChooser
        selectedMode={isAwaitingAccess ? accessRequest.requestedMode : mode}
        onSelect={connections.selectMode}
      />
      {accessRequest ? <AccessPanel request={accessRequest} /> : <ModePanel />}
    </Sheet>
  );
}
