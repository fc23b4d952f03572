import type { CustomerReports } from '../../domain/customerHistory';
import { isReadable } from '../../domain/storedRow';
import { tables } from '../../repositories/tables';
import type { AppContext } from '../appContext';

const RECORD_IDS = 'SELECT id FROM records WHERE customerId = ?';
const VISIT_REPORT_IDS = `SELECT visitReportId FROM visitEntries
  WHERE recordId IN (${RECORD_IDS})`;

/** A visit report belongs to the customer of its records. */
export async function loadCustomerReports(
  { database: { reader } }: AppContext,
  customerId: string,
): Promise<CustomerReports> {
  const visitReports = await reader.select(
    tables.visitReports,
    `WHERE id IN (${VISIT_REPORT_IDS}) ORDER BY sequence`,
    [customerId],
  );
  const snapshots = await reader.select(
    tables.reportSnapshots,
    `WHERE recordId IN (${RECORD_IDS})
      OR visitReportId IN (${VISIT_REPORT_IDS}) ORDER BY sequence`,
    [customerId, customerId],
  );
  return {
    visitReports: visitReports.filter(isReadable),
    snapshots: snapshots.filter(isReadable),
  };
}
