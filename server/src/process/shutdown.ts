import type { Logger } from 'pino';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** On SIGTERM or SIGINT, or when the parent process is gone, waits for `stop` and then exits. */
export function stopOnShutdown(logger: Logger, stop: () => Promise<void>): void {
  let isStopping = false;

  function shutDown(): void {
    if (isStopping) return;
    isStopping = true;
    logger.info('Shutting down');
    setTimeout(() => {
      logger.error(`Shutdown did not finish within ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
    stop().then(
      () => process.exit(0),
      (error: unknown) => {
        logger.error({ err: error }, 'Shutdown failed');
        process.exit(1);
      },
    );
  }

  process.on('SIGTERM', shutDown).on('SIGINT', shutDown).on('disconnect', shutDown);
  // The parent may have exited while this process was starting.
  if (process.connected === false) shutDown();
}
