import type { SocketAddress } from '../../src/network/network-platform';

/** A datagram as a binary WebSocket frame, in either direction. */
export interface DatagramFrame {
  socketId: number;
  remote: SocketAddress;
  data: Uint8Array;
}

// Layout: socket id (4 bytes), port (2), address length (1), address as UTF-8, payload.
const PORT_OFFSET = 4;
const ADDRESS_LENGTH_OFFSET = 6;
const ADDRESS_OFFSET = 7;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

/** Returns null if the port or the address does not fit its field. */
export function encodeDatagramFrame(frame: DatagramFrame): Uint8Array<ArrayBuffer> | null {
  const { socketId, remote, data } = frame;
  const addressBytes = textEncoder.encode(remote.address);
  if (addressBytes.length > 0xff || (remote.port & 0xffff) !== remote.port) return null;
  const dataOffset = ADDRESS_OFFSET + addressBytes.length;
  const bytes = new Uint8Array(dataOffset + data.length);
  const view = new DataView(bytes.buffer);
  view.setUint32(0, socketId);
  view.setUint16(PORT_OFFSET, remote.port);
  view.setUint8(ADDRESS_LENGTH_OFFSET, addressBytes.length);
  bytes.set(addressBytes, ADDRESS_OFFSET);
  bytes.set(data, dataOffset);
  return bytes;
}

/** Returns null if `bytes` ends inside the header. The payload is a view of `bytes`. */
export function decodeDatagramFrame(bytes: Uint8Array): DatagramFrame | null {
  if (bytes.length < ADDRESS_OFFSET) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const dataOffset = ADDRESS_OFFSET + view.getUint8(ADDRESS_LENGTH_OFFSET);
  if (bytes.length < dataOffset) return null;
  return {
    socketId: view.getUint32(0),
    remote: {
      address: textDecoder.decode(bytes.subarray(ADDRESS_OFFSET, dataOffset)),
      port: view.getUint16(PORT_OFFSET),
    },
    data: bytes.subarray(dataOffset),
  };
}
