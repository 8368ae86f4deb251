import { createSocket } from 'node:dgram';
import { once } from 'node:events';

const MDNS_PORT = 5353;

/**
 * Rejects if the mDNS port cannot be shared. Neither library reports that to its caller: ciao only
 * logs it, and bonjour-service ends the process.
 */
export async function checkMdnsPort(): Promise<void> {
  const socket = createSocket({ type: 'udp4', reuseAddr: true });
  try {
    await once(socket.bind(MDNS_PORT), 'listening');
  } finally {
    socket.close();
  }
}
