/** Keeps the browser from contacting its vendor. */
export const OFFLINE_BROWSER_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-breakpad',
  '--disable-component-update',
  '--disable-domain-reliability',
  '--disable-sync',
  '--no-pings',
];

export function getWindowArguments(
  url: string,
  profileDirectory: string,
  isRoot: boolean,
): string[] {
  return [
    `--app=${url}`,
    `--user-data-dir=${profileDirectory}`,
    '--window-size=1180,820',
    '--autoplay-policy=no-user-gesture-required',
    '--no-first-run',
    '--no-default-browser-check',
    '--hide-crash-restore-bubble',
    '--disable-extensions',
    // MediaRouter searches the local network for screens to cast to.
    '--disable-features=MediaRouter,Translate',
    // The profile holds no secret, so the browser need not ask for the system keychain.
    '--password-store=basic',
    '--use-mock-keychain',
    // A minimised jam host must keep sending heartbeats and scheduling notes.
    '--disable-background-timer-throttling',
    '--disable-backgrounding-occluded-windows',
    '--disable-renderer-backgrounding',
    ...OFFLINE_BROWSER_ARGUMENTS,
    // The browser still makes a few requests of its own. They go to the app's server, which refuses
    // every foreign host; loopback requests bypass a proxy.
    `--proxy-server=${url}`,
    // Chromium refuses to start as root with its sandbox on.
    ...(isRoot ? ['--no-sandbox'] : []),
  ];
}
