import * as v from 'valibot';
import type { SocketAddress } from './network-platform';

/** Far above the longest address; it bounds the work on pasted text. */
const MAX_INPUT_LENGTH = 200;
const MAX_PORT = 65_535;
/** From 224 up, IPv4 addresses are multicast, reserved or broadcast. */
const FIRST_MULTICAST_OCTET = 224;
/** The zero digits of the Arabic, Persian, Devanagari, Bengali and Thai keypads. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

export type AddressResult =
  | { isValid: true; socketAddress: SocketAddress }
  /** `message` is shown to the user beside the field. */
  | { isValid: false; message: string };

/** Accepts `192.168.1.20`, `192.168.1.20:5004`, `fe80::1%en0` and `[fe80::1%en0]:5004`. */
export function parseAddress(input: string, defaultPort: number): AddressResult {
  if (input.length > MAX_INPUT_LENGTH) return rejectAddress('That is too long for an address.');
  const text = normalizeInput(input);
  if (text === '') return rejectAddress('Type the address, like 192.168.1.20.');

  const { host, portText = String(defaultPort) } = splitPort(text);
  const result = host.includes(':') ? parseIpv6(host) : parseIpv4(host);
  if ('message' in result) return rejectAddress(result.message);

  const port = Number(portText);
  if (!/^\d+$/.test(portText) || port < 1 || port > MAX_PORT) {
    return rejectAddress(`The number after the colon must be from 1 to ${MAX_PORT}.`);
  }
  return { isValid: true, socketAddress: { address: result.address, port } };
}

/** The inverse of `parseAddress`: it leaves out a port that equals `defaultPort`. */
export function formatAddress({ address, port }: SocketAddress, defaultPort: number): string {
  if (port === defaultPort) return address;
  return address.includes(':') ? `[${address}]:${port}` : `${address}:${port}`;
}

type HostResult = { address: string } | { message: string };

const NON_UNICAST_RESULT = { message: 'That address doesn’t belong to a single device.' };

function rejectAddress(message: string): AddressResult {
  return { isValid: false, message };
}

/** NFKC maps full-width characters to ASCII. A decimal keypad has a comma in many regions. */
function normalizeInput(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/[,。、٫،]/g, '.')
    .replace(/\p{Nd}/gu, convertDigitToAscii);
}

function convertDigitToAscii(digit: string): string {
  const values = ZERO_CODE_POINTS.map((zeroCodePoint) => digit.charCodeAt(0) - zeroCodePoint);
  return String(values.find((value) => value >= 0 && value <= 9) ?? digit);
}

function splitPort(text: string): { host: string; portText?: string } {
  const match = /^\[(.*)\](?::(.*))?$/.exec(text) ?? /^([^:]*):([^:]*)$/.exec(text);
  return { host: match?.[1] ?? text, portText: match?.[2] };
}

function parseIpv4(host: string): HostResult {
  if (!/^\d+(\.\d+){3}$/.test(host)) {
    return { message: 'An address is four numbers with dots between them, like 192.168.1.20.' };
  }
  // Number() drops leading zeros, which some socket APIs would read as octal.
  const octets = host.split('.').map(Number);
  if (octets.some((octet) => octet > 255)) {
    return { message: 'Each of the four numbers must be from 0 to 255.' };
  }
  const [firstOctet = 0] = octets;
  if (firstOctet === 0 || firstOctet >= FIRST_MULTICAST_OCTET) return NON_UNICAST_RESULT;
  return { address: octets.join('.') };
}

function parseIpv6(host: string): HostResult {
  const [, digits = '', zone = ''] = /^([^%]*)(%[\w.-]+)?$/.exec(host) ?? [];
  const address = digits.toLowerCase();
  if (!v.IPV6_REGEX.test(address)) {
    return { message: 'That isn’t a complete address. Check it against the other device.' };
  }
  const mappedIpv4 = /^::ffff:(.+\..+)$/.exec(address)?.[1];
  if (mappedIpv4) return parseIpv4(mappedIpv4);
  if (/^(ff..:|[0:]+$)/.test(address)) return NON_UNICAST_RESULT;
  return { address: address + zone };
}
