import { HOST_ADDRESS } from './jam-fixture';
import { createJamWithRawClient, FULL_LENGTH_ID } from './raw-client-fixture';

describe('a non-member', () => {
  test('makes no sound and gets no reply without a hello', async () => {
    const { host, client, advanceByMs } = await createJamWithRawClient();

    client.sendMessage({ t: 'note', ch: 1, n: 64, vel: 96 });
    client.sendMessage({ t: 'cc', ch: 1, n: 1, vel: 96 });
    await advanceByMs(200);

    expect(host.sound.events).toEqual([]);
    expect(client.receivedMessages).toEqual([]);
  });

  test('makes no sound with the notes of a refused hello', async () => {
    const { host, client, advanceByMs } = await createJamWithRawClient();
    host.jam.setLocked(true);

    client.sendMessage({ t: 'hello', activeNotes: [[1, 64, 96, 0]] });
    await advanceByMs(200);

    expect(host.sound.events).toEqual([]);
  });

  test('cannot take over, play as or end a guest with a guessable id', async () => {
    const { host, client, addRawClient, advanceByMs } = await createJamWithRawClient();
    client.sendMessage({ t: 'hello', from: 'g3' });
    const impersonator = await addRawClient();

    for (const t of ['hello', 'note', 'bye'])
      impersonator.sendMessage({ t, from: 'g3', n: 1, vel: 9 });
    client.sendMessage({ t: 'note', from: 'g3', n: 64, vel: 96 });
    await advanceByMs(200);

    expect(host.sound.getSoundingNotes()).toEqual([64]);
    expect(impersonator.receivedMessages).toEqual([]);
  });

  test('cannot play as or end a guest from the guest’s own address', async () => {
    const { host, guest, client, advanceByMs } = await createJamWithRawClient();
    client.network.setAddress(guest.address);

    for (const t of ['note', 'bye']) client.sendMessage({ t, from: FULL_LENGTH_ID, n: 1, vel: 9 });
    await advanceByMs(2);

    expect(host.sound.events).toEqual([]);
    expect(host.jam.state.guests).toHaveLength(1);
  });

  test('cannot kick a guest or change its session from the host’s own address', async () => {
    const { guest, client, guestAddress, hostPeerId, advanceByMs } = await createJamWithRawClient();
    client.network.setAddress(HOST_ADDRESS.address);
    const socket = await client.network.openSocket(47322, { onDatagram() {}, onError() {} });
    const sessionBefore = { ...guest.jam.state.session };

    for (const t of ['hello', 'kick', 'bye']) {
      for (const recipientId of [undefined, FULL_LENGTH_ID]) {
        const message = { v: 1, t, from: hostPeerId, recipientId, name: 'Impersonator', ch: 5 };
        socket.sendDatagram(new TextEncoder().encode(JSON.stringify(message)), guestAddress);
      }
    }
    await advanceByMs(2);

    expect(guest.jam.state).toMatchObject({ status: 'joined', session: sessionBefore });
  });

  test('cannot kick a guest from another address, even with the guest’s id', async () => {
    const { guest, client, guestAddress, guestPeerId, advanceByMs } =
      await createJamWithRawClient();

    for (const t of ['kick', 'bye'])
      client.sendMessage({ t, recipientId: guestPeerId }, guestAddress);
    await advanceByMs(10);

    expect(guest.jam.state.status).toBe('joined');
  });
});

describe('a guest’s id', () => {
  test('is not sent to another guest', async () => {
    const { client, guestPeerId, advanceByMs } = await createJamWithRawClient();

    client.sendMessage({ t: 'hello' });
    await advanceByMs(1000);

    expect(client.receivedMessages).not.toEqual([]);
    expect(JSON.stringify(client.receivedMessages)).not.toContain(guestPeerId);
  });

  test('is different for another host', async () => {
    const { guest, client, guestPeerId, advanceByMs } = await createJamWithRawClient();

    guest.jam.joinAddress(`10.0.0.3:${client.socket.port}`);
    await advanceByMs(10);

    expect(client.receivedMessages[0].from).toMatch(/^[0-9a-f]{32}$/);
    expect(client.receivedMessages[0].from).not.toBe(guestPeerId);
  });
});
