import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { ServicesContext } from '../screens/services-context';
import { createServices, type Services } from '../services/create-services';
import type { Platform } from '../services/platform';

const routes = require.context('../app');

/** Starts the app on `platform`. `overlay` is drawn above every screen. */
export function startApp(platform: Platform, overlay?: ReactNode): Services {
  void SplashScreen.preventAutoHideAsync();
  const services = createServices(platform);

  function App(): ReactElement {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
        {overlay}
      </ServicesContext>
    );
  }

  registerRootComponent(App);
  return services;
}
