import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';
import type { MidiSender } from '../../../network/rtp-midi/midi-sender-types';
import { useServices } from '../../services-context';
import { useProxySelector } from '../../use-proxy-selector';
import { DeviceSection } from '../device-section';
import { DiscoveryNotice, OfflineNotice } from '../network-notices';
import { StatusCard } from '../status-card';
import { ComputerList } from './computer-list';
import { describeMidiConnection } from './describe-midi-connection';
import { SetupSteps } from './setup-steps';

export function MidiPanel(): ReactElement {
  const sender = useProxySelector(useServices().connections.midiState, (state) => state.sender);
  return sender ? <SenderPanel sender={sender} /> : <StatusCard icon="spinner" title="Starting…" />;
}

function SenderPanel({ sender }: { sender: MidiSender }): ReactElement {
  const { connection, deviceName, addresses, port, hasDiscoveryFailed } = useSnapshot(sender.state);
  const isConnected = connection.status === 'connected';
  const isOffline = port !== null && addresses.length === 0;

  return (
    <>
      {isOffline && !isConnected && <OfflineNotice />}
      <StatusCard
        testID={`midi-${connection.status}`}
        {...describeMidiConnection(connection, sender)}
      />
      {!isConnected && (
        <>
          {!isOffline && hasDiscoveryFailed && (
            <DiscoveryNotice message="You can still connect by address." />
          )}
          <ComputerList sender={sender} />
          <SetupSteps
            deviceName={deviceName}
            addresses={port === null ? [] : addresses.map((address) => `${address}:${port}`)}
          />
        </>
      )}
      <DeviceSection mode="midi" />
    </>
  );
}
