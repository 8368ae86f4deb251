import { listBrowserCandidates } from './browser-finder';

const WINDOWS_ENVIRONMENT = {
  LOCALAPPDATA: 'C:\\Users\\user\\AppData\\Local',
  PROGRAMFILES: 'C:\\Program Files',
  'PROGRAMFILES(X86)': 'C:\\Program Files (x86)',
};

test.each([
  ['linux', 'chromium'],
  ['linux', 'google-chrome-stable'],
  ['linux', 'microsoft-edge'],
  ['darwin', '/Applications/Chromium.app/Contents/MacOS/Chromium'],
  ['darwin', '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'],
  ['darwin', '/Applications/Microsoft Edge.app/Contents/MacOS/Microsoft Edge'],
  ['win32', 'C:\\Users\\user\\AppData\\Local\\Chromium\\Application\\chrome.exe'],
  ['win32', 'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe'],
  ['win32', 'C:\\Program Files (x86)\\Microsoft\\Edge\\Application\\msedge.exe'],
])('on %s, tries %s', (platform, expectedCandidate) => {
  expect(listBrowserCandidates(platform, WINDOWS_ENVIRONMENT)).toContain(expectedCandidate);
});

test('tries only CHROME_PATH when it is set', () => {
  expect(listBrowserCandidates('linux', { CHROME_PATH: '/opt/browser' })).toEqual(['/opt/browser']);
});
