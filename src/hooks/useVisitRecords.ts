import { useIsFocused } from '@react-navigation/native';
import { useQueries } from '@tanstack/react-query';
import type { AppError } from '../domain/errors';
import { COUNT_LIMITS } from '../domain/limits';
import type { RecordDetail } from '../domain/recordDetail';
import { findVisitError, getPrintedPhotos } from '../domain/visitRules';
import { loadRecordDetail } from '../usecases/records/loadRecordDetail';
import { useAppContext } from './useAppContext';
import { getStoredQuery } from './useStoredQuery';

export interface VisitRecords {
  /** The loaded and readable records, in the order of their ids. */
  records: RecordDetail[];
  unreadableIds: string[];
  isLoading: boolean;
  photoCount: number;
  /** Why the loaded records cannot form one visit report. */
  error: AppError | null;
}

/** One query per record, so that selecting one more costs one statement. */
export function useVisitRecords(recordIds: string[]): VisitRecords {
  const context = useAppContext();
  // A covered screen must not reload each record at each autosave above it.
  const isFocused = useIsFocused();
  // One record past the limit is enough to report it.
  const loadedIds = recordIds.slice(0, COUNT_LIMITS.visitRecordLimit + 1);
  const results = useQueries({
    queries: loadedIds.map(recordId =>
      getStoredQuery(context, {
        queryKey: ['visitRecord', recordId],
        tables: ['records'],
        load: () => loadRecordDetail(context, recordId),
        enabled: isFocused,
      }),
    ),
  });
  const records = results.flatMap(({ data }) => data ?? []);
  return {
    records,
    unreadableIds: loadedIds.filter((_, index) => results[index].isError),
    isLoading: results.some(result => result.isPending),
    photoCount: getPrintedPhotos(records).length,
    error: records.length > 0 ? findVisitError(records) : null,
  };
}
