import { AppError } from '../../domain/errors';
import { throwIfCancelled, type ProgressOptions } from '../../domain/progress';
import type { ReportOptions, ReportSubject } from '../../domain/report';
import {
  getNextRevision,
  getIncompleteMeasurementRecordIds,
} from '../../domain/reportRules';
import {
  getSubjectEntity,
  getSubjectRecords,
  type SubjectDetail,
} from '../../domain/visitDetail';
import { findVisitError, getPrintedPhotos } from '../../domain/visitRules';
import { createFormatters } from '../../i18n/createFormatters';
import { loadTranslator } from '../../i18n/createI18n';
import {
  buildReportContent,
  type ReportInput,
} from '../../reports/buildReportContent';
import { PAGE_LAYOUTS } from '../../reports/pageLayout';
import { printHtml } from '../../reports/printHtml';
import { renderReportHtml } from '../../reports/renderReportHtml';
import { stampPageNumbers, type PdfFile } from '../../reports/stampPageNumbers';
import { getTimestamp, type AppContext } from '../appContext';
import { computeContentHash } from '../approval/contentHash';
import {
  findDamagedPhotoIds,
  loadLogo,
  loadPhotoImages,
} from './loadReportImages';
import type { ReportSource } from './readReportSource';
import { assignReportNumber } from './reportNumbers';

/** A rendered PDF that is not approved, and what it was rendered from. */
export interface ReportDraft extends PdfFile {
  subject: ReportSubject;
  reportNumber: string;
  revision: number;
  options: ReportOptions;
  contentHash: string;
  referenceDataHash: string;
  businessProfileIncluded: boolean;
  /** The record id of each measurement that blocks approval. */
  incompleteMeasurementRecordIds: string[];
  unreadableCount: number;
}

/** The progress at which the photos are ready and printing starts. */
const PRINT_PROGRESS = 0.8;

async function computeSignedContentHashes(
  { services }: AppContext,
  detail: SubjectDetail,
): Promise<Map<string, string>> {
  const hashes = new Map<string, string>();
  for (const each of new Set([detail, ...getSubjectRecords(detail)])) {
    if (each.signatures.length > 0) {
      hashes.set(
        each.id,
        await computeContentHash(services, each, 'signature'),
      );
    }
  }
  return hashes;
}

async function createPdf(
  { services }: AppContext,
  input: ReportInput,
): Promise<PdfFile & Pick<ReportDraft, 'unreadableCount'>> {
  const { language, paperSize } = input.identity.options;
  const content = buildReportContent(input);
  const html = renderReportHtml(
    content,
    await loadTranslator(language),
    createFormatters(language, services.locale.getRegion()),
  );
  try {
    const bytes = await printHtml(services, html, PAGE_LAYOUTS[paperSize]);
    const file = await stampPageNumbers(bytes, content);
    return { ...file, unreadableCount: content.unreadableCount };
  } catch (error) {
    // A library's message can quote the document, so only its name is kept.
    throw error instanceof AppError
      ? error
      : new AppError(
          'reportFailed',
          `Printing threw ${(error as Error)?.name}`,
        );
  }
}

/** Assigns the report number, and stores nothing else. */
export async function renderReport(
  context: AppContext,
  { detail, referenceData, contentHash, referenceDataHash }: ReportSource,
  options: ReportOptions,
  { onProgress, signal }: Partial<ProgressOptions> = {},
): Promise<ReportDraft> {
  const subject = { kind: detail.kind, id: detail.id };
  const records = getSubjectRecords(detail);
  const visitError = detail.kind === 'visit' && findVisitError(records);
  if (visitError) {
    throw visitError;
  }

  function reportProgress(progress: number): void {
    throwIfCancelled(signal);
    onProgress?.(progress);
  }

  const identity = {
    reportNumber:
      getSubjectEntity(detail).reportNumber ??
      (await assignReportNumber(context, subject)),
    revision: getNextRevision(detail),
    issuedAt: getTimestamp(context),
    options,
  };
  const { company } = referenceData;
  const logo = company?.logo ? await loadLogo(context, company.logo) : null;
  const photos = getPrintedPhotos(records);
  const input: ReportInput = {
    detail,
    referenceData,
    identity,
    signedContentHashes: await computeSignedContentHashes(context, detail),
    logo,
    photoImages: await loadPhotoImages(context, {
      photos,
      photoQuality: options.photoQuality,
      reservedByteCount: logo?.jpegBase64.length ?? 0,
      onProgress: progress => reportProgress(progress * PRINT_PROGRESS),
    }),
  };
  reportProgress(PRINT_PROGRESS);

  // A cached rendition says nothing about its original. The originals are
  // checked while the web view prints; damage is rare, and costs a second print.
  const [firstPdf, damagedIds] = await Promise.all([
    createPdf(context, input),
    findDamagedPhotoIds(context, photos, signal),
  ]);
  const removedIds = damagedIds.filter(id => input.photoImages.delete(id));
  const pdf =
    removedIds.length > 0 ? await createPdf(context, input) : firstPdf;

  return {
    ...pdf,
    subject,
    reportNumber: identity.reportNumber,
    revision: identity.revision,
    options,
    contentHash,
    referenceDataHash,
    businessProfileIncluded: company !== null,
    incompleteMeasurementRecordIds: getIncompleteMeasurementRecordIds(records),
  };
}
