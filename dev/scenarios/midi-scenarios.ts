import { getElement } from '../../src/base/get-element';
import type { MidiConnection, MidiSender } from '../../src/network/rtp-midi/midi-sender-types';
import { createConnectionScenario, NETWORK_FAULTS, turnModeOn } from './connection-steps';
import { waitUntil, type Scenario, type Simulation } from './scenario';

function waitForStatus(sender: MidiSender, status: MidiConnection['status']): Promise<void> {
  return waitUntil(() => sender.state.connection.status === status);
}

async function startSender(simulation: Simulation): Promise<MidiSender> {
  await turnModeOn(simulation, 'midi');
  const { sender } = simulation.services.connections.midiState;
  if (!sender) throw new Error('midiState.sender is null in the midi mode');
  await waitUntil(() => sender.state.connection.status !== 'closed');
  return sender;
}

async function inviteComputer(simulation: Simulation): Promise<MidiSender> {
  const sender = await startSender(simulation);
  await waitUntil(() => sender.state.computers.length > 0);
  sender.connectToComputer(getElement(sender.state.computers, 0));
  return sender;
}

function createInvitationScenario(
  answer: 'OK' | 'NO' | 'none',
  status: MidiConnection['status'],
): Scenario {
  return createConnectionScenario(async (simulation) => {
    await simulation.addComputer(answer);
    await waitForStatus(await inviteComputer(simulation), status);
  });
}

const runSender = async (simulation: Simulation): Promise<void> =>
  void (await startSender(simulation));

export const MIDI_SCENARIOS: Record<string, Scenario> = {
  'midi-waiting': createConnectionScenario(runSender),
  'midi-computers': createConnectionScenario(async (simulation) => {
    await simulation.addComputer();
    await simulation.addComputer('NO', 'Classroom PC');
    const sender = await startSender(simulation);
    await waitUntil(() => sender.state.computers.length === 2);
  }),
  'midi-connecting': createInvitationScenario('none', 'connecting'),
  'midi-connected': createInvitationScenario('OK', 'connected'),
  'midi-refused': createInvitationScenario('NO', 'refused'),
  'midi-unanswered': createInvitationScenario('none', 'unanswered'),
  'midi-lost': createConnectionScenario(async (simulation) => {
    const computerDevice = await simulation.addComputer();
    const sender = await inviteComputer(simulation);
    await waitForStatus(sender, 'connected');
    computerDevice.setOnline(false);
    await waitForStatus(sender, 'lost');
  }),
  'midi-no-network': createConnectionScenario(runSender, NETWORK_FAULTS.noAddress),
  'midi-socket-failed': createConnectionScenario(runSender, NETWORK_FAULTS.socket),
};
