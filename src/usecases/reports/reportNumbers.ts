import type { RowReader } from '../../database/RowReader';
import { AppError } from '../../domain/errors';
import type { ReportSubject } from '../../domain/report';
import {
  formatReportNumber,
  MAX_REPORT_SEQUENCE_NUMBER,
} from '../../domain/reportRules';
import { isReadable } from '../../domain/storedRow';
import { getSubjectEntity } from '../../domain/visitDetail';
import { tables } from '../../repositories/tables';
import { readSubjectDetail } from '../../repositories/visitDetails';
import type { AppContext } from '../appContext';
import { applySubjectEdit } from '../approval/applySubjectEdit';

export interface NextReportNumber {
  year: string;
  sequenceNumber: number;
}

/** Replaces an unreadable counter, so that no existing number is repeated. */
async function findHighestNumber(
  reader: RowReader,
  year: string,
): Promise<number> {
  const records = await reader.select(tables.records, '');
  const visitReports = await reader.select(tables.visitReports, '');
  return [...records.filter(isReadable), ...visitReports.filter(isReadable)]
    .map(({ reportNumber }) => (reportNumber ?? '').split('-'))
    .filter(([numberYear]) => numberYear === year)
    .reduce((highest, [, digits]) => Math.max(highest, Number(digits)), 0);
}

export async function loadNextReportNumber(
  { services, database }: AppContext,
  reader: RowReader = database.reader,
): Promise<NextReportNumber> {
  const year = String(services.clock.now().getFullYear());
  const counter = await reader.find(tables.reportCounters, year);
  if (counter === null) {
    return { year, sequenceNumber: 1 };
  }
  const lastNumber = isReadable(counter)
    ? counter.lastNumber
    : await findHighestNumber(reader, year);
  return { year, sequenceNumber: lastNumber + 1 };
}

/** A subject keeps its first number, also in later years. */
export function assignReportNumber(
  context: AppContext,
  subject: ReportSubject,
): Promise<string> {
  return context.database.write(async transaction => {
    const detail = await readSubjectDetail(transaction, subject);
    const storedNumber = getSubjectEntity(detail).reportNumber;
    if (storedNumber !== null) {
      return storedNumber;
    }
    const next = await loadNextReportNumber(context, transaction);
    const reportNumber = formatReportNumber(next.year, next.sequenceNumber);
    await transaction.replace(tables.reportCounters, {
      id: next.year,
      lastNumber: next.sequenceNumber,
    });
    await applySubjectEdit(context, transaction, subject, () => ({
      approval: { reportNumber },
    }));
    return reportNumber;
  });
}

export function raiseNextReportNumber(
  context: AppContext,
  sequenceNumber: number,
): Promise<void> {
  return context.database.write(async transaction => {
    const next = await loadNextReportNumber(context, transaction);
    if (
      !Number.isInteger(sequenceNumber) ||
      sequenceNumber < next.sequenceNumber ||
      sequenceNumber > MAX_REPORT_SEQUENCE_NUMBER
    ) {
      throw new AppError(
        'invalidInput',
        `sequenceNumber=${sequenceNumber} is outside ${next.sequenceNumber}..${MAX_REPORT_SEQUENCE_NUMBER}`,
      );
    }
    await transaction.replace(tables.reportCounters, {
      id: next.year,
      lastNumber: sequenceNumber - 1,
    });
  });
}
