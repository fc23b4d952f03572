import { hasErrorCode } from '../../domain/errors';
import type { ProgressOptions } from '../../domain/progress';
import type {
  ReportOptions,
  ReportSnapshot,
  ReportSubject,
} from '../../domain/report';
import { getInitialReportOptions } from '../../domain/reportRules';
import type { PdfFile } from '../../reports/stampPageNumbers';
import type { AppContext } from '../appContext';
import { findCurrentSnapshot } from '../approval/requireCurrentApproval';
import { loadSettings } from '../settings/loadSettings';
import { readReportSource } from './readReportSource';
import { renderReport, type ReportDraft } from './renderReport';

export interface ApprovedPreview extends PdfFile {
  kind: 'approved';
  snapshot: ReportSnapshot;
  options: ReportOptions;
  /** The customer, equipment or company header differs from the printed one. */
  hasReferenceDataChanged: boolean;
}

export interface DraftPreview extends ReportDraft {
  kind: 'draft';
  /** The subject was approved before, and has changed since. */
  isApprovalStale: boolean;
}

export type ReportPreview = ApprovedPreview | DraftPreview;

export interface PreviewRequest extends Partial<ProgressOptions> {
  /** Defaults to the latest revision's options, or else the user's defaults. */
  options?: ReportOptions;
  /** Renders a new revision even while the approval is current. */
  isUpdate?: boolean;
}

export function createApprovedPreview(
  snapshot: ReportSnapshot,
  bytes: Uint8Array,
  referenceDataHash: string,
): ApprovedPreview {
  return {
    kind: 'approved',
    snapshot,
    bytes,
    pageCount: snapshot.pageCount,
    options: snapshot.options,
    hasReferenceDataChanged: snapshot.referenceDataHash !== referenceDataHash,
  };
}

/** The stored PDF while the approval is current, and otherwise a new draft. */
export async function loadReportPreview(
  context: AppContext,
  subject: ReportSubject,
  { options, isUpdate = false, ...controls }: PreviewRequest = {},
): Promise<ReportPreview> {
  const source = await context.database.read(reader =>
    readReportSource(context, reader, subject),
  );
  const snapshot = await findCurrentSnapshot(context, source.detail);
  if (snapshot !== null && !isUpdate) {
    try {
      const bytes = await context.mediaStore.readFile(snapshot.fileId);
      return createApprovedPreview(snapshot, bytes, source.referenceDataHash);
    } catch (error) {
      // A damaged PDF can only be replaced by approving a new revision.
      if (!hasErrorCode(error, 'dataUnreadable')) {
        throw error;
      }
    }
  }
  const { snapshots } = source.detail;
  const draft = await renderReport(
    context,
    source,
    options ??
      getInitialReportOptions(
        snapshots,
        await loadSettings(context),
        context.services.locale.getRegion(),
      ),
    controls,
  );
  return {
    ...draft,
    kind: 'draft',
    isApprovalStale: snapshots.length > 0 && snapshot === null,
  };
}
