import type { Datagram, NetworkPlatform } from '../../src/network/network-platform';

const POLL_INTERVAL_MS = 5;
/** Far above any stall of a busy machine, and below the test timeout, which names no condition. */
const TIMEOUT_MS = 60_000;

export async function waitUntil(isDone: () => boolean | Promise<boolean>) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isDone())) {
    if (Date.now() > deadlineMs) throw new Error(`Timeout of ${TIMEOUT_MS} ms for ${isDone}`);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

/** Opens a socket that keeps what its handlers receive. */
export async function openRecordingSocket(network: NetworkPlatform, port = 0) {
  const datagrams: Datagram[] = [];
  const errors: Error[] = [];
  const socket = await network.openSocket(port, {
    onDatagram: (datagram) => datagrams.push(datagram),
    onError: (error) => errors.push(error),
  });
  return {
    ...socket,
    datagrams,
    errors,
    /** Resolves with every payload so far, once there are at least `count`. */
    async waitForPayloads(count: number) {
      await waitUntil(() => datagrams.length >= count);
      return datagrams.map((datagram) => [...datagram.data]);
    },
  };
}
