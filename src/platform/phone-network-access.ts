import { AppState, Platform } from 'react-native';
import Zeroconf from 'react-native-zeroconf';

type AccessStatus = 'granted' | 'denied' | 'unknown';

/** `_theory-probe._tcp` in NSBonjourServices. */
const PROBE_SERVICE_TYPE = 'theory-probe';
const PROBE_TIMEOUT_SECONDS = 3;

async function checkAccess(): Promise<AccessStatus> {
  const zeroconf = new Zeroconf();
  try {
    return await zeroconf.checkLocalNetworkAccess({
      type: PROBE_SERVICE_TYPE,
      timeout: PROBE_TIMEOUT_SECONDS,
    });
  } finally {
    zeroconf.removeDeviceListeners();
  }
}

function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * iOS has no call that reads the permission, and its probe also times out as `denied` while the
 * prompt is still open. The prompt makes the app inactive, so an interrupted probe is repeated.
 */
async function probeUntilAnswered(): Promise<AccessStatus> {
  await waitUntilActive();
  let wasInterrupted = false;
  const subscription = AppState.addEventListener('change', () => (wasInterrupted = true));
  const status = await checkAccess().finally(() => subscription.remove());
  return status !== 'granted' && wasInterrupted ? probeUntilAnswered() : status;
}

export async function requestLocalNetworkAccess(): Promise<'granted' | 'denied'> {
  // Android's check waits for the answer itself, and a second check would prompt again.
  const status = await (Platform.OS === 'ios' ? probeUntilAnswered() : checkAccess());
  // `unknown` means that the probe met no refusal, as when Wi-Fi is off.
  return status === 'denied' ? 'denied' : 'granted';
}
