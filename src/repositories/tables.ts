import { z } from 'zod';
import type { Table, TableName } from '../database/table';
import { photoAnnotationsSchema } from '../domain/annotation';
import { audioNoteSchema } from '../domain/audioNote';
import { businessProfileSchema } from '../domain/businessProfile';
import { customerSchema } from '../domain/customer';
import { entitlementSchema } from '../domain/entitlement';
import { equipmentSchema } from '../domain/equipment';
import { measurementSchema } from '../domain/measurement';
import { photoSchema } from '../domain/photo';
import { recommendedActionSchema } from '../domain/recommendedAction';
import { recordSchema } from '../domain/record';
import { reportCounterSchema, reportSnapshotSchema } from '../domain/report';
import { settingsSchema } from '../domain/settings';
import { signatureSchema } from '../domain/signature';
import type { Entity } from '../domain/storedRow';
import { visitEntrySchema, visitReportSchema } from '../domain/visitReport';

/** The id of the only row in a single-row table. */
export const SINGLETON_ID = 'current';

const singletonShape = { id: z.literal(SINGLETON_ID) };

function defineTable<Value extends Entity>(
  name: TableName,
  schema: z.ZodType<Value>,
  links: (keyof Value & string)[] = [],
): Table<Value> {
  return { name, schema, links };
}

/** A table comes after every table that it references. */
export const tables = {
  settings: defineTable('settings', settingsSchema.extend(singletonShape)),
  entitlement: defineTable(
    'entitlement',
    entitlementSchema.extend(singletonShape),
  ),
  businessProfile: defineTable(
    'businessProfile',
    businessProfileSchema.extend(singletonShape),
  ),
  reportCounters: defineTable('reportCounters', reportCounterSchema),
  customers: defineTable('customers', customerSchema),
  equipment: defineTable('equipment', equipmentSchema, ['customerId']),
  records: defineTable('records', recordSchema, [
    'customerId',
    'equipmentId',
    'previousRecordId',
  ]),
  photos: defineTable('photos', photoSchema, ['recordId', 'fileId']),
  photoAnnotations: defineTable('photoAnnotations', photoAnnotationsSchema, [
    'photoId',
  ]),
  audioNotes: defineTable('audioNotes', audioNoteSchema, [
    'recordId',
    'fileId',
  ]),
  measurements: defineTable('measurements', measurementSchema, ['recordId']),
  actions: defineTable('actions', recommendedActionSchema, ['recordId']),
  visitReports: defineTable('visitReports', visitReportSchema),
  visitEntries: defineTable('visitEntries', visitEntrySchema, [
    'visitReportId',
    'recordId',
  ]),
  signatures: defineTable('signatures', signatureSchema, [
    'recordId',
    'visitReportId',
  ]),
  reportSnapshots: defineTable('reportSnapshots', reportSnapshotSchema, [
    'recordId',
    'visitReportId',
    'fileId',
  ]),
} satisfies Record<TableName, Table<Entity>>;
