import { createConnectedFixture, createSenderFixture } from './sender-fixture';

const MINUTE_MS = 60_000;

function listClockPackets(computer, count) {
  return computer.sessionPackets.filter((packet) => packet.count === count);
}

test('synchronises often at first, then every 5 s', async () => {
  const { clock, network, sender, computer } = await createSenderFixture();
  network.setLinkModel(() => [0]);

  sender.connectToComputer(sender.state.computers[0]);
  clock.advanceByMs(20_000);

  const timesMs = listClockPackets(computer, 0).map(({ timestamps }) => Number(timestamps[0]) / 10);
  expect(timesMs).toEqual([0, 500, 1000, 2500, 4000, 5500, 7000, 8500, 13_500, 18_500]);
});

test('completes its exchange with the timestamps of both sides', async () => {
  const { computer } = await createConnectedFixture();

  expect(listClockPackets(computer, 2)[0].timestamps).toEqual([0n, 2n, 20n]);
});

test('echoes all 64 bits of the timestamp of a request', async () => {
  const { clock, computer } = await createConnectedFixture();

  computer.requestClockExchange(2n ** 64n - 1n);
  clock.advanceByMs(2);

  expect(listClockPackets(computer, 1).at(-1).timestamps[0]).toBe(2n ** 64n - 1n);
});

test('is still connected and playing after 30 idle minutes', async () => {
  const { clock, sender, computer, player } = await createConnectedFixture();

  clock.advanceByMs(30 * MINUTE_MS);
  player.pressNote(60);
  clock.advanceByMs(1);

  expect(sender.state.connection.status).toBe('connected');
  expect(computer.takeCommands()).toEqual(['on 60 100']);
});

test('stays connected to an initiator that never answers and synchronises once a minute', async () => {
  const { clock, computer, player } = await createConnectedFixture({
    computer: { ignoresClockRequests: true },
  });
  player.pressNote(60);

  clock.startInterval(() => computer.requestClockExchange(), MINUTE_MS);
  clock.advanceByMs(10 * MINUTE_MS);

  expect(computer.takeCommands()).toEqual(['on 60 100']);
});

test('does not lose the computer while JavaScript is blocked', async () => {
  const { clock, computer, player } = await createConnectedFixture();
  player.pressNote(60);

  clock.blockForMs(MINUTE_MS);
  clock.advanceByMs(1000);

  expect(computer.takeCommands()).toEqual(['on 60 100']);
});

test('reports no connection to a computer that never synchronises', async () => {
  const { clock, sender } = await createSenderFixture({ computer: { ignoresClockRequests: true } });

  sender.connectToComputer(sender.state.computers[0]);
  clock.advanceByMs(6000);

  expect(sender.state.connection).toEqual({ status: 'unanswered', peerName: 'Studio' });
});
