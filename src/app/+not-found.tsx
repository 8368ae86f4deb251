import { useFocusEffect } from 'expo-router';
import { returnToPlay } from '../ui/sheet-navigation';

/** The router's own page would replace the root layout, which alone hides the splash screen. */
export default function NotFoundRoute(): null {
  useFocusEffect(returnToPlay);
  return null;
}
