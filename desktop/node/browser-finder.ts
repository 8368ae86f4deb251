import { homedir } from 'node:os';
import path from 'node:path';
import which from 'which';

const COMMAND_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'microsoft-edge',
  'microsoft-edge-stable',
];
const MACOS_APPLICATION_NAMES = ['Chromium', 'Google Chrome', 'Microsoft Edge'];
const WINDOWS_EXECUTABLE_PATHS = [
  'Chromium\\Application\\chrome.exe',
  'Google\\Chrome\\Application\\chrome.exe',
  'Microsoft\\Edge\\Application\\msedge.exe',
];

type Environment = Record<string, string | undefined>;

function listInstallPaths(platform: NodeJS.Platform, environment: Environment): string[] {
  if (platform === 'darwin') {
    return MACOS_APPLICATION_NAMES.flatMap((name) =>
      ['/', homedir()].map((root) =>
        path.posix.join(root, `Applications/${name}.app/Contents/MacOS/${name}`),
      ),
    );
  }
  if (platform === 'win32') {
    const { LOCALAPPDATA, PROGRAMFILES, 'PROGRAMFILES(X86)': PROGRAMFILES_X86 } = environment;
    const roots = [LOCALAPPDATA, PROGRAMFILES, PROGRAMFILES_X86].filter(
      (root) => root !== undefined,
    );
    return WINDOWS_EXECUTABLE_PATHS.flatMap((executablePath) =>
      roots.map((root) => path.win32.join(root, executablePath)),
    );
  }
  return [];
}

/** Returns the paths and command names to try, in order of preference. */
export function listBrowserCandidates(
  platform: NodeJS.Platform,
  environment: Environment,
): string[] {
  if (environment.CHROME_PATH) return [environment.CHROME_PATH];
  return [...listInstallPaths(platform, environment), ...COMMAND_NAMES];
}

/** Returns the path of Chromium, Chrome or Edge, or undefined if none is installed. */
export function findBrowser(): string | undefined {
  return listBrowserCandidates(process.platform, process.env)
    .map((candidate) => which.sync(candidate, { nothrow: true }))
    .find((browserPath) => browserPath !== null);
}
