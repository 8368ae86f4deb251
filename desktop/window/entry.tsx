import '@expo/metro-runtime';
import { startApp } from '../../src/entry/start-app';
import { createSystemClock } from '../../src/timing/clock';
import { connectNodeProcess } from './bridge-network-platform';
import { createWindowPlatform } from './create-window-platform';
import { StoppedProcessBanner } from './stopped-process-banner';
import { waitUntilOnlyWindow } from './wait-until-only-window';

const clock = createSystemClock();
const { network, subscribeToConnection } = connectNodeProcess(clock);

// Without this, the browser may evict the database when the disk runs low.
void navigator.storage.persist();

void waitUntilOnlyWindow().then(() => {
  startApp(
    createWindowPlatform(clock, network),
    <StoppedProcessBanner subscribeToConnection={subscribeToConnection} />,
  );
});
