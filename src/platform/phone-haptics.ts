import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function playPhoneHapticTick(): void {
  // On Android `selectionAsync` buzzes the motor for 50 ms, which is too long for a slide.
  const tick =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync();
  tick.catch(console.warn);
}
