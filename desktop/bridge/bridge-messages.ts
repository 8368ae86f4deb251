import * as v from 'valibot';
import { createIntegerSchema } from '../../src/base/integer-schema';
import type { DiscoveredService } from '../../src/network/network-platform';

const idSchema = createIntegerSchema(0, 0xffff_ffff);
const portSchema = createIntegerSchema(0, 0xffff);
const serviceTypeSchema = v.picklist(['theory-jam', 'apple-midi']);

/** The window picks an `id` for each request; replies, datagrams and `release` carry the same. */
export const bridgeRequestSchema = v.variant('type', [
  v.object({ type: v.literal('openSocket'), id: idSchema, port: portSchema }),
  v.object({
    type: v.literal('advertiseService'),
    id: idSchema,
    service: v.object({
      type: serviceTypeSchema,
      name: v.string(),
      port: portSchema,
      txt: v.record(v.string(), v.string()),
    }),
  }),
  v.object({ type: v.literal('browseServices'), id: idSchema, serviceType: serviceTypeSchema }),
  v.object({ type: v.literal('getLocalAddresses'), id: idSchema }),
  v.object({ type: v.literal('release'), id: idSchema }),
]);

/** A JSON text frame from the window to the Node process. */
export type BridgeRequest = v.InferOutput<typeof bridgeRequestSchema>;

/** A JSON text frame from the Node process to the window. An `error` ends its request. */
export type BridgeReply =
  | { type: 'socketOpened'; id: number; port: number }
  | { type: 'services'; id: number; services: DiscoveredService[] }
  | { type: 'localAddresses'; id: number; addresses: string[] }
  | { type: 'error'; id: number; message: string };
