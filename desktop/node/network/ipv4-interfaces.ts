import { networkInterfaces } from 'node:os';

export interface Ipv4Interface {
  name: string;
  address: string;
  isLoopback: boolean;
}

export function getIpv4Interfaces(): Ipv4Interface[] {
  return Object.entries(networkInterfaces()).flatMap(([name, entries = []]) =>
    entries
      .filter((entry) => entry.family === 'IPv4')
      .map(({ address, internal }) => ({ name, address, isLoopback: internal })),
  );
}

export function getLocalAddresses(): string[] {
  return getIpv4Interfaces()
    .filter((entry) => !entry.isLoopback)
    .map((entry) => entry.address);
}
