import { isReadable } from '../../domain/storedRow';
import type { VisitEntry } from '../../domain/visitReport';
import { tables } from '../../repositories/tables';
import type { AppContext } from '../appContext';

/** The readable entries of all visit reports. */
export async function loadVisitEntries({
  database,
}: AppContext): Promise<VisitEntry[]> {
  const rows = await database.read(reader =>
    reader.select(tables.visitEntries, ''),
  );
  return rows.filter(isReadable);
}
