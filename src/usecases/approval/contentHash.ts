import {
  serializeRecord,
  serializeVisit,
  type ContentScope,
} from '../../domain/canonicalContent';
import type { SubjectDetail } from '../../domain/visitDetail';
import { hashText, type CryptoServices } from '../../encryption/primitives';

export async function computeContentHash(
  services: CryptoServices,
  detail: SubjectDetail,
  scope: ContentScope,
): Promise<string> {
  if (detail.kind === 'record') {
    return hashText(services, serializeRecord(detail, scope));
  }
  const recordHashes = await Promise.all(
    detail.records.map(record => computeContentHash(services, record, scope)),
  );
  return hashText(services, serializeVisit(detail, recordHashes, scope));
}
