import { AppError } from '../../domain/errors';
import {
  isApprovalCurrent,
  type ReportSnapshot,
  type ReportSubject,
} from '../../domain/report';
import { getSubjectEntity, type SubjectDetail } from '../../domain/visitDetail';
import type { AppContext } from '../appContext';
import { computeContentHash } from './contentHash';
import { loadSubjectDetail } from './loadSubjectDetail';

/** The latest snapshot, if it is approved and still matches `detail`. */
export async function findCurrentSnapshot(
  context: AppContext,
  detail: SubjectDetail,
): Promise<ReportSnapshot | null> {
  const snapshot = detail.snapshots.at(-1);
  if (!snapshot || !isApprovalCurrent(getSubjectEntity(detail))) {
    return null;
  }
  const contentHash = await computeContentHash(
    context.services,
    detail,
    'approval',
  );
  return contentHash === snapshot.contentHash ? snapshot : null;
}

/** The precondition of every export and share, apart from backups. */
export async function requireCurrentApproval(
  context: AppContext,
  subject: ReportSubject,
): Promise<{ detail: SubjectDetail; snapshot: ReportSnapshot }> {
  const detail = await loadSubjectDetail(context, subject);
  const snapshot = await findCurrentSnapshot(context, detail);
  if (snapshot === null) {
    throw new AppError(
      'approvalRequired',
      `No current approval for ${subject.kind} id=${subject.id}`,
    );
  }
  return { detail, snapshot };
}
