import type { ReactElement } from 'react';
import { SecondWindowScreen } from '../desktop/window/second-window-screen';
import { StoppedProcessBanner } from '../desktop/window/stopped-process-banner';
import type { Unsubscribe } from '../src/base/emitter';
import type { DesktopMessage } from './scenarios/scenario';

function subscribeToClosedConnection(listener: (isConnected: boolean) => void): Unsubscribe {
  listener(false);
  return () => {};
}

/** Scenarios refer to these by name, because they also load in Node, without React Native. */
export const DESKTOP_MESSAGES: Record<DesktopMessage, ReactElement> = {
  secondWindow: <SecondWindowScreen />,
  stoppedProcess: <StoppedProcessBanner subscribeToConnection={subscribeToClosedConnection} />,
};
