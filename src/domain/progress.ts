import { AppError } from './errors';

export interface ProgressOptions {
  /** From 0 to 1. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new AppError('cancelled', 'The operation was aborted by its signal');
  }
}
