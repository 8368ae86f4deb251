import {
  COMPUTER_ADDRESS,
  createConnectedFixture,
  createSenderFixture,
  PHONE,
} from './sender-fixture';

test('cuts a long non-ASCII device name between characters', async () => {
  const { clock, settings, computer } = await createSenderFixture();
  settings.updateSettings({ deviceName: `Étude ♭7 鋼琴${'👩🏽‍🎤'.repeat(40)}` });

  computer.sendInvitation(PHONE);
  clock.advanceByMs(100);

  expect(computer.sessionPackets[0].name).toBe(`Étude ♭7 鋼琴${'👩🏽‍🎤'.repeat(3)}`);
});

test.each([
  ['whole', `Zoë’s ${'ピアノ🎹'.repeat(15)}`, `Zoë’s ${'ピアノ🎹'.repeat(15)}`],
  ['cut at 255 octets', '音'.repeat(400), '音'.repeat(85)],
  ['on one line', 'Studio\nB', 'Studio B'],
  ['as the address if it is missing', '', COMPUTER_ADDRESS],
])('shows the name of a computer %s', async (_, name, peerName) => {
  const { sender } = await createConnectedFixture({ computer: { name } });

  expect(sender.state.connection).toMatchObject({ status: 'connected', peerName });
});
