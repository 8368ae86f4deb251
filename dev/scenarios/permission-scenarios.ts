import { createConnectionScenario } from './connection-steps';
import { waitUntil, type Scenario, type Simulation } from './scenario';

async function requestAccess({ services: { connections } }: Simulation): Promise<void> {
  connections.selectMode('join');
  connections.acceptExplanation();
}

export const PERMISSION_SCENARIOS: Record<string, Scenario> = {
  'connections-off': createConnectionScenario(undefined),
  'connections-resume': createConnectionScenario(async ({ services }) =>
    services.settings.updateSettings({ connectionMode: 'join' }),
  ),
  'permission-explanation': createConnectionScenario(async ({ services }) =>
    services.connections.selectMode('join'),
  ),
  'permission-prompt': createConnectionScenario(requestAccess, {
    requestAccess: () => new Promise(() => {}),
  }),
  'permission-denied': createConnectionScenario(async (simulation) => {
    simulation.appDevice.setAccessAnswer('denied');
    await requestAccess(simulation);
    await waitUntil(() => simulation.services.connections.state.accessRequest?.status === 'denied');
  }),
};
