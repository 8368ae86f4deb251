import { createConnectedFixture, createSenderFixture, PHONE } from './sender-fixture';

describe.each(['disconnectPeer', 'suspendSender', 'stopSender'])('%s', (functionName) => {
  test('sends the note-offs, modulation 0 and All Notes Off, then BY', async () => {
    const { clock, sender, computer, player } = await createConnectedFixture();
    player.setModulation(80);
    [60, 64, 64, 67, 71, 74].forEach((note) => player.pressNote(note));
    clock.advanceByMs(1);
    computer.takeCommands();

    sender[functionName]();
    clock.advanceByMs(251);

    expect(computer.takeCommands()).toEqual([
      ...['off 60', 'off 64', 'off 67', 'off 71', 'off 74', 'cc 1 0'],
      ...Array(4).fill('cc 123 0'),
    ]);
    expect(computer.hasSession()).toBe(false);
  });

  test.each([{ ignoresJournal: true }, { ignoresAllNotesOff: true }])(
    'silences the computer before any timer runs, though a packet is lost: %p',
    async (options) => {
      const fixture = await createConnectedFixture({ computer: options });
      const { clock, sender, computer, player, dropNextPhonePackets } = fixture;
      player.pressNote(60);

      dropNextPhonePackets(1);
      sender[functionName]();
      clock.advanceByMs(1);

      expect(computer.getSoundingNotes()).toEqual([]);
    },
  );

  test.each([{ ignoresJournal: true }, { ignoresAllNotesOff: true }])(
    'silences the computer through a 150 ms burst of loss: %p',
    async (options) => {
      const { clock, phone, sender, computer, player } = await createConnectedFixture({
        computer: options,
      });
      player.pressNote(60);

      phone.setOnline(false);
      sender[functionName]();
      clock.advanceByMs(150);
      phone.setOnline(true);
      clock.advanceByMs(150);

      expect(computer.getSoundingNotes()).toEqual([]);
    },
  );

  test('sends no note that is played afterwards', async () => {
    const { clock, sender, computer, player } = await createConnectedFixture();

    sender[functionName]();
    player.pressNote(60);
    clock.advanceByMs(1000);

    expect(computer.takeCommands()).not.toContain('on 60 100');
  });
});

test('has no open port and no timer once stopped, even if resumed', async () => {
  const { clock, phone, sender, settlePorts } = await createConnectedFixture();

  const stopping = sender.stopSender();
  sender.resumeSender();
  await settlePorts();
  await stopping;

  expect(phone.getOpenPorts()).toEqual([]);
  expect(clock.getTimerCount()).toBe(0);
});

test('closes its ports while suspended', async () => {
  const { phone, sender, settlePorts } = await createConnectedFixture();

  sender.suspendSender();
  await settlePorts();

  expect(phone.getOpenPorts()).toEqual([]);
  expect(sender.state).toMatchObject({ port: null, connection: { status: 'closed' } });
});

test('accepts no invitation while its last session drains for a suspension', async () => {
  const { clock, sender, computer } = await createConnectedFixture();

  sender.suspendSender();
  computer.sendInvitation(PHONE);
  clock.advanceByMs(100);

  expect(sender.state.connection).toEqual({ status: 'closed' });
});

test('reconnects on the same port when it resumes at once', async () => {
  const { sender, settlePorts } = await createConnectedFixture();

  sender.suspendSender();
  sender.resumeSender();
  await settlePorts();

  expect(sender.state).toMatchObject({ port: 5004, connection: { status: 'connected' } });
});

test('does not reconnect on resume to a computer that the user disconnected', async () => {
  const { sender, settlePorts } = await createConnectedFixture();
  sender.disconnectPeer();

  sender.suspendSender();
  sender.resumeSender();
  await settlePorts();

  expect(sender.state.connection).toEqual({ status: 'waiting' });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'closes the ports if stopped %i microtasks into opening them',
  async (microtaskCount) => {
    const { phone, sender, settlePorts } = await createSenderFixture();
    sender.suspendSender();
    await settlePorts();
    sender.resumeSender();
    for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();

    await sender.stopSender();

    expect(phone.getOpenPorts()).toEqual([]);
    expect(sender.state.connection).toEqual({ status: 'closed' });
  },
);

const RECONNECTIONS = {
  'the user': ({ sender }) => {
    sender.disconnectPeer();
    sender.connectToComputer(sender.state.computers[0]);
  },
  'the computer': ({ computer }) => {
    computer.endSession();
    computer.sendInvitation(PHONE);
  },
  backgrounding: ({ sender }) => {
    sender.suspendSender();
    sender.resumeSender();
  },
};

test.each(Object.keys(RECONNECTIONS))(
  'plays after each of 50 reconnections by %s',
  async (cause) => {
    const fixture = await createConnectedFixture();
    const { clock, computer, player, settlePorts } = fixture;
    const initialTimerCount = clock.getTimerCount();

    for (let note = 30; note < 80; note += 1) {
      RECONNECTIONS[cause](fixture);
      await settlePorts();
      player.pressNote(note);
      clock.advanceByMs(1);
      expect(computer.getSoundingNotes()).toEqual([note]);
    }

    expect(clock.getTimerCount()).toBe(initialTimerCount);
  },
);
