import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function acquirePhoneWakeLock(): () => void {
  const tag = randomUUID();
  // Android rejects both calls while it has no activity, and then there is no screen to keep on.
  activateKeepAwakeAsync(tag).catch(console.warn);
  return () => void deactivateKeepAwake(tag).catch(console.warn);
}
