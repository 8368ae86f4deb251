import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { zeroconfModule } from '../../test/fakes/fake-zeroconf-module';
import { createEmitter } from '../base/emitter';
import { requestLocalNetworkAccess } from './phone-network-access';

const { checkLocalNetworkAccess } = zeroconfModule;
const appStateEmitter = createEmitter();

function setAppState(state) {
  AppState.currentState = state;
  appStateEmitter.emit(state);
}

beforeEach(() => {
  jest.useFakeTimers();
  checkLocalNetworkAccess.mockReset();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({ remove: appStateEmitter.subscribe(listener) }));
  setAppState('active');
});

afterEach(() => jest.useRealTimers());

async function requestAccess() {
  const request = requestLocalNetworkAccess();
  await jest.advanceTimersByTimeAsync(60_000);
  return request;
}

test.each([
  ['granted', 'granted'],
  ['unknown', 'granted'],
])('takes a status of %s as %s', async (status, expected) => {
  checkLocalNetworkAccess.mockResolvedValue(status);

  expect(await requestAccess()).toBe(expected);
});

if (Platform.OS === 'ios') {
  /** The prompt opens with the first probe. Until it is answered, probes end as `pendingStatus`. */
  function simulatePrompt(answer, answerDelayMs, pendingStatus = 'denied') {
    let status = pendingStatus;
    checkLocalNetworkAccess.mockImplementation((_type, timeoutSeconds) => {
      return new Promise((resolve) => setTimeout(() => resolve(status), timeoutSeconds * 1000));
    });
    setTimeout(() => setAppState('inactive'), 100);
    setTimeout(() => {
      status = answer;
      setAppState('active');
    }, answerDelayMs);
  }

  test('probes with the TCP type that NSBonjourServices lists', async () => {
    await requestAccess();

    expect(checkLocalNetworkAccess.mock.calls).toEqual([['_theory-probe._tcp', 3]]);
  });

  test('accepts a denial for which no prompt opened', async () => {
    checkLocalNetworkAccess.mockResolvedValue('denied');

    expect(await requestAccess()).toBe('denied');
  });

  test.each([
    ['granted', 1000],
    ['granted', 10_000],
    ['denied', 1000],
    ['denied', 10_000],
  ])('reports %s for a prompt answered after %i ms', async (answer, answerDelayMs) => {
    simulatePrompt(answer, answerDelayMs);

    expect(await requestAccess()).toBe(answer);
  });

  test('waits for the answer when a probe ends as unknown behind the prompt', async () => {
    simulatePrompt('denied', 10_000, 'unknown');

    expect(await requestAccess()).toBe('denied');
  });
} else {
  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['never_ask_again', 'denied'],
  ])('prompts once, and takes %s after 10 s as %s', async (answer, expected) => {
    checkLocalNetworkAccess.mockResolvedValue('denied');
    const request = jest.spyOn(PermissionsAndroid, 'request').mockClear();
    request.mockImplementation(async () => {
      setAppState('background');
      await new Promise((resolve) => setTimeout(resolve, 10_000));
      setAppState('active');
      return answer;
    });

    expect(await requestAccess()).toBe(expected);
    expect(request.mock.calls).toEqual([['android.permission.ACCESS_LOCAL_NETWORK']]);
  });
}
