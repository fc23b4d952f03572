import { createFileName } from '../../domain/fileName';
import type { ReportSubject } from '../../domain/report';
import { getSubjectEntity } from '../../domain/visitDetail';
import type { ExportResult } from '../../services/sharing';
import {
  writeTemporaryFile,
  type TemporaryFile,
} from '../../storage/plaintextFiles';
import type { AppContext } from '../appContext';
import { requireCurrentApproval } from '../approval/requireCurrentApproval';
import { shareTemporaryFile } from '../storage/shareTemporaryFile';

const PDF_MIME_TYPE = 'application/pdf';

/** "2027-0042 Panel B inspection.pdf", then "2027-0042-R2 …" for revision 2. */
async function writeApprovedFile(
  context: AppContext,
  subject: ReportSubject,
): Promise<TemporaryFile> {
  const { detail, snapshot } = await requireCurrentApproval(context, subject);
  const { reportNumber, revision, fileId } = snapshot;
  const fileName = createFileName(
    revision === 1 ? reportNumber : `${reportNumber}-R${revision}`,
    getSubjectEntity(detail).title,
    'pdf',
  );
  const bytes = await context.mediaStore.readFile(fileId);
  return writeTemporaryFile(context.services, fileName, bytes);
}

export async function exportReport(
  context: AppContext,
  subject: ReportSubject,
): Promise<ExportResult> {
  const { path, release } = await writeApprovedFile(context, subject);
  try {
    return await context.services.fileExporter.exportFile({
      path,
      mimeType: PDF_MIME_TYPE,
    });
  } finally {
    await release();
  }
}

export async function shareReport(
  context: AppContext,
  subject: ReportSubject,
): Promise<void> {
  const file = await writeApprovedFile(context, subject);
  await shareTemporaryFile(context.services, file, PDF_MIME_TYPE);
}
