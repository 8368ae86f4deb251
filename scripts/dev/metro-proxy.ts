import { createProxyServer } from 'httpxy';
import type { ContentHandler } from '../../desktop/node/desktop-server';

/** Forwards the window's requests, and Metro's live-reload WebSockets, to Metro on `port`. */
export function createMetroProxy(port: number): ContentHandler {
  const proxy = createProxyServer({ target: `http://127.0.0.1:${port}` });
  return {
    handleRequest: (request, response) => proxy.web(request, response),
    handleUpgrade: (request, socket, head) => proxy.ws(request, socket, {}, head),
  };
}
