import type { NetworkNamespace } from '../network/network-namespace';

/** Fetches `url` from inside `namespace`, whose loopback this process cannot reach. */
export function fetchText(namespace: NetworkNamespace, url: string) {
  const script = `fetch('${url}').then((response) => response.text()).then(console.log)`;
  return namespace.runCommand(process.execPath, '--eval', script);
}
