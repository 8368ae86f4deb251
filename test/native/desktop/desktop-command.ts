/** The first start builds the desktop app. */
export const DESKTOP_START_TIMEOUT_MS = 15 * 60_000;

/** `npm run desktop`, without the `NODE_ENV` that Jest sets. */
export const DESKTOP_COMMAND = [
  'env',
  '--unset=NODE_ENV',
  process.execPath,
  '--import=tsx',
  'desktop/node/main.ts',
];
