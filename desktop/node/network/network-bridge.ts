import * as v from 'valibot';
import type { WebSocket } from 'ws';
import type { DatagramSocket, NetworkPlatform } from '../../../src/network/network-platform';
import { createSystemClock } from '../../../src/timing/clock';
import {
  bridgeRequestSchema,
  type BridgeReply,
  type BridgeRequest,
} from '../../bridge/bridge-messages';
import {
  decodeDatagramFrame,
  encodeDatagramFrame,
  type DatagramFrame,
} from '../../bridge/datagram-frame';
import { createNodeNetworkPlatform } from './node-network-platform';

/** A socket, advertisement or browser that the window holds. */
interface Resource {
  socket?: DatagramSocket;
  release?: () => void;
}

const MAX_RESOURCE_COUNT = 16;
/** While this much waits for a stalled window, further datagrams are dropped. */
const MAX_BUFFERED_BYTES = 1 << 20;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

const requestTextSchema = v.pipe(v.string(), v.parseJson(), bridgeRequestSchema);

/** Serves `network` to one window, and releases all that the window holds when it disconnects. */
export function attachNetworkBridge(
  webSocket: WebSocket,
  network: NetworkPlatform = createNodeNetworkPlatform(createSystemClock()),
): void {
  const resources = new Map<number, Resource>();

  function sendReply(reply: BridgeReply): void {
    webSocket.send(JSON.stringify(reply));
  }

  function forwardDatagram(frame: DatagramFrame): void {
    if (webSocket.bufferedAmount > MAX_BUFFERED_BYTES) return;
    const bytes = encodeDatagramFrame(frame);
    if (bytes) webSocket.send(bytes);
  }

  function releaseResource(id: number): void {
    resources.get(id)?.release?.();
    resources.delete(id);
  }

  function releaseAllResources(): void {
    [...resources.keys()].forEach(releaseResource);
  }

  function reportError(id: number, error: Error): void {
    releaseResource(id);
    sendReply({ type: 'error', id, message: error.message });
  }

  function reserveResource(id: number): Resource {
    if (resources.has(id)) throw new Error(`id ${id} is already in use`);
    if (resources.size >= MAX_RESOURCE_COUNT) {
      throw new RangeError(`A window may hold at most ${MAX_RESOURCE_COUNT} network resources`);
    }
    const resource: Resource = {};
    resources.set(id, resource);
    return resource;
  }

  async function openSocket(id: number, port: number): Promise<void> {
    const resource = reserveResource(id);
    const socket = await network.openSocket(port, {
      onDatagram: ({ data, remote }) => forwardDatagram({ socketId: id, remote, data }),
      onError: (error) => reportError(id, error),
    });
    const wasReleased = resources.get(id) !== resource;
    if (wasReleased) return socket.closeSocket();
    resource.socket = socket;
    resource.release = socket.closeSocket;
    sendReply({ type: 'socketOpened', id, port: socket.port });
  }

  async function handleRequest(request: BridgeRequest): Promise<void> {
    const { id } = request;
    const onError = (error: Error): void => reportError(id, error);
    switch (request.type) {
      case 'openSocket':
        return openSocket(id, request.port);
      case 'advertiseService':
        reserveResource(id).release = network.discovery.advertiseService(request.service, onError);
        return;
      case 'browseServices':
        reserveResource(id).release = network.discovery.browseServices(
          request.serviceType,
          (services) => sendReply({ type: 'services', id, services }),
          onError,
        );
        return;
      case 'getLocalAddresses':
        return sendReply({
          type: 'localAddresses',
          id,
          addresses: await network.getLocalAddresses(),
        });
      case 'release':
        return releaseResource(id);
    }
  }

  function disconnectWindow(reason: string): void {
    releaseAllResources();
    webSocket.close(POLICY_VIOLATION_CLOSE_CODE, reason);
  }

  function handleBinaryFrame(bytes: Buffer): void {
    const frame = decodeDatagramFrame(bytes);
    if (!frame) return disconnectWindow('Truncated datagram frame');
    resources.get(frame.socketId)?.socket?.sendDatagram(frame.data, frame.remote);
  }

  function handleTextFrame(text: string): void {
    const { success, output: request } = v.safeParse(requestTextSchema, text);
    if (!success) return disconnectWindow('Invalid request');
    handleRequest(request).catch((error: Error) => reportError(request.id, error));
  }

  webSocket.on('message', (bytes: Buffer, isBinary) => {
    if (webSocket.readyState !== webSocket.OPEN) return;
    if (isBinary) handleBinaryFrame(bytes);
    else handleTextFrame(bytes.toString());
  });
  webSocket.on('error', releaseAllResources);
  webSocket.on('close', releaseAllResources);
}
