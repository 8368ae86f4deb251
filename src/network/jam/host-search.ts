import type { Unsubscribe } from '../../base/emitter';
import type { Clock } from '../../timing/clock';
import type { JamGuestState } from './guest-state';
import type { DiscoveredHost, JamTransport } from './jam-transport';

const SEARCH_TIMEOUT_MS = 15_000;

/** Keeps the search fields of `state` current. The search continues after its timeout. */
export function startHostSearch(
  transport: JamTransport,
  clock: Clock,
  state: JamGuestState,
): Unsubscribe {
  let isPastTimeout = false;

  function publishHosts(hosts: DiscoveredHost[]): void {
    state.hosts = hosts;
    state.hasSearchTimedOut = isPastTimeout && hosts.length === 0;
  }

  const cancelTimeout = clock.startTimeout(() => {
    isPastTimeout = true;
    publishHosts(state.hosts);
  }, SEARCH_TIMEOUT_MS);
  const stopBrowsing = transport.browse(publishHosts);

  return () => {
    cancelTimeout();
    stopBrowsing();
    isPastTimeout = false;
    publishHosts([]);
  };
}
