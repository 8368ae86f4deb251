import { act, renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import { ServicesContext } from '../../src/screens/services-context';
import { createServices } from '../../src/services/create-services';
import type { Settings } from '../../src/settings/settings-schema';
import { createFakePlatform, type FakePlatformOverrides } from '../fakes/fake-platform';

export const LANDSCAPE_PHONE = { width: 844, height: 390 };
export const PORTRAIT_PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

interface RenderAppOptions {
  initialUrl?: string;
  windowSize?: { width: number; height: number };
  /** Applied as the user's choices. The default skips the tour. */
  settings?: Partial<Settings>;
  platform?: FakePlatformOverrides;
}

export function setWindowSize(windowSize: { width: number; height: number }) {
  const metrics = { ...windowSize, scale: 3, fontScale: 1 };
  Dimensions.set({ window: metrics, screen: metrics });
}

/** Renders the real routes, screens and services on a fake phone. */
export async function renderApp(options: RenderAppOptions = {}) {
  const {
    initialUrl = '/',
    windowSize = LANDSCAPE_PHONE,
    settings = { tourCompleted: true },
  } = options;
  const device = await createFakePlatform(options.platform);
  const services = createServices(device.platform);
  await services.settingsRestored;
  services.settings.updateSettings(settings);
  setWindowSize(windowSize);

  const view = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });

  /** Advances virtual time, and lets promises and renders finish. */
  async function advanceByMs(durationMs: number) {
    await act(async () => device.clock.advanceByMs(durationMs));
  }
  await advanceByMs(0);

  return { ...device, services, view, advanceByMs };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
