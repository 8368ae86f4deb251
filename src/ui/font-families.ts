import { Platform } from 'react-native';
import { fonts } from './tokens';

/** A phone sets a script that the font lacks in its system font. A browser would use a serif. */
const FALLBACK = Platform.OS === 'web' ? ', system-ui, sans-serif' : '';

export const REGULAR_FONT_FAMILY = fonts.regular + FALLBACK;
export const BOLD_FONT_FAMILY = fonts.bold + FALLBACK;
