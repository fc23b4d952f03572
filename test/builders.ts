import type { Annotation } from '../src/domain/annotation';
import type { TableName } from '../src/database/table';
import type { Measurement } from '../src/domain/measurement';
import type { Photo } from '../src/domain/photo';
import type { FieldRecord, RecordTarget } from '../src/domain/record';
import type { RecordDetail } from '../src/domain/recordDetail';
import {
  getSubjectLinks,
  NO_APPROVAL,
  type ReportSubject,
} from '../src/domain/report';
import type { Customer } from '../src/domain/customer';
import type { Equipment } from '../src/domain/equipment';
import { createId } from '../src/encryption/primitives';
import { readRecordDetail } from '../src/repositories/recordDetails';
import { writeEntitlement } from '../src/repositories/singletons';
import { tables } from '../src/repositories/tables';
import { getTimestamp, type AppContext } from '../src/usecases/appContext';
import { applySubjectEdit } from '../src/usecases/approval/applySubjectEdit';
import { computeContentHash } from '../src/usecases/approval/contentHash';
import { loadSubjectDetail } from '../src/usecases/approval/loadSubjectDetail';
import { storePhoto } from '../src/usecases/photos/storePhoto';
import { changeRecord } from '../src/usecases/records/changeRecord';
import { applyVisitEdit } from '../src/usecases/visits/changeVisitReport';
import { createJpeg, type JpegOptions } from './images';

export function buildNewTarget(context: AppContext): RecordTarget {
  return {
    id: createId(context.services),
    seed: {
      title: 'Panel B inspection',
      severity: 'medium',
      customerId: null,
      equipmentId: null,
    },
  };
}

export async function addRecord(
  context: AppContext,
  fields: Partial<FieldRecord> = {},
): Promise<RecordDetail> {
  const { id } = await changeRecord(
    context,
    buildNewTarget(context),
    ({ record }) => ({
      record: { ...record, ...fields },
    }),
  );
  return getRecord(context, id);
}

export function getRecord(
  context: AppContext,
  recordId: string,
): Promise<RecordDetail> {
  return readRecordDetail(context.database.reader, recordId);
}

export async function addPhoto(
  context: AppContext,
  recordId: string,
  options: JpegOptions = {},
): Promise<Photo> {
  const { width = 400, height = 300 } = options;
  return storePhoto(context, { id: recordId }, await createJpeg(options), {
    width,
    height,
    source: 'import',
    pairedPhotoId: null,
  });
}

/** A mask over the top-left quarter, unless `fields` say otherwise. */
export function buildAnnotation(
  context: AppContext,
  fields: Partial<Annotation> = {},
): Annotation {
  return {
    id: createId(context.services),
    kind: 'mask',
    points: [0, 0, 0.5, 0.5],
    color: '#000000',
    text: '',
    number: null,
    scale: 1,
    z: 0,
    ...fields,
  };
}

export function buildMeasurement(
  context: AppContext,
  recordId: string,
  fields: Partial<Measurement> = {},
): Measurement {
  return {
    id: createId(context.services),
    recordId,
    label: 'Loop impedance',
    valueText: '0.35',
    inputLanguage: 'en',
    value: { comparator: null, number: 0.35, fractionDigitCount: 2 },
    unit: 'Ω',
    position: 0,
    ...fields,
  };
}

function buildEntity(context: AppContext) {
  const now = getTimestamp(context);
  return { id: createId(context.services), createdAt: now, updatedAt: now };
}

export async function addCustomer(
  context: AppContext,
  fields: Partial<Customer> = {},
): Promise<Customer> {
  const customer: Customer = {
    ...buildEntity(context),
    kind: 'company',
    name: 'Harbour Bakery',
    contactName: '',
    address: '',
    phone: '',
    email: '',
    notes: '',
    ...fields,
  };
  await context.database.write(transaction =>
    transaction.insert(tables.customers, customer),
  );
  return customer;
}

export async function addEquipment(
  context: AppContext,
  fields: Partial<Equipment> = {},
): Promise<Equipment> {
  const equipment: Equipment = {
    ...buildEntity(context),
    customerId: null,
    name: 'Distribution board B',
    type: '',
    manufacturer: '',
    model: '',
    serial: '',
    locationText: '',
    notes: '',
    ...fields,
  };
  await context.database.write(transaction =>
    transaction.insert(tables.equipment, equipment),
  );
  return equipment;
}

export async function addVisitReport(
  context: AppContext,
  recordIds: string[],
): Promise<ReportSubject> {
  const entity = buildEntity(context);
  await context.database.write(async transaction => {
    await transaction.insert(tables.visitReports, {
      ...entity,
      ...NO_APPROVAL,
      title: 'Annual inspection',
      scope: '',
      limitations: '',
    });
    await applyVisitEdit(context, transaction, entity.id, () => ({
      entries: recordIds.map((recordId, position) => ({
        id: createId(context.services),
        visitReportId: entity.id,
        recordId,
        position,
      })),
    }));
  });
  return { kind: 'visit', id: entity.id };
}

export function grantPro(context: AppContext): Promise<void> {
  return context.database.write(transaction =>
    writeEntitlement(transaction, {
      proActive: true,
      productId: 'findmark_pro',
      purchaseToken: 'test-token',
      verifiedAt: getTimestamp(context),
      notListedSince: null,
    }),
  );
}

/** Approves the current content without rendering: the stored PDF is a label. */
export async function markApproved(
  context: AppContext,
  { kind, id }: ReportSubject,
): Promise<void> {
  const subject = { kind, id };
  const detail = await loadSubjectDetail(context, subject);
  const contentHash = await computeContentHash(
    context.services,
    detail,
    'approval',
  );
  const bytes = context.services.codec.toBytes(`%PDF ${contentHash}`, 'utf8');
  const createdAt = getTimestamp(context);
  await context.mediaStore.addFile(bytes, (transaction, fileId) =>
    applySubjectEdit(context, transaction, subject, ({ snapshots }) => ({
      approval: {
        reportNumber: '2027-0001',
        approvedAt: createdAt,
        approvalStale: false,
      },
      snapshots: [
        ...snapshots,
        {
          ...getSubjectLinks(subject),
          id: createId(context.services),
          fileId,
          contentHash,
          referenceDataHash: contentHash,
          businessProfileIncluded: false,
          reportNumber: '2027-0001',
          revision: snapshots.length + 1,
          options: {
            language: 'en',
            paperSize: 'a4',
            photoQuality: 'standard',
            photosPerRow: 2,
          },
          pageCount: 1,
          byteCount: bytes.length,
          createdAt,
        },
      ],
    })),
  );
}

export async function corruptRow(
  context: AppContext,
  tableName: TableName,
  id: string,
): Promise<void> {
  await context.database.reader.execute(
    `UPDATE ${tableName} SET payload = 'AAAA' WHERE id = ?`,
    [id],
  );
}
