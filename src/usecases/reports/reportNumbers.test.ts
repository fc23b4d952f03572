import {
  addRecord,
  addVisitReport,
  corruptRow,
  getRecord,
} from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import { renderDraft } from '../../../test/reportBuilders';
import { deleteRecord } from '../records/deleteRecord';
import { assignReportNumber, raiseNextReportNumber } from './reportNumbers';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function numberNewRecord() {
  return assignReportNumber(context, await addRecord(context));
}

test('the first preview assigns a number that later previews keep', async () => {
  const record = await addRecord(context);
  await renderDraft(context, record);
  expect((await renderDraft(context, record)).reportNumber).toBe('2027-0001');
  expect((await getRecord(context, record.id)).record.reportNumber).toBe(
    '2027-0001',
  );
});

test('concurrent previews of one record use one number', async () => {
  const record = await addRecord(context);
  await Promise.all([
    renderDraft(context, record),
    renderDraft(context, record),
  ]);
  expect(await numberNewRecord()).toBe('2027-0002');
});

test('records and visit reports share the counter', async () => {
  await numberNewRecord();
  const visit = await addVisitReport(context, [(await addRecord(context)).id]);
  expect(await assignReportNumber(context, visit)).toBe('2027-0002');
});

test("a deleted record's number is not reused", async () => {
  const record = await addRecord(context);
  await assignReportNumber(context, record);
  await deleteRecord(context, record.id);
  expect(await numberNewRecord()).toBe('2027-0002');
});

test('each year counts from 1, and an earlier year resumes', async () => {
  await numberNewRecord();
  const now = jest.spyOn(context.services.clock, 'now');
  now.mockReturnValue(new Date(2028, 0, 1));
  expect(await numberNewRecord()).toBe('2028-0001');
  now.mockRestore();
  expect(await numberNewRecord()).toBe('2027-0002');
});

test('an unreadable counter continues after the highest stored number', async () => {
  await raiseNextReportNumber(context, 41);
  await numberNewRecord();
  await corruptRow(context, 'reportCounters', '2027');
  expect(await numberNewRecord()).toBe('2027-0042');
});

test.each([41, 42.5, NaN, 1_000_000])(
  'refuses to go from 42 to %s',
  async number => {
    await raiseNextReportNumber(context, 42);
    await expect(raiseNextReportNumber(context, number)).rejects.toMatchObject({
      code: 'invalidInput',
    });
    expect(await numberNewRecord()).toBe('2027-0042');
  },
);
