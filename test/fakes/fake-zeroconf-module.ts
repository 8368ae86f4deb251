import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

/**
 * Stands in for react-native-zeroconf's native module, under the library's real JavaScript. The
 * library reads it at import, so import this file first.
 */
export const zeroconfModule = {
  scan: jest.fn(),
  stop: jest.fn(),
  registerService: jest.fn(),
  unregisterService: jest.fn(),
  checkLocalNetworkAccess: jest.fn(),
};
NativeModules.RNZeroconf = zeroconfModule;

/** Emits an event of the latest scan. */
export function emitScanEvent(eventName: string, body: object) {
  const [scanId] = zeroconfModule.scan.mock.calls.at(-1);
  DeviceEventEmitter.emit(eventName, { ...body, scanId });
}

/** The body of an error event, and the `userInfo` of a rejection, on the current platform. */
export function createNativeError(message: string, serviceName?: string) {
  const cause =
    Platform.OS === 'ios' ? { domain: 'DNSSD', code: -65563 } : { domain: 'NsdManager', code: 0 };
  return { message, ...cause, ...(serviceName && { serviceName }) };
}
