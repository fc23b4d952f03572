import { Mutex } from 'async-mutex';

/** A full-screen image goes before the thumbnails of the screen behind it. */
const PRIORITIES = { image: 2, thumbnail: 1, background: 0 };

export type RequestKind = 'image' | 'thumbnail';

/** Skia blocks the JavaScript thread, so touches and renders go first. */
function yieldToInterface(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Runs one job at a time, which bounds memory to one decoded photo. */
export class DecodeQueue {
  private readonly mutex = new Mutex();
  private readonly backgroundJobs = new Map<string, () => Promise<unknown>>();
  private pauseCount = 0;

  /** Runs while paused too. A job must not wait for another job. */
  runRequest<Result>(
    kind: RequestKind,
    job: () => Promise<Result>,
  ): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      await yieldToInterface();
      return job();
    }, PRIORITIES[kind]);
  }

  /** Replaces the waiting job of `key`. A failure is dropped. */
  scheduleBackgroundJob(key: string, job: () => Promise<unknown>): void {
    this.backgroundJobs.set(key, job);
    this.startBackgroundJob();
  }

  /** Calls nest: each one needs its own `resume`. */
  async pause(): Promise<void> {
    this.pauseCount += 1;
    await this.mutex.waitForUnlock();
  }

  resume(): void {
    this.pauseCount = Math.max(0, this.pauseCount - 1);
    this.startBackgroundJob();
  }

  private hasRunnableJob(): boolean {
    return this.pauseCount === 0 && this.backgroundJobs.size > 0;
  }

  private startBackgroundJob(): void {
    if (!this.hasRunnableJob()) {
      return;
    }
    this.mutex.runExclusive(async () => {
      await yieldToInterface();
      if (this.hasRunnableJob()) {
        const [[key, job]] = this.backgroundJobs;
        this.backgroundJobs.delete(key);
        // A request for the same image repeats the work and reports the error.
        await job().catch(() => undefined);
        this.startBackgroundJob();
      }
    }, PRIORITIES.background);
  }
}
