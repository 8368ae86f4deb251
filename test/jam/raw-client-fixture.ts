import { createJam, HOST_ADDRESS, parseDatagram } from './jam-fixture';

export const FULL_LENGTH_ID = 'a'.repeat(32);

/** As `createJam`, with a raw client that has not joined, and what an eavesdropper would learn. */
export async function createJamWithRawClient() {
  const jam = await createJam();
  const traffic = jam.captureTraffic();
  await jam.advanceByMs(100);
  jam.setLinkModel(() => [1]);
  const hostHello = traffic.find(({ source }) => source.address === HOST_ADDRESS.address)!;
  return {
    ...jam,
    client: await jam.addRawClient(),
    guestAddress: hostHello.destination,
    hostPeerId: parseDatagram(hostHello).from,
    guestPeerId: parseDatagram(hostHello).recipientId,
  };
}
