import { createCoreServices, type CoreServices } from './core-services';
import type { Platform } from './platform';
import { startSound } from './start-sound';

export type Services = CoreServices;

export function createServices(platform: Platform): Services {
  const core = createCoreServices(platform);
  startSound(core);
  return core;
}
