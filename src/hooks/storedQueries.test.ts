import { QueryObserver, type QueryClient } from '@tanstack/react-query';
import { addEquipment, addRecord, corruptRow } from '../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../test/createTestContext';
import { deleteEquipment } from '../usecases/equipment/deleteEquipment';
import { loadList } from '../usecases/lists/loadList';
import { deleteRecord } from '../usecases/records/deleteRecord';
import { updateRecord } from '../usecases/records/updateRecord';
import { createQueryClient, getListQuery } from './storedQueries';

let context: TestContext;
let queryClient: QueryClient;

beforeEach(async () => {
  context = await createTestContext();
  queryClient = createQueryClient(context);
});

afterEach(() => queryClient.clear());

async function getCachedRecords() {
  const query = getListQuery(context, 'records');
  await queryClient.prefetchQuery(query);
  return queryClient.getQueryData<unknown[]>(query.queryKey)!;
}

/** Runs `commit` after the list's rows are selected and before they are cached. */
function commitDuringNextLoad(commit: () => Promise<unknown>) {
  const { reader } = context.database;
  const select = reader.select.bind(reader);
  jest.spyOn(reader, 'select').mockImplementationOnce(async (...parameters) => {
    const rows = await select(...parameters);
    await commit();
    return rows;
  });
}

const COMMITS: [string, (id: string) => Promise<unknown>][] = [
  ['an insertion', () => addRecord(context, { title: 'Added' })],
  ['an update', id => updateRecord(context, { id }, { title: 'Renamed' })],
  ['a deletion', id => deleteRecord(context, id)],
];

describe.each(COMMITS)('the cached list after %s', (_, commit) => {
  let middleId: string;

  beforeEach(async () => {
    await addRecord(context, { title: 'Oldest' });
    middleId = (await addRecord(context, { title: 'Middle' })).id;
    await addRecord(context, { title: 'Newest' });
  });

  it('equals the stored list without another statement', async () => {
    await getCachedRecords();
    await commit(middleId);
    const { statementCount } = context.services.sqlDriver;

    const cachedRecords = await getCachedRecords();

    expect(context.services.sqlDriver.statementCount).toBe(statementCount);
    expect(cachedRecords).toEqual(await loadList(context, 'records'));
  });

  it('equals the stored list when the commit completes during the load', async () => {
    commitDuringNextLoad(() => commit(middleId));

    expect(await getCachedRecords()).toEqual(
      await loadList(context, 'records'),
    );
  });

  it('equals the stored list when the commit precedes the selection', async () => {
    const [, cachedRecords] = await Promise.all([
      commit(middleId),
      getCachedRecords(),
    ]);

    expect(cachedRecords).toEqual(await loadList(context, 'records'));
  });
});

it('follows a commit that completes between the load and its caching', async () => {
  const { id } = await addRecord(context);
  const query = getListQuery(context, 'records');

  await queryClient.fetchQuery({
    ...query,
    async queryFn() {
      const rows = await query.queryFn();
      await updateRecord(context, { id }, { title: 'Renamed' });
      return rows;
    },
  });

  expect(await getCachedRecords()).toMatchObject([{ title: 'Renamed' }]);
});

it('keeps the identity of the rows that a commit does not touch', async () => {
  await addRecord(context);
  const { id } = await addRecord(context);
  const [, untouchedRow] = await getCachedRecords();

  await updateRecord(context, { id }, { title: 'Renamed' });

  expect((await getCachedRecords())[1]).toBe(untouchedRow);
});

it('ignores a transaction that rolls back', async () => {
  const { id } = await addRecord(context, { title: 'Stored' });
  await getCachedRecords();
  context.services.setControls({ freeStorage: 'full' });

  await updateRecord(context, { id }, { title: 'Lost' }).catch(() => null);

  expect(await getCachedRecords()).toMatchObject([{ title: 'Stored' }]);
});

it('unlinks cached records when their equipment is deleted', async () => {
  const equipment = await addEquipment(context);
  await addRecord(context, { equipmentId: equipment.id });
  await getCachedRecords();

  await deleteEquipment(context, equipment.id);

  expect(await getCachedRecords()).toMatchObject([{ equipmentId: null }]);
});

it('lists an unreadable row in its own position', async () => {
  await addRecord(context, { title: 'Oldest' });
  await corruptRow(context, 'records', (await addRecord(context)).id);
  await addRecord(context, { title: 'Newest' });

  expect(await getCachedRecords()).toMatchObject([
    { title: 'Newest' },
    { isUnreadable: true },
    { title: 'Oldest' },
  ]);
});

it('restarts a stored query when a commit completes during its first load', async () => {
  commitDuringNextLoad(() => addRecord(context, { title: 'Added' }));
  const observer = new QueryObserver(queryClient, {
    queryKey: ['page'],
    queryFn: () => loadList(context, 'records', 1),
    meta: { tables: ['records'] },
  });

  const firstData = await new Promise(resolve =>
    observer.subscribe(({ data }) => data && resolve(data)),
  );

  expect(firstData).toMatchObject([{ title: 'Added' }]);
});
