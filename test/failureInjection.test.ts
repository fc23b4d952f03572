import { isDeepStrictEqual } from 'node:util';
import { openAppContext } from '../src/usecases/appContext';
import { deleteAllData } from '../src/usecases/backup/deleteAllData';
import { saveAnnotations } from '../src/usecases/photos/saveAnnotations';
import { deleteRecord } from '../src/usecases/records/deleteRecord';
import { updateRecord } from '../src/usecases/records/updateRecord';
import { approveReport } from '../src/usecases/reports/approveReport';
import { loadReportPreview } from '../src/usecases/reports/loadReportPreview';
import {
  addEveryEntity,
  cachePasswordKeys,
  createBackupBytes,
  restoreBackupBytes,
} from './backups';
import { addPhoto, addRecord, buildAnnotation } from './builders';
import { createTestContext } from './createTestContext';
import { createTestServices } from './createTestServices';
import { createFaultInjector, seedRandomBytes } from './faultInjection';
import { readStoredState } from './storedState';

jest.setTimeout(600_000);

async function startDevice(services) {
  const context = await openAppContext(services);
  await context.renditions.pause();
  // Background renditions would add operations of their own to the count.
  context.renditions.resume = () => undefined;
  return context;
}

/** The restart deletes replaced storage, so it is part of these operations. */
async function restartAfter(context, operation) {
  await operation;
  await openAppContext(context.services);
}

/** Each entry prepares its input and returns the operation under test. */
const OPERATIONS = {
  'adding a photo':
    async (context, { record }) =>
    () =>
      addPhoto(context, record.id, { width: 16, height: 16 }),
  autosave:
    async (context, { record }) =>
    () =>
      updateRecord(context, { id: record.id }, { finding: 'Replaced' }),
  'saving annotations':
    async (context, { photo }) =>
    () =>
      saveAnnotations(context, photo, [
        buildAnnotation(context, { points: [0, 0, 1, 1] }),
      ]),
  async approving(context) {
    const { id } = await addRecord(context, { finding: 'Cover missing' });
    const draft = await loadReportPreview(context, { kind: 'record', id });
    // A rendered PDF holds the time of its rendering, which differs per run.
    const bytes = context.services.codec.toBytes('%PDF', 'utf8');
    return () => approveReport(context, { ...draft, bytes });
  },
  'deleting a record':
    async (context, { record }) =>
    () =>
      deleteRecord(context, record.id),
  async restoring(context) {
    const bytes = await createBackupBytes(context);
    await addRecord(context, { title: 'After the backup' });
    return () => restartAfter(context, restoreBackupBytes(context, bytes));
  },
  'deleting all data': async context => () =>
    restartAfter(context, deleteAllData(context.services, context)),
};

async function runWithFault(prepareOperation, kind, successCount) {
  const device = await createTestServices();
  seedRandomBytes(device);
  cachePasswordKeys(device.crypto);
  const injector = createFaultInjector(device);
  const context = await startDevice(injector.services);
  const runOperation = await prepareOperation(
    context,
    await addEveryEntity(context),
  );
  const oldState = await readStoredState(context);

  injector.scheduleFault(kind, successCount);
  const hasSucceeded = await runOperation().then(
    () => true,
    () => false,
  );

  const state = await readStoredState(await createTestContext(device));
  return {
    device,
    oldState,
    state,
    hasSucceeded,
    hasFailed: injector.hasFailed(),
  };
}

describe.each(Object.entries(OPERATIONS))('%s', (_, prepareOperation) => {
  it.each(['error', 'death'])(
    'leaves the old or the new state after %s at any step',
    async kind => {
      const { oldState, state: newState } = await runWithFault(
        prepareOperation,
        kind,
        Infinity,
      );
      expect(newState).not.toEqual(oldState);

      for (
        let successCount = 0, hasFailed = true;
        hasFailed;
        successCount += 1
      ) {
        const run = await runWithFault(prepareOperation, kind, successCount);
        hasFailed = run.hasFailed;
        const mustBeNew =
          run.hasSucceeded || !isDeepStrictEqual(run.state, run.oldState);
        expect({
          successCount,
          state: run.state,
          keyCount: run.device.keychainEntries.size,
          databaseCount: run.device.sqlDriver.listDatabaseNames().length,
        }).toEqual({
          successCount,
          state: mustBeNew ? newState : oldState,
          keyCount: 1,
          databaseCount: 1,
        });
      }
    },
  );
});
