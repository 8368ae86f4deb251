import { createServices } from '../../src/services/create-services';
import { createFakePlatform, type FakePlatformOverrides } from '../fakes/fake-platform';
import { flushPromises } from '../fakes/flush-promises';

export type ServicesFixture = Awaited<ReturnType<typeof launchServices>>;

/** All the services on a fake phone, without waiting for the database. */
export async function launchServices(overrides?: FakePlatformOverrides) {
  const device = await createFakePlatform(overrides);
  const services = createServices(device.platform);
  const { instrument, recordings } = services;
  return {
    ...device,
    ...services,
    playCell(cellIndex: number, durationMs: number) {
      instrument.strip.pressCell('finger', { cellIndex, modulation: 0 }, 100);
      device.clock.advanceByMs(durationMs);
      instrument.releaseInput('finger');
    },
    /** Returns the start of each note of the latest recording, in milliseconds. */
    async readOnsetTimesMs() {
      const { notes } = await recordings.library.loadSequence(
        recordings.library.state.recordings[0].id,
      );
      return notes.map(({ timeMs }) => timeMs);
    },
  };
}

/** The services of a user who has finished the tour, ready to play. */
export async function createServicesFixture(overrides?: FakePlatformOverrides) {
  const fixture = await launchServices(overrides);
  await fixture.settingsRestored;
  fixture.tour.finishTour();
  await flushPromises();
  return fixture;
}
