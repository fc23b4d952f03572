import type { Clock } from '../src/services/device';

/** Its time changes only when it is set or advanced. */
export class FakeClock implements Clock {
  private time = Date.parse('2027-01-11T09:00:00.000Z');

  now(): Date {
    return new Date(this.time);
  }

  setTime(time: Date | string): void {
    this.time = new Date(time).getTime();
  }

  advanceTime(durationMs: number): void {
    this.time += durationMs;
  }
}
