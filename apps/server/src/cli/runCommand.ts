/** Runs a command-line entry point. A failure is printed, and the process exits with 1. */
export function runCommand(runMain: () => Promise<void>): void {
  runMain().catch((error: unknown) => {
    const isSelfExplanatory = error instanceof Error && error.message !== '' && !error.cause;
    console.error(isSelfExplanatory ? error.message : error);
    process.exit(1);
  });
}
