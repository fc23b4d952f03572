import { addDays, toCalendarDate } from '../src/domain/calendarDate';
import type { Customer } from '../src/domain/customer';
import type { Equipment } from '../src/domain/equipment';
import type { MeasuredValue } from '../src/domain/measurement';
import { createId } from '../src/encryption/primitives';
import {
  isProActive,
  writeBusinessProfile,
} from '../src/repositories/singletons';
import { tables } from '../src/repositories/tables';
import { getTimestamp, type AppContext } from '../src/usecases/appContext';
import { computeContentHash } from '../src/usecases/approval/contentHash';
import { saveAnnotations } from '../src/usecases/photos/saveAnnotations';
import { storePhoto } from '../src/usecases/photos/storePhoto';
import { changeRecord } from '../src/usecases/records/changeRecord';
import { updateRecord } from '../src/usecases/records/updateRecord';
import {
  SAMPLE_CUSTOMERS,
  SAMPLE_EQUIPMENT,
  SAMPLE_RECORDS,
  SAMPLE_SIGNATURES,
  type SampleRecord,
} from './sampleRecords';
import { createBreakerPanelPhoto } from './views/breakerPanel';

const HOUR_MS = 3_600_000;
/** Small, so that the samples load quickly. */
const PHOTO_SIZE = { width: 900, height: 1200 };

/** A context whose clock runs `ageInHours` behind. */
function backdateContext(context: AppContext, ageInHours: number): AppContext {
  const clock = { now: () => new Date(Date.now() - ageInHours * HOUR_MS) };
  return { ...context, services: { ...context.services, clock } };
}

function createEntity(
  context: AppContext,
): Pick<Customer, 'id' | 'createdAt' | 'updatedAt'> {
  const now = getTimestamp(context);
  return { id: createId(context.services), createdAt: now, updatedAt: now };
}

function getDateInDays(dayCount: number | null | undefined): string | null {
  return typeof dayCount === 'number'
    ? addDays(toCalendarDate(new Date()), dayCount)
    : null;
}

function readSampleValue(valueText: string): MeasuredValue {
  return {
    comparator: valueText.startsWith('>') ? '>' : null,
    number: Number(valueText.replace('>', '')),
    fractionDigitCount: valueText.split('.')[1]?.length ?? 0,
  };
}

async function addSampleRecord(
  context: AppContext,
  sample: SampleRecord,
  equipment: Equipment,
): Promise<void> {
  const { title, finding, severity, status } = sample;
  const recordId = createId(context.services);
  const createChild = (position: number) => ({
    id: createId(context.services),
    recordId,
    position,
  });
  const seed = {
    title,
    severity,
    equipmentId: equipment.id,
    customerId: equipment.customerId,
  };

  await changeRecord(context, { id: recordId, seed }, ({ record }) => ({
    record: {
      ...record,
      finding,
      deadline: getDateInDays(sample.deadlineInDays),
    },
    measurements: (sample.measurements ?? []).map(
      ([label, valueText, unit], index) => ({
        ...createChild(index),
        label,
        valueText,
        unit,
        inputLanguage: 'en',
        value: readSampleValue(valueText),
      }),
    ),
    actions: (sample.actions ?? []).map(([text, dueInDays, done], index) => ({
      ...createChild(index),
      text,
      done,
      dueDate: getDateInDays(dueInDays),
    })),
  }));
  await updateRecord(context, { id: recordId }, { status });

  for (const [index, { annotations }] of sample.photos.entries()) {
    const bytes = await createBreakerPanelPhoto(
      {
        seed: sample.equipmentIndex + index,
      },
      PHOTO_SIZE,
    );
    const photo = await storePhoto(context, { id: recordId }, bytes, {
      ...PHOTO_SIZE,
      source: 'camera',
      pairedPhotoId: null,
    });
    if (annotations) {
      await saveAnnotations(
        context,
        photo,
        annotations.map((fields, z) => ({
          id: createId(context.services),
          kind: 'mask',
          points: [],
          color: '#000000',
          text: '',
          number: null,
          scale: 1,
          z,
          ...fields,
        })),
      );
    }
  }
  await changeRecord(context, { id: recordId }, ({ photos }) => ({
    photos: photos.map((photo, index) => ({
      ...photo,
      caption: sample.photos[index].caption,
    })),
  }));

  if (sample.isSigned) {
    await changeRecord(context, { id: recordId }, async detail => {
      const signedContentHash = await computeContentHash(
        context.services,
        detail,
        'signature',
      );
      return {
        signatures: SAMPLE_SIGNATURES.map(fields => ({
          ...fields,
          id: createId(context.services),
          recordId,
          visitReportId: null,
          signedContentHash,
          signedAt: getTimestamp(context),
        })),
      };
    });
  }
}

/** Customers and branding are added only with Pro. */
export async function loadSampleData(context: AppContext): Promise<void> {
  const isPro = await isProActive(context.database.reader);
  const setupContext = backdateContext(context, 24 * 13);
  const customers: Customer[] = (isPro ? SAMPLE_CUSTOMERS : []).map(fields => ({
    ...createEntity(setupContext),
    kind: 'company',
    name: '',
    contactName: '',
    address: '',
    phone: '',
    email: '',
    notes: '',
    ...fields,
  }));
  const equipment: Equipment[] = SAMPLE_EQUIPMENT.map(
    ({ customerIndex, ...fields }) => ({
      ...createEntity(setupContext),
      customerId: customers[customerIndex]?.id ?? null,
      name: '',
      type: '',
      manufacturer: '',
      model: '',
      serial: '',
      locationText: '',
      notes: '',
      ...fields,
    }),
  );

  await context.database.write(async transaction => {
    await transaction.insertAll(tables.customers, customers);
    await transaction.insertAll(tables.equipment, equipment);
    if (isPro) {
      await writeBusinessProfile(transaction, {
        companyName: 'Example Electrical Ltd',
        address: '1 Sample Street, Testville',
        phone: '555 0100',
        email: 'office@example.com',
        logo: null,
      });
    }
  });
  for (const sample of SAMPLE_RECORDS) {
    await addSampleRecord(
      backdateContext(context, sample.ageInHours),
      sample,
      equipment[sample.equipmentIndex],
    );
  }
}
