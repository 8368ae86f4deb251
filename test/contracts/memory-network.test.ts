import { createSystemClock } from '../../src/timing/clock';
import { createMemoryNetwork } from '../fakes/memory-network';
import { testDatagramSocketContract } from './datagram-socket-contract';

describe('sockets of the in-memory network', () => {
  testDatagramSocketContract(async () => {
    const clock = createSystemClock();
    const address = '10.0.0.1';
    return { clock, address, network: createMemoryNetwork(clock).addDevice(address) };
  });
});
