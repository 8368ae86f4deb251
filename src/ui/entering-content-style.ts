import type { ViewStyle } from 'react-native';

/**
 * For the content of a view with an `entering` animation. In a browser, Reanimated hides that view
 * until a later frame, and hidden content cannot take the focus. Phones have no such style.
 */
export const ENTERING_CONTENT_STYLE: ViewStyle & { visibility: 'visible' } = {
  visibility: 'visible',
};
