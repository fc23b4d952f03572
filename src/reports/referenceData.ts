import type { RowReader } from '../database/RowReader';
import type { BusinessProfile } from '../domain/businessProfile';
import type { Customer } from '../domain/customer';
import type { Equipment } from '../domain/equipment';
import { isReadable, type StoredRow } from '../domain/storedRow';
import { getSubjectRecords, type SubjectDetail } from '../domain/visitDetail';
import { isProActive, readBusinessProfile } from '../repositories/singletons';
import { tables } from '../repositories/tables';

type PrintedCustomer = Pick<
  Customer,
  'name' | 'contactName' | 'address' | 'phone' | 'email'
>;

type PrintedEquipment = Pick<
  Equipment,
  'name' | 'type' | 'manufacturer' | 'model' | 'serial' | 'locationText'
>;

/** What a report prints beyond its content hash. Private notes never enter. */
export interface ReferenceData {
  company: BusinessProfile | null;
  customer: PrintedCustomer | 'unreadable' | null;
  equipmentById: Record<string, PrintedEquipment | 'unreadable' | null>;
}

function getPrintedCustomer(
  row: StoredRow<Customer> | null,
): ReferenceData['customer'] {
  if (row === null || !isReadable(row)) {
    return row && 'unreadable';
  }
  const { name, contactName, address, phone, email } = row;
  return { name, contactName, address, phone, email };
}

function getPrintedEquipment(
  row: StoredRow<Equipment> | null,
): ReferenceData['equipmentById'][string] {
  if (row === null || !isReadable(row)) {
    return row && 'unreadable';
  }
  const { name, type, manufacturer, model, serial, locationText } = row;
  return { name, type, manufacturer, model, serial, locationText };
}

async function readCompany(reader: RowReader): Promise<BusinessProfile | null> {
  const profile =
    (await isProActive(reader)) && (await readBusinessProfile(reader));
  if (!profile) {
    return null;
  }
  const { companyName, address, phone, email, logo } = profile;
  return { companyName, address, phone, email, logo };
}

/** The key order is fixed, so the result's JSON can be hashed. */
export async function readReferenceData(
  reader: RowReader,
  detail: SubjectDetail,
): Promise<ReferenceData> {
  const records = getSubjectRecords(detail).map(({ record }) => record);
  const equipmentById: ReferenceData['equipmentById'] = {};
  for (const { equipmentId } of records) {
    if (equipmentId !== null && !(equipmentId in equipmentById)) {
      equipmentById[equipmentId] = getPrintedEquipment(
        await reader.find(tables.equipment, equipmentId),
      );
    }
  }
  const customerId = records.at(0)?.customerId;
  return {
    company: await readCompany(reader),
    customer: customerId
      ? getPrintedCustomer(await reader.find(tables.customers, customerId))
      : null,
    equipmentById,
  };
}
