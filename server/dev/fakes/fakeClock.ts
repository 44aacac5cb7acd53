import type { Clock } from '../../src/clock.ts';

export interface FakeClock extends Clock {
  /** Stops the clock at `time`. */
  setTime(time: Date | string): void;
  /** Stops the clock `durationMs` after its current time. */
  advance(durationMs: number): void;
}

/** Follows the system clock until it is set. */
export function createFakeClock(): FakeClock {
  let fixedTimeMs: number | undefined;
  const getTimeMs = (): number => fixedTimeMs ?? Date.now();
  return {
    now: () => new Date(getTimeMs()),
    setTime(time) {
      fixedTimeMs = new Date(time).getTime();
    },
    advance(durationMs) {
      fixedTimeMs = getTimeMs() + durationMs;
    },
  };
}
