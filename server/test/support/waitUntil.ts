import { setTimeout } from 'node:timers/promises';

type Outcome<Result> = Result | false | null | undefined;

/** Polls `getResult` until it returns a truthy value, and returns that value. */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Outcome<Result> | Promise<Outcome<Result>>,
  { timeoutMs = 60_000, intervalMs = 50 } = {},
): Promise<Result> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const result = await getResult();
    if (result) return result;
    await setTimeout(intervalMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}
