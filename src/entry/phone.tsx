import { getRandomValues, randomUUID } from 'expo-crypto';
import { DeviceType, deviceType } from 'expo-device';
import { Platform } from 'react-native';
import { openSqliteDatabase } from '../platform/open-sqlite-database';
import { subscribeToPhoneAppState } from '../platform/phone-app-state';
import { playPhoneHapticTick } from '../platform/phone-haptics';
import { acquirePhoneWakeLock } from '../platform/phone-wake-lock';
import { createPhoneAudioPlatform } from '../platform/phone-audio-platform';
import { shareFile } from '../platform/phone-file-exporter';
import { createPhoneNetworkPlatform } from '../platform/phone-network-platform';
import { createSystemClock } from '../timing/clock';
import { startApp } from './start-app';

const ANDROID_BACK_GESTURE_WIDTH = 24;

const clock = createSystemClock();
const isTablet = deviceType === DeviceType.TABLET || deviceType === DeviceType.DESKTOP;

startApp({
  clock,
  random: Math.random,
  createUuid: randomUUID,
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  audio: createPhoneAudioPlatform({ isTablet }),
  network: createPhoneNetworkPlatform(clock),
  openDatabase: openSqliteDatabase,
  exportFile: shareFile,
  subscribeToAppState: subscribeToPhoneAppState,
  acquireWakeLock: acquirePhoneWakeLock,
  playHapticTick: playPhoneHapticTick,
  keyboard: null,
  pointerEventFamily: 'touch',
  edgeGestureWidth: Platform.OS === 'android' ? ANDROID_BACK_GESTURE_WIDTH : 0,
  canHostJam: isTablet,
});
