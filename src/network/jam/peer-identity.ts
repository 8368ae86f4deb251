import type { SocketAddress } from '../network-platform';

const PEER_ID_BYTE_COUNT = 16;

/** Must be cryptographically secure: a guest's id is its only credential. */
export type RandomBytesSource = (byteCount: number) => Uint8Array;

export function createPeerId(getRandomBytes: RandomBytesSource): string {
  const bytes = getRandomBytes(PEER_ID_BYTE_COUNT);
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** A shorter id, such as "g3", can be guessed, so it is valid only from the address it joined from. */
export function isFullLengthPeerId(peerId: string): boolean {
  return peerId.length >= PEER_ID_BYTE_COUNT * 2;
}

export function isSameAddress(first: SocketAddress, second: SocketAddress): boolean {
  return first.port === second.port && first.address === second.address;
}
