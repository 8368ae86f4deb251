import { randomUUID } from 'expo-crypto';
import { DeviceType, deviceType } from 'expo-device';
import { openSqliteDatabase } from '../platform/open-sqlite-database';
import { subscribeToPhoneAppState } from '../platform/phone-app-state';
import { playPhoneHapticTick } from '../platform/phone-haptics';
import { acquirePhoneWakeLock } from '../platform/phone-wake-lock';
import { PENDING_ADAPTER } from '../services/pending-adapters';
import { createSystemClock } from '../timing/clock';
import { startApp } from './start-app';

const clock = createSystemClock();
const isTablet = deviceType === DeviceType.TABLET || deviceType === DeviceType.DESKTOP;

startApp({
  clock,
  random: Math.random,
  createUuid: randomUUID,
  audio: PENDING_ADAPTER,
  network: PENDING_ADAPTER,
  openDatabase: openSqliteDatabase,
  exportFile: PENDING_ADAPTER,
  subscribeToAppState: subscribeToPhoneAppState,
  acquireWakeLock: acquirePhoneWakeLock,
  playHapticTick: playPhoneHapticTick,
  keyboard: null,
  pointerEventFamily: 'touch',
  canHostJam: isTablet,
});
