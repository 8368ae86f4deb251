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
  const { recordings } = startApp(
    createWindowPlatform(clock, network),
    <StoppedProcessBanner subscribeToConnection={subscribeToConnection} />,
  );

  // A closing page cannot finish a write, so the browser asks first while notes are unwritten.
  window.addEventListener('beforeunload', (event) => {
    const { recorder, library } = recordings;
    if (recorder.state.isRecording || library.state.unsavedRecordings.length > 0)
      event.preventDefault();
  });
});
