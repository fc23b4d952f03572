import { AppError } from '../../domain/errors';
import { removeItem } from '../../domain/lists';
import type { ReportSubject } from '../../domain/report';
import {
  signatureFieldsSchema,
  type Signature,
  type SignatureFields,
} from '../../domain/signature';
import { createId } from '../../encryption/primitives';
import { readSubjectDetail } from '../../repositories/visitDetails';
import { getTimestamp, type AppContext } from '../appContext';
import { applySubjectEdit } from '../approval/applySubjectEdit';
import { computeContentHash } from '../approval/contentHash';
import { applySettingsEdit } from '../settings/updateSettings';

/** Signs the stored content. `replacedId` is the signature that Sign Again renews. */
export async function addSignature(
  context: AppContext,
  subject: ReportSubject,
  fields: SignatureFields,
  replacedId?: string,
): Promise<void> {
  if (!signatureFieldsSchema.safeParse(fields).success) {
    throw new AppError('invalidInput', 'signerName or strokesSvg is invalid');
  }
  const { services, database } = context;
  const signerName = fields.signerName.trim();
  await database.write(async transaction => {
    const detail = await readSubjectDetail(transaction, subject);
    const signature: Signature = {
      ...fields,
      signerName,
      id: createId(services),
      recordId: subject.kind === 'record' ? subject.id : null,
      visitReportId: subject.kind === 'visit' ? subject.id : null,
      signedContentHash: await computeContentHash(
        services,
        detail,
        'signature',
      ),
      signedAt: getTimestamp(context),
    };
    await applySubjectEdit(context, transaction, subject, ({ signatures }) => ({
      signatures: [
        ...(replacedId ? removeItem(signatures, replacedId) : signatures),
        signature,
      ],
    }));
    if (fields.role === 'technician') {
      await applySettingsEdit(context, transaction, {
        technicianName: signerName,
      });
    }
  });
}
