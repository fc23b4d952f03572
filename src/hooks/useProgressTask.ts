import { useRef, useState } from 'react';
import type { ProgressOptions } from '../domain/progress';

export interface ProgressTask {
  isRunning: boolean;
  /** From 0 to 1, or null before the first report. */
  progress: number | null;
  run<Result>(
    work: (options: ProgressOptions) => Promise<Result>,
  ): Promise<Result>;
  cancel(): void;
}

/** The state of one long, cancellable use case at a time. */
export function useProgressTask(): ProgressTask {
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState<number | null>(null);
  const controller = useRef<AbortController>(null);

  return {
    isRunning,
    progress,
    async run(work) {
      controller.current = new AbortController();
      setProgress(null);
      setIsRunning(true);
      try {
        return await work({
          signal: controller.current.signal,
          // Whole percentages bound the number of renders.
          onProgress: fraction => setProgress(Math.floor(fraction * 100) / 100),
        });
      } finally {
        setIsRunning(false);
      }
    },
    cancel: () => controller.current?.abort(),
  };
}
