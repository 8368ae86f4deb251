import { createEmitter, type Subscribe } from '../../src/base/emitter';
import type { Clock } from '../../src/timing/clock';
import type { BridgeReply, BridgeRequest } from '../bridge/bridge-messages';
import {
  decodeDatagramFrame,
  encodeDatagramFrame,
  type DatagramFrame,
} from '../bridge/datagram-frame';

export interface RequestHandlers {
  onReply?: (reply: BridgeReply) => void;
  onDatagram?: (frame: DatagramFrame) => void;
  /** The request failed or the connection closed. No handler is called afterwards. */
  onError: (error: Error) => void;
}

export interface BridgeConnection {
  createId: () => number;
  /** While the connection is down, the request waits for the next attempt and fails with it. */
  startRequest: (request: BridgeRequest, handlers: RequestHandlers) => void;
  /** Idempotent. Releases what the request holds in the Node process. */
  endRequest: (id: number) => void;
  sendDatagram: (frame: DatagramFrame) => void;
  subscribeToConnection: Subscribe<boolean>;
}

const RECONNECT_DELAY_MS = 1000;

/** Keeps a WebSocket to the Node process open and routes its frames to their requests. */
export function openBridgeConnection(clock: Clock, url: string): BridgeConnection {
  const handlersById = new Map<number, RequestHandlers>();
  const queuedMessages: string[] = [];
  const connectionEmitter = createEmitter<boolean>();
  /** Null until the first attempt ends. */
  let isConnected: boolean | null = null;
  let nextId = 0;
  let webSocket = openWebSocket();

  function setConnected(value: boolean): void {
    if (isConnected === value) return;
    isConnected = value;
    connectionEmitter.emit(value);
  }

  function failRequest(id: number, message: string): void {
    const handlers = handlersById.get(id);
    handlersById.delete(id);
    handlers?.onError(new Error(message));
  }

  function handleMessage({ data }: MessageEvent<string | ArrayBuffer>): void {
    if (typeof data !== 'string') {
      const frame = decodeDatagramFrame(new Uint8Array(data));
      if (frame) handlersById.get(frame.socketId)?.onDatagram?.(frame);
      return;
    }
    const reply: BridgeReply = JSON.parse(data);
    if (reply.type === 'error') failRequest(reply.id, reply.message);
    else handlersById.get(reply.id)?.onReply?.(reply);
  }

  function handleOpen(): void {
    queuedMessages.splice(0).forEach((message) => webSocket.send(message));
    setConnected(true);
  }

  function handleClose(): void {
    const failedIds = [...handlersById.keys()];
    queuedMessages.length = 0;
    clock.startTimeout(() => (webSocket = openWebSocket()), RECONNECT_DELAY_MS);
    setConnected(false);
    failedIds.forEach((id) => failRequest(id, `The Node process at ${url} is not connected`));
  }

  function openWebSocket(): WebSocket {
    const socket = new WebSocket(url);
    socket.binaryType = 'arraybuffer';
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    return socket;
  }

  function sendRequest(request: BridgeRequest): void {
    const message = JSON.stringify(request);
    if (isConnected) webSocket.send(message);
    else queuedMessages.push(message);
  }

  return {
    createId: () => nextId++,
    startRequest(request, handlers) {
      handlersById.set(request.id, handlers);
      sendRequest(request);
    },
    endRequest(id) {
      if (handlersById.delete(id)) sendRequest({ type: 'release', id });
    },
    sendDatagram(frame) {
      if (!isConnected || !handlersById.has(frame.socketId)) return;
      const bytes = encodeDatagramFrame(frame);
      if (bytes) webSocket.send(bytes);
    },
    subscribeToConnection(listener) {
      if (isConnected !== null) listener(isConnected);
      return connectionEmitter.subscribe(listener);
    },
  };
}
