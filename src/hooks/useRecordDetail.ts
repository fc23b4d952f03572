import type { UseQueryResult } from '@tanstack/react-query';
import type { RecordDetail } from '../domain/recordDetail';
import type { ReportSubject } from '../domain/report';
import type { SubjectDetail } from '../domain/visitDetail';
import { loadSubjectDetail } from '../usecases/approval/loadSubjectDetail';
import { loadRecordDetail } from '../usecases/records/loadRecordDetail';
import { useStoredQuery } from './useStoredQuery';

// Every edit of a child row also updates its record or visit report row.

/** The data is null while a new record has no input yet. */
export function useRecordDetail(
  recordId: string,
): UseQueryResult<RecordDetail | null> {
  return useStoredQuery({
    queryKey: ['recordDetail', recordId],
    tables: ['records'],
    load: context => loadRecordDetail(context, recordId),
  });
}

export function useSubjectDetail({
  kind,
  id,
}: ReportSubject): UseQueryResult<SubjectDetail> {
  return useStoredQuery({
    queryKey: ['subjectDetail', kind, id],
    tables: ['records', 'visitReports'],
    load: context => loadSubjectDetail(context, { kind, id }),
  });
}
