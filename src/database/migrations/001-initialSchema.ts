const CASCADE = 'ON DELETE CASCADE';
const UNLINK = 'ON DELETE SET NULL';

const RECORD_CHILD = `recordId TEXT NOT NULL REFERENCES records (id) ${CASCADE}`;
const SUBJECT_CHILD = [
  `recordId TEXT REFERENCES records (id) ${CASCADE}`,
  `visitReportId TEXT REFERENCES visitReports (id) ${CASCADE}`,
];
const FILE = 'fileId TEXT NOT NULL';

/** Creates an entity table and an index on each of its foreign keys. */
function defineTable(name: string, linkColumns: string[] = []): string[] {
  const columns = [
    'sequence INTEGER PRIMARY KEY',
    'id TEXT NOT NULL UNIQUE',
    ...linkColumns,
    'payload TEXT NOT NULL',
  ];
  const indexes = linkColumns
    .filter(definition => definition.includes('REFERENCES'))
    .map(definition => definition.split(' ')[0])
    .map(column => `CREATE INDEX ${name}_${column} ON ${name} (${column})`);
  return [`CREATE TABLE ${name} (${columns.join(', ')})`, ...indexes];
}

export const initialSchema: string[] = [
  ...defineTable('settings'),
  ...defineTable('entitlement'),
  ...defineTable('businessProfile'),
  ...defineTable('reportCounters'),
  ...defineTable('customers'),
  ...defineTable('equipment', [
    `customerId TEXT REFERENCES customers (id) ${UNLINK}`,
  ]),
  ...defineTable('records', [
    `customerId TEXT REFERENCES customers (id) ${UNLINK}`,
    `equipmentId TEXT REFERENCES equipment (id) ${UNLINK}`,
    `previousRecordId TEXT REFERENCES records (id) ${UNLINK}`,
  ]),
  ...defineTable('photos', [RECORD_CHILD, FILE]),
  ...defineTable('photoAnnotations', [
    `photoId TEXT NOT NULL REFERENCES photos (id) ${CASCADE}`,
  ]),
  ...defineTable('audioNotes', [RECORD_CHILD, FILE]),
  ...defineTable('measurements', [RECORD_CHILD]),
  ...defineTable('actions', [RECORD_CHILD]),
  ...defineTable('visitReports'),
  ...defineTable('visitEntries', [
    `visitReportId TEXT NOT NULL REFERENCES visitReports (id) ${CASCADE}`,
    RECORD_CHILD,
  ]),
  ...defineTable('signatures', SUBJECT_CHILD),
  ...defineTable('reportSnapshots', [...SUBJECT_CHILD, FILE]),
  'CREATE TABLE pendingDeletions (path TEXT NOT NULL PRIMARY KEY)',
];
