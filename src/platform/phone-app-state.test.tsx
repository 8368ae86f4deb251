import { AppState, Platform } from 'react-native';
import { subscribeToPhoneAppState } from './phone-app-state';

/** Returns the states that are reported for `eventNames`, each a status or a focus event. */
function getReportedStates(eventNames) {
  const listenersByType = new Map();
  const reportedStates = [];
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
    listenersByType.set(type, listener);
    return { remove: () => listenersByType.delete(type) };
  });
  subscribeToPhoneAppState((appState) => reportedStates.push(appState));

  for (const eventName of eventNames) {
    if (eventName === 'blur' || eventName === 'focus') {
      listenersByType.get(eventName)();
    } else {
      AppState.currentState = eventName;
      listenersByType.get('change')(eventName);
    }
  }
  return reportedStates;
}

test('reports each change of status', () => {
  expect(getReportedStates(['background', 'active'])).toEqual(['background', 'active']);
});

if (Platform.OS === 'android') {
  test('is inactive while the window has lost the focus', () => {
    expect(getReportedStates(['blur', 'focus'])).toEqual(['inactive', 'active']);
  });

  test('ignores the focus in the background', () => {
    expect(getReportedStates(['background', 'blur', 'focus'])).toEqual(['background']);
  });
}
