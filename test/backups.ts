import type { ProgressOptions } from '../src/domain/progress';
import { createId } from '../src/encryption/primitives';
import { writeBusinessProfile } from '../src/repositories/singletons';
import { tables } from '../src/repositories/tables';
import type { CryptoProvider } from '../src/services/cryptoProvider';
import {
  readPlaintextFile,
  writeTemporaryFile,
} from '../src/storage/plaintextFiles';
import { getTimestamp, type AppContext } from '../src/usecases/appContext';
import { createBackup } from '../src/usecases/backup/createBackup';
import { openBackup } from '../src/usecases/backup/openBackup';
import { restoreBackup } from '../src/usecases/backup/restoreBackup';
import { saveAnnotations } from '../src/usecases/photos/saveAnnotations';
import { changeRecord } from '../src/usecases/records/changeRecord';
import { updateSettings } from '../src/usecases/settings/updateSettings';
import {
  addCustomer,
  addEquipment,
  addPhoto,
  addRecord,
  addVisitReport,
  buildAnnotation,
  buildMeasurement,
  markApproved,
} from './builders';

export const PASSWORD = 'correct horse';

export const IGNORED_PROGRESS: ProgressOptions = {
  onProgress() {},
  signal: new AbortController().signal,
};

/** Stores at least one row in every table that a backup covers. */
export async function addEveryEntity(context: AppContext) {
  const { services, mediaStore } = context;
  const createdAt = getTimestamp(context);
  await updateSettings(context, {
    firstRunCompleted: true,
    defaultSeverity: 'high',
  });
  const customer = await addCustomer(context);
  const equipment = await addEquipment(context, { customerId: customer.id });
  const links = { customerId: customer.id, equipmentId: equipment.id };
  const { id: recordId } = await addRecord(context, {
    ...links,
    finding: 'L2 lug burnt, <0.5 Ω, 配电箱',
  });
  const photo = await addPhoto(context, recordId, { width: 64, height: 48 });
  await saveAnnotations(context, photo, [buildAnnotation(context)]);

  const audioFileId = await mediaStore.addFile(
    services.codec.toBytes('audio', 'utf8'),
    async (_, fileId) => fileId,
  );
  const createChild = () => ({ id: createId(services), recordId });
  await changeRecord(context, { id: recordId }, () => ({
    measurements: [buildMeasurement(context, recordId)],
    actions: [
      {
        ...createChild(),
        text: 'Replace the lug',
        dueDate: '2027-03-19',
        done: false,
        position: 0,
      },
    ],
    audioNotes: [
      {
        ...createChild(),
        fileId: audioFileId,
        durationSec: 42,
        transcript: 'Smells burnt',
        createdAt,
      },
    ],
    signatures: [
      {
        ...createChild(),
        visitReportId: null,
        signerName: 'A. Example',
        role: 'technician',
        strokesSvg: 'M0 0 L9 9',
        signedContentHash: '0'.repeat(64),
        signedAt: createdAt,
      },
    ],
  }));
  await addRecord(context, {
    ...links,
    title: 'Return visit',
    previousRecordId: recordId,
  });
  await mediaStore.addFile(
    services.codec.toBytes('logo', 'utf8'),
    async (transaction, fileId) => {
      await transaction.insert(tables.reportCounters, {
        id: '2027',
        lastNumber: 41,
      });
      await writeBusinessProfile(transaction, {
        companyName: 'Example Electrical Ltd',
        address: '',
        phone: '',
        email: '',
        logo: { fileId, width: 1, height: 1 },
      });
    },
  );
  const record = { kind: 'record', id: recordId } as const;
  const visit = await addVisitReport(context, [recordId]);
  await markApproved(context, record);
  await markApproved(context, visit);
  return { record, visit, photo };
}

export async function createBackupBytes(
  context: AppContext,
  password = PASSWORD,
): Promise<Uint8Array> {
  const { file } = await createBackup(context, password, IGNORED_PROGRESS);
  const bytes = await readPlaintextFile(context.services, file.path);
  await file.release();
  return bytes;
}

/** The caller restarts the app to see the restored data. */
export async function restoreBackupBytes(
  context: AppContext,
  bytes: Uint8Array,
  password = PASSWORD,
): Promise<void> {
  const { services } = context;
  const file = await writeTemporaryFile(services, 'backup', bytes);
  const backup = await openBackup(services, file.path, password);
  await restoreBackup(services, context, backup, IGNORED_PROGRESS);
}

const derivedKeys = new Map<string, Promise<Uint8Array>>();

/** Real scrypt, run once per input, for tests that open one archive often. */
export function cachePasswordKeys(crypto: CryptoProvider): void {
  const { derivePasswordKey } = crypto;
  crypto.derivePasswordKey = (...inputs) => {
    const cacheKey = JSON.stringify(inputs);
    const key = derivedKeys.get(cacheKey) ?? derivePasswordKey(...inputs);
    derivedKeys.set(cacheKey, key);
    return key;
  };
}
