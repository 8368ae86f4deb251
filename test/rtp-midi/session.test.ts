import {
  COMPUTER_ADDRESS,
  createConnectedFixture,
  createSenderFixture,
  PHONE,
} from './sender-fixture';
import { startSimulatedComputer } from './simulated-computer';

const CONNECTED = { status: 'connected', peerName: 'Studio', latencyMs: 1 };

function listPackets(computer, command) {
  return computer.sessionPackets.filter((packet) => packet.command === command);
}

describe('as responder', () => {
  test('accepts an invitation and shows the name and latency', async () => {
    const { clock, network, sender, computer } = await createSenderFixture();
    network.setLinkModel(() => [7]);

    computer.sendInvitation(PHONE);
    clock.advanceByMs(100);

    expect(sender.state.connection).toEqual({ ...CONNECTED, latencyMs: 7 });
  });

  test('answers a repeated invitation without interrupting a held note', async () => {
    const { clock, computer, player } = await createConnectedFixture();
    player.pressNote(60);

    computer.sendInvitation(PHONE, 1);
    clock.advanceByMs(100);

    expect(listPackets(computer, 'OK')).toHaveLength(4);
    expect(computer.takeCommands()).toEqual(['on 60 100']);
  });

  test('replaces the session when the same computer invites with a new token', async () => {
    const { clock, sender, computer, player } = await createConnectedFixture();
    player.pressNote(60);

    computer.sendInvitation(PHONE, 2);
    clock.advanceByMs(1000);
    player.pressNote(62);
    clock.advanceByMs(1);

    expect(sender.state.connection).toEqual(CONNECTED);
    expect(computer.getSoundingNotes()).toEqual([62]);
  });

  test.each([
    ['another computer', '10.0.0.4'],
    ['another program on the same computer', COMPUTER_ADDRESS],
  ])('rejects a second inviter: %s', async (_, address) => {
    const { clock, network, sender, computerDevice } = await createConnectedFixture();
    const device = address === COMPUTER_ADDRESS ? computerDevice : network.addDevice(address);
    const inviter = await startSimulatedComputer(device, { name: 'Laptop' });

    inviter.sendInvitation(PHONE, 77);
    clock.advanceByMs(100);

    expect(inviter.sessionPackets).toMatchObject([{ command: 'NO', token: 77 }]);
    expect(sender.state.connection).toEqual(CONNECTED);
  });

  test('times out if the computer never invites the data port', async () => {
    const { clock, network, sender, computer } = await createSenderFixture();
    network.setLinkModel(({ destination }) => (destination.port === 5005 ? [] : [1]));

    computer.sendInvitation(PHONE);
    clock.advanceByMs(12_001);

    expect(sender.state.connection).toEqual({ status: 'unanswered', peerName: 'Studio' });
  });

  test('returns to waiting when the computer ends the session', async () => {
    const { clock, sender, computer } = await createConnectedFixture();

    computer.endSession();
    clock.advanceByMs(1);

    expect(sender.state.connection).toEqual({ status: 'waiting' });
  });
});

describe('as initiator', () => {
  test('connects to a listed computer', async () => {
    const { clock, sender } = await createSenderFixture();

    sender.connectToComputer(sender.state.computers[0]);
    expect(sender.state.connection).toEqual({ status: 'connecting', peerName: 'Studio' });

    clock.advanceByMs(100);
    expect(sender.state.connection).toEqual(CONNECTED);
  });

  test('connects to a typed address and learns the name', async () => {
    const { clock, sender } = await createSenderFixture();

    sender.connectToAddress(' 10.0.0.3 ');
    clock.advanceByMs(100);

    expect(sender.state.connection).toEqual(CONNECTED);
  });

  test.each([
    ['studio', /four numbers/],
    [PHONE.address, /this device’s address/],
  ])('explains why it cannot connect to %p', async (input, message) => {
    const { sender } = await createSenderFixture();

    const result = sender.connectToAddress(input);

    expect(result).toEqual({ isValid: false, message: expect.stringMatching(message) });
    expect(sender.state.connection).toEqual({ status: 'waiting' });
  });

  test('does not accept its own invitation', async () => {
    const { clock, sender } = await createSenderFixture();

    sender.connectToComputer({ name: 'Loopback', addresses: [PHONE.address], port: PHONE.port });
    clock.advanceByMs(100);

    expect(sender.state.connection.status).toBe('refused');
  });

  test('tries the next address when the first does not answer', async () => {
    const { clock, sender } = await createSenderFixture();
    const addresses = ['10.9.9.9', COMPUTER_ADDRESS];

    sender.connectToComputer({ name: 'Studio', addresses, port: 5004 });
    clock.advanceByMs(1100);

    expect(sender.state.connection).toEqual(CONNECTED);
  });

  test('stops inviting after NO', async () => {
    const { clock, sender, computer } = await createSenderFixture({ computer: { answer: 'NO' } });

    sender.connectToComputer(sender.state.computers[0]);
    clock.advanceByMs(20_000);

    expect(sender.state.connection).toEqual({ status: 'refused', peerName: 'Studio' });
    expect(listPackets(computer, 'IN')).toHaveLength(1);
  });

  test('times out after 12 unanswered invitations', async () => {
    const { clock, sender, computer } = await createSenderFixture({ computer: { answer: 'none' } });

    sender.connectToComputer(sender.state.computers[0]);
    clock.advanceByMs(12_000);

    expect(sender.state.connection).toEqual({ status: 'unanswered', peerName: 'Studio' });
    expect(listPackets(computer, 'IN')).toHaveLength(12);
  });

  test('retries the computer that did not answer', async () => {
    const { clock, sender, computerDevice } = await createSenderFixture();
    computerDevice.setOnline(false);
    sender.connectToComputer(sender.state.computers[0]);
    clock.advanceByMs(12_000);
    computerDevice.setOnline(true);

    sender.retryConnection();
    clock.advanceByMs(100);

    expect(sender.state.connection).toEqual(CONNECTED);
  });

  test('cancels an invitation on disconnect', async () => {
    const { clock, sender, computer } = await createSenderFixture({ computer: { answer: 'none' } });
    sender.connectToComputer(sender.state.computers[0]);

    sender.disconnectPeer();
    clock.advanceByMs(20_000);

    expect(sender.state.connection).toEqual({ status: 'waiting' });
    expect(listPackets(computer, 'IN')).toHaveLength(1);
  });

  test('silences the first computer when it connects to a second', async () => {
    const { clock, network, sender, computer, player } = await createConnectedFixture();
    await startSimulatedComputer(network.addDevice('10.0.0.4'), { name: 'Laptop' });
    player.pressNote(60);

    sender.connectToAddress('10.0.0.4');
    clock.advanceByMs(300);

    expect(sender.state.connection).toEqual({ ...CONNECTED, peerName: 'Laptop' });
    expect(computer.getSoundingNotes()).toEqual([]);
    expect(computer.hasSession()).toBe(false);
  });
});
