/** A problem that the operator can fix. It is printed without a stack trace. */
export class StartupError extends Error {}

/** Runs a process's entry function, and exits with status 1 if it fails. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
