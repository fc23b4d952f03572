import type { RowReader } from '../../database/RowReader';
import type { ReportSubject } from '../../domain/report';
import type { SubjectDetail } from '../../domain/visitDetail';
import { hashText } from '../../encryption/primitives';
import {
  readReferenceData,
  type ReferenceData,
} from '../../reports/referenceData';
import { readSubjectDetail } from '../../repositories/visitDetails';
import type { AppContext } from '../appContext';
import { computeContentHash } from '../approval/contentHash';

/** The rows that a report prints, with the hashes of exactly those rows. */
export interface ReportSource {
  detail: SubjectDetail;
  referenceData: ReferenceData;
  contentHash: string;
  referenceDataHash: string;
}

/** `reader` must come from `database.read` or `write`, to see one state. */
export async function readReportSource(
  { services }: AppContext,
  reader: RowReader,
  subject: ReportSubject,
): Promise<ReportSource> {
  const detail = await readSubjectDetail(reader, subject);
  const referenceData = await readReferenceData(reader, detail);
  return {
    detail,
    referenceData,
    contentHash: await computeContentHash(services, detail, 'approval'),
    referenceDataHash: await hashText(services, JSON.stringify(referenceData)),
  };
}
