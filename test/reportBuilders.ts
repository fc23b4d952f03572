import type { BusinessProfile } from '../src/domain/businessProfile';
import type { ReportOptions, ReportSubject } from '../src/domain/report';
import { writeBusinessProfile } from '../src/repositories/singletons';
import type { AppContext } from '../src/usecases/appContext';
import { approveReport } from '../src/usecases/reports/approveReport';
import {
  loadReportPreview,
  type DraftPreview,
} from '../src/usecases/reports/loadReportPreview';
import type { TestContext } from './createTestContext';

/** Renders a new revision in English on A4, unless `options` say otherwise. */
export async function renderDraft(
  context: AppContext,
  { kind, id }: ReportSubject,
  options: Partial<ReportOptions> = {},
): Promise<DraftPreview> {
  const preview = await loadReportPreview(
    context,
    { kind, id },
    {
      isUpdate: true,
      options: {
        language: 'en',
        paperSize: 'a4',
        photoQuality: 'standard',
        photosPerRow: 2,
        ...options,
      },
    },
  );
  return preview as DraftPreview;
}

export async function renderAndApprove(
  context: AppContext,
  subject: ReportSubject,
  options: Partial<ReportOptions> = {},
): Promise<DraftPreview> {
  const draft = await renderDraft(context, subject, options);
  await approveReport(context, draft);
  return draft;
}

export interface PrintedReport {
  draft: DraftPreview;
  html: string;
  /** The body without tags, with one space between elements. */
  text: string;
  jpegs: Uint8Array[];
}

/** What the PDF renderer received for a new draft. */
export async function printReport(
  context: TestContext,
  subject: ReportSubject,
  options: Partial<ReportOptions> = {},
): Promise<PrintedReport> {
  const draft = await renderDraft(context, subject, options);
  const { html } = context.services.pdfRenderer.calls.at(-1)!;
  return {
    draft,
    html,
    text: html
      .slice(html.indexOf('<body>'))
      .replace(/<[^>]+>/g, ' ')
      .replace(/\s+/g, ' '),
    jpegs: [...html.matchAll(/base64,([^"]+)/g)].map(([, base64]) =>
      context.services.codec.toBytes(base64, 'base64'),
    ),
  };
}

export function addBusinessProfile(
  context: AppContext,
  fields: Partial<BusinessProfile> = {},
): Promise<void> {
  return context.database.write(transaction =>
    writeBusinessProfile(transaction, {
      companyName: 'Example Electrical Ltd',
      address: '1 Sample Street',
      phone: '',
      email: '',
      logo: null,
      ...fields,
    }),
  );
}
