import * as v from 'valibot';
import { jamMessageSchema, type JamMessage } from './jam-message';
import { MAX_DATAGRAM_BYTES } from './protocol-constants';

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export function encodeMessage(message: JamMessage): Uint8Array {
  return textEncoder.encode(JSON.stringify(message));
}

/** Returns `null` if `data` is oversize, malformed, of another version or out of range. */
export function decodeMessage(data: Uint8Array): JamMessage | null {
  if (data.length > MAX_DATAGRAM_BYTES) return null;
  const result = v.safeParse(jamMessageSchema, parseJson(data), { abortEarly: true });
  return result.success ? result.output : null;
}

function parseJson(data: Uint8Array): unknown {
  try {
    return JSON.parse(textDecoder.decode(data));
  } catch {
    return null;
  }
}
