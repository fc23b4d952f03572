import type { Transaction } from '../../database/Transaction';
import type { SubjectChildren } from '../../domain/recordDetail';
import type { Approval, ReportSubject } from '../../domain/report';
import type { AppContext } from '../appContext';
import { applyRecordEdit } from '../records/changeRecord';
import { applyVisitEdit } from '../visits/changeVisitReport';

export type SubjectEdit = (
  stored: SubjectChildren,
) => Partial<SubjectChildren> & { approval?: Partial<Approval> };

/** Edits what a record and a visit report have in common. */
export async function applySubjectEdit(
  context: AppContext,
  transaction: Transaction,
  subject: ReportSubject,
  edit: SubjectEdit,
): Promise<void> {
  if (subject.kind === 'record') {
    await applyRecordEdit(context, transaction, { id: subject.id }, stored => {
      const { approval, ...children } = edit(stored);
      return { ...children, record: { ...stored.record, ...approval } };
    });
  } else {
    await applyVisitEdit(context, transaction, subject.id, stored => {
      const { approval, ...children } = edit(stored);
      return {
        ...children,
        visitReport: { ...stored.visitReport, ...approval },
      };
    });
  }
}
