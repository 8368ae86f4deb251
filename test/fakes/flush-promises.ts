/** Lets every promise settle that waits only for a fake, and not for its clock. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
