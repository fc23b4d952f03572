import { removeItem } from '../../domain/lists';
import type { ReportSubject } from '../../domain/report';
import type { AppContext } from '../appContext';
import { applySubjectEdit } from '../approval/applySubjectEdit';

export function deleteSignature(
  context: AppContext,
  subject: ReportSubject,
  signatureId: string,
): Promise<void> {
  return context.database.write(transaction =>
    applySubjectEdit(context, transaction, subject, ({ signatures }) => ({
      signatures: removeItem(signatures, signatureId),
    })),
  );
}
