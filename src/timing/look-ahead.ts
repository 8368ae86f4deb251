/** How far ahead patterns reach the audio clock; JavaScript can block for almost this long. */
export const LOOK_AHEAD_MS = 500;

/** How often a running pattern refills its look-ahead. */
export const REFILL_INTERVAL_MS = 25;

/** A pattern that no touch starts begins this far ahead, so its first step is as exact as the rest. */
export const START_DELAY_MS = 60;
