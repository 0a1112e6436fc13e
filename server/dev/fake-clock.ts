import type { Clock } from '../src/providers/clock.ts';

/** Stands still until it is moved. */
export class FakeClock implements Clock {
  #timeMs: number;

  constructor(initialTime: Date = new Date()) {
    this.#timeMs = initialTime.getTime();
  }

  getTime(): Date {
    return new Date(this.#timeMs);
  }

  setTime(time: Date): void {
    this.#timeMs = time.getTime();
  }

  advanceBy(durationMs: number): void {
    this.#timeMs += durationMs;
  }
}
