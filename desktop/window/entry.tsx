import '@expo/metro-runtime';
import { startApp } from '../../src/entry/start-app';
import { createSystemClock } from '../../src/timing/clock';
import { connectNodeProcess } from './bridge-network-platform';
import { createWindowPlatform } from './create-window-platform';

const clock = createSystemClock();
const nodeProcess = connectNodeProcess(clock);

// Without this, the browser may evict the database when the disk runs low.
void navigator.storage.persist();
startApp(createWindowPlatform(clock, nodeProcess.network));
