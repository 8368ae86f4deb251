import { countUtf8Bytes, truncateText } from '../../base/truncate-text';

const DEFAULT_NAME = 'Music Instrument Theory';
/** A DNS label holds 63 octets; a name conflict appends a suffix such as " (2)". */
const MAX_INSTANCE_NAME_LENGTH = 58;
const MAX_SESSION_NAME_OCTET_COUNT = 63;
const MAX_PEER_NAME_OCTET_COUNT = 255;

/** The advertised name: ASCII without dots or backslashes, so that no library has to escape it. */
export function getInstanceName(deviceName: string): string {
  const asciiName = deviceName
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/’/g, "'")
    .replace(/[^!-~]|[.\\]/g, ' ')
    .replace(/ +/g, ' ')
    .trim();
  if (!/[a-z0-9]/i.test(asciiName)) return DEFAULT_NAME;
  return asciiName.slice(0, MAX_INSTANCE_NAME_LENGTH).trim();
}

/** The name in invitations and their answers, in any script. */
export function getSessionName(deviceName: string): string {
  return truncateText(deviceName, MAX_SESSION_NAME_OCTET_COUNT, countUtf8Bytes) || DEFAULT_NAME;
}

/** Reduces an untrusted `name` to one line of bounded length. */
export function sanitizePeerName(name: string): string {
  return truncateText(name, MAX_PEER_NAME_OCTET_COUNT, countUtf8Bytes)
    .replace(/\p{Cc}/gu, ' ')
    .trim();
}
