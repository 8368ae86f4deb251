/** A failure whose message tells the user what to do, and is printed without a stack trace. */
export class CommandError extends Error {}

/** Runs a command's main function. Signals exit through the `exit` event, which stops children. */
export function runCommand(main: () => void | Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());
  Promise.resolve()
    .then(main)
    .catch((error: unknown) => {
      console.error(error instanceof CommandError ? error.message : error);
      process.exit(1);
    });
}
