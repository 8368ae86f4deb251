import type { Subscribe } from '../../src/base/emitter';
import type {
  DatagramSocket,
  NetworkPlatform,
  ServiceDiscovery,
  SocketHandlers,
} from '../../src/network/network-platform';
import { createSystemClock, type Clock } from '../../src/timing/clock';
import { openBridgeConnection, type BridgeConnection } from './bridge-connection';

export interface NodeProcess {
  network: NetworkPlatform;
  /** Reports the current state once it is known, and then every change. */
  subscribeToConnection: Subscribe<boolean>;
}

function openSocket(
  connection: BridgeConnection,
  clock: Clock,
  port: number,
  handlers: SocketHandlers,
): Promise<DatagramSocket> {
  const id = connection.createId();
  let isOpen = false;
  return new Promise((resolve, reject) => {
    connection.startRequest(
      { type: 'openSocket', id, port },
      {
        onReply(reply) {
          if (reply.type !== 'socketOpened') return;
          isOpen = true;
          resolve({
            port: reply.port,
            sendDatagram: (data, remote) => connection.sendDatagram({ socketId: id, remote, data }),
            closeSocket: () => connection.endRequest(id),
          });
        },
        onDatagram({ data, remote }) {
          if (isOpen) handlers.onDatagram({ data, remote, receivedAtMs: clock.getTimeMs() });
        },
        onError: (error) => (isOpen ? handlers.onError(error) : reject(error)),
      },
    );
  });
}

function getLocalAddresses(connection: BridgeConnection): Promise<string[]> {
  const id = connection.createId();
  return new Promise((resolve, reject) => {
    connection.startRequest(
      { type: 'getLocalAddresses', id },
      {
        onReply(reply) {
          connection.endRequest(id);
          if (reply.type === 'localAddresses') resolve(reply.addresses);
        },
        onError: reject,
      },
    );
  });
}

function createDiscovery(connection: BridgeConnection): ServiceDiscovery {
  return {
    advertiseService(service, onError) {
      const id = connection.createId();
      connection.startRequest({ type: 'advertiseService', id, service }, { onError });
      return () => connection.endRequest(id);
    },
    browseServices(serviceType, onServices, onError) {
      const id = connection.createId();
      connection.startRequest(
        { type: 'browseServices', id, serviceType },
        {
          onReply(reply) {
            if (reply.type === 'services') onServices(reply.services);
          },
          onError,
        },
      );
      return () => connection.endRequest(id);
    },
  };
}

/** Connects the window to the Node process that served it, and reconnects after a restart. */
export function connectNodeProcess(
  clock: Clock = createSystemClock(),
  url = `ws://${location.host}/bridge`,
): NodeProcess {
  const connection = openBridgeConnection(clock, url);
  return {
    network: {
      openSocket: (port, handlers) => openSocket(connection, clock, port, handlers),
      discovery: createDiscovery(connection),
      getLocalAddresses: () => getLocalAddresses(connection),
      // The Node process can neither ask for nor read a local network permission.
      requestAccess: async () => 'granted',
      openSystemSettings() {},
    },
    subscribeToConnection: connection.subscribeToConnection,
  };
}
