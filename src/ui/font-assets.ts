import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import type { FontSource } from 'expo-font';
import { fonts } from './tokens';

/** For expo-font's `useFonts`. */
export const FONT_ASSETS: Record<string, FontSource> = {
  [fonts.regular]: Figtree_500Medium,
  [fonts.bold]: Figtree_700Bold,
  [fonts.numeral]: Fraunces_600SemiBold,
  [fonts.accidentals]: require('./fonts/accidentals.ttf'),
};
