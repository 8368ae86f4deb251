import { createEmptyJam, createFullJam } from './jam-fixture';

/** The client sends only the seven required fields: no `seq`, no heartbeat, no note state. */
async function createJamWithMinimalClient() {
  const jam = await createEmptyJam();
  const client = await jam.addRawClient();
  async function sendMessages(...messages: object[]) {
    messages.forEach((message) => client.sendMessage(message));
    await jam.advanceByMs(5);
  }
  await sendMessages({ t: 'hello' });
  return { ...jam, client, sendMessages };
}

test('joins, and learns its channel from the reply', async () => {
  const { host, client } = await createJamWithMinimalClient();

  expect(host.jam.state.guests).toMatchObject([{ channel: 1, name: 'Guest 1', latencyMs: null }]);
  expect(client.receivedMessages).toMatchObject([{ v: 1, t: 'hello', ch: 1, n: 0, vel: 0 }]);
});

test('plays on the assigned channel, not on the one in its packet', async () => {
  const { host, sendMessages } = await createJamWithMinimalClient();

  await sendMessages({ t: 'note', ch: 2, n: 64, vel: 96 }, { t: 'note', ch: 0, n: 64, vel: 0 });

  expect(host.sound.events).toMatchObject([
    { type: 'noteOn', channel: 1, note: 64, velocity: 96, program: 0 },
    { type: 'noteOff', channel: 1, note: 64 },
  ]);
});

test('holds a note through a further hello and 9 s without a packet', async () => {
  const { host, sendMessages, advanceByMs } = await createJamWithMinimalClient();

  await sendMessages({ t: 'note', n: 64, vel: 96 }, { t: 'hello' });
  await advanceByMs(9000);

  expect(host.sound.getSoundingNotes()).toEqual([64]);
});

test('is dropped after 10 s without a packet, with its notes', async () => {
  const { host, client, sendMessages, advanceByMs } = await createJamWithMinimalClient();
  await sendMessages({ t: 'note', n: 64, vel: 96 });

  await advanceByMs(10_100);

  expect(host.sound.getSoundingNotes()).toEqual([]);
  expect(client.receivedMessages.at(-1)).toMatchObject({ t: 'kick', reason: 'timeout' });
});

test('has a note without a note-off ended after 30 s', async () => {
  const { host, sendMessages, advanceByMs } = await createJamWithMinimalClient();
  await sendMessages({ t: 'note', n: 64, vel: 96 });

  for (let index = 0; index < 7; index += 1) {
    await advanceByMs(4300);
    await sendMessages({ t: 'hello' });
  }

  expect(host.jam.state.guests).toHaveLength(1);
  expect(host.sound.getSoundingNotes()).toEqual([]);
});

test('sets its modulation with controller 1 only', async () => {
  const { host, sendMessages } = await createJamWithMinimalClient();

  await sendMessages({ t: 'cc', n: 1, vel: 70 }, { t: 'cc', n: 7, vel: 20 });

  expect(host.sound.getModulationValues()).toEqual([70]);
});

test.each([{ t: 'cc', n: 120 }, { t: 'cc', n: 123 }, { t: 'bye' }])(
  'ends its notes with %j',
  async (message) => {
    const { host, sendMessages } = await createJamWithMinimalClient();

    await sendMessages({ t: 'note', n: 64, vel: 96 }, message);

    expect(host.sound.events).toMatchObject([{ type: 'noteOn' }, { type: 'noteOff' }]);
  },
);

test('gets a kick with reason "full" as the ninth guest', async () => {
  const { addRawClient, advanceByMs } = await createFullJam();
  const client = await addRawClient();

  client.sendMessage({ t: 'hello', from: 'g9' });
  await advanceByMs(5);

  const kick = { v: 1, t: 'kick', recipientId: 'g9', reason: 'full' };
  expect(client.receivedMessages).toMatchObject([kick, kick, kick]);
});

test('keeps playing when its 32-bit sequence and timestamp wrap', async () => {
  const { host, sendMessages } = await createJamWithMinimalClient();

  await sendMessages(
    { t: 'note', n: 60, vel: 96, seq: 2 ** 32 - 1, ts: 2 ** 32 - 1 },
    { t: 'note', n: 62, vel: 96, seq: 0, ts: 0 },
    { t: 'note', n: 64, vel: 96, seq: 2 ** 32 - 2, ts: 2 ** 32 - 2 },
  );

  expect(host.sound.getPlayedNotes()).toEqual([60, 62]);
});
