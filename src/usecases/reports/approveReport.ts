import { AppError } from '../../domain/errors';
import { getSubjectLinks, type ReportSnapshot } from '../../domain/report';
import { getNextRevision } from '../../domain/reportRules';
import { createId } from '../../encryption/primitives';
import { getTimestamp, type AppContext } from '../appContext';
import { applySubjectEdit } from '../approval/applySubjectEdit';
import { readReportSource } from './readReportSource';
import type { ReportDraft } from './renderReport';

/**
 * Stores the previewed bytes as a new revision. Rejects with `contentChanged`
 * when anything that they print has changed since they were rendered.
 */
export async function approveReport(
  context: AppContext,
  draft: ReportDraft,
): Promise<ReportSnapshot> {
  const { subject, bytes } = draft;
  const incompleteCount = draft.incompleteMeasurementRecordIds.length;
  if (incompleteCount > 0) {
    throw new AppError(
      'measurementInvalid',
      `Cannot approve with incompleteCount=${incompleteCount}`,
    );
  }
  return context.mediaStore.addFile(bytes, async (transaction, fileId) => {
    const source = await readReportSource(context, transaction, subject);
    if (
      source.contentHash !== draft.contentHash ||
      source.referenceDataHash !== draft.referenceDataHash ||
      getNextRevision(source.detail) !== draft.revision
    ) {
      throw new AppError(
        'contentChanged',
        `The draft of ${subject.kind} id=${subject.id} is outdated`,
      );
    }
    const snapshot: ReportSnapshot = {
      ...getSubjectLinks(subject),
      id: createId(context.services),
      fileId,
      contentHash: draft.contentHash,
      referenceDataHash: draft.referenceDataHash,
      businessProfileIncluded: draft.businessProfileIncluded,
      reportNumber: draft.reportNumber,
      revision: draft.revision,
      options: draft.options,
      pageCount: draft.pageCount,
      byteCount: bytes.length,
      createdAt: getTimestamp(context),
    };
    await applySubjectEdit(context, transaction, subject, ({ snapshots }) => ({
      approval: { approvedAt: snapshot.createdAt, approvalStale: false },
      snapshots: [...snapshots, snapshot],
    }));
    return snapshot;
  });
}
