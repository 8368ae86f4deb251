import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONT_ASSETS } from '../ui/font-assets';
import { useServices } from './services-context';

/** A database that neither opens nor fails must not keep the instrument from appearing. */
const SETTINGS_TIMEOUT_MS = 5000;

/** Returns whether the fonts and the stored settings have loaded, or failed to. */
export function useAppReady(): boolean {
  const { platform, settingsRestored } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [areSettingsReady, setSettingsReady] = useState(false);

  useEffect(() => {
    void settingsRestored.then(() => setSettingsReady(true));
    return platform.clock.startTimeout(() => setSettingsReady(true), SETTINGS_TIMEOUT_MS);
  }, [platform, settingsRestored]);

  return (areFontsLoaded || fontError !== null) && areSettingsReady;
}
