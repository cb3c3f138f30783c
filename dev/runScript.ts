/** Runs a command-line entry point. A failure prints its message, without a stack trace, and exits with 1. */
export function runScript(runMain: () => Promise<void>): void {
  runMain().catch((error: unknown) => {
    console.error(error instanceof Error && !error.cause ? error.message : error);
    process.exit(1);
  });
}
