import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const SETTING_READERS = {
  screenReaderChanged: () => AccessibilityInfo.isScreenReaderEnabled(),
  reduceMotionChanged: () => AccessibilityInfo.isReduceMotionEnabled(),
};

/** Follows the system setting whose changes `eventName` reports. */
export function useAccessibilitySetting(eventName: keyof typeof SETTING_READERS): boolean {
  const [isEnabled, setEnabled] = useState(false);
  useEffect(() => {
    void SETTING_READERS[eventName]().then(setEnabled);
    // react-native-web returns no subscription for the screen reader, which a browser cannot detect.
    const subscription = AccessibilityInfo.addEventListener(eventName, setEnabled);
    return () => subscription?.remove();
  }, [eventName]);
  return isEnabled;
}
