import { useEffect } from 'react';
import { recoverRecordings } from '../usecases/audio/finishedRecordings';
import { useAppContext } from './useAppContext';

/** Commits the finished recordings that an earlier process left. */
export function useRecordingRecovery(): void {
  const context = useAppContext();
  useEffect(() => {
    // The files stay after a failure, and the next startup retries.
    recoverRecordings(context).catch(() => undefined);
  }, [context]);
}
