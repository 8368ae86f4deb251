import { listLinkedPackageNames, runExpo } from './expo-cli';

test('every package that Expo pins is at the pinned version', () => {
  expect(runExpo(['install', '--check'])).toContain('Dependencies are up to date');
});

test.each(['ios', 'android'])('%s links the native libraries that the app calls', (platform) => {
  expect(listLinkedPackageNames(platform)).toEqual(
    expect.arrayContaining([
      '@react-native-community/slider',
      'expo-crypto',
      'expo-device',
      'expo-file-system',
      'expo-haptics',
      'expo-keep-awake',
      'expo-sharing',
      'expo-sqlite',
      'react-native-audio-api',
      'react-native-svg',
      'react-native-zeroconf',
    ]),
  );
});
