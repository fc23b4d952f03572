import type { Services } from '../../services';
import type { AppContext } from '../appContext';

/** Stops renditions and keeps the screen on. `context` is null in recovery. */
export async function runExclusively<Result>(
  { wakeLock }: Services,
  context: AppContext | null,
  work: () => Promise<Result>,
): Promise<Result> {
  wakeLock.acquire();
  try {
    await context?.renditions.pause();
    return await work();
  } finally {
    context?.renditions.resume();
    wakeLock.release();
  }
}
