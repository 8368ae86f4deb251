import { SHEET_TRANSITION_MS } from './sheet-layout';

// CSS animations for an `Animated.View`. In a browser, an `entering` animation would hide the view
// until a later frame, and a hidden view cannot take the focus.

export const FADE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 140,
};

/** It moves vertically: in a browser, a slider reads its x position once, on mount. */
export const SHEET_ENTRANCE = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: 25 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: SHEET_TRANSITION_MS,
};
