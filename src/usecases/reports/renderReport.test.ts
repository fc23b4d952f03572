import {
  addCustomer,
  addEquipment,
  addRecord,
  addVisitReport,
  buildMeasurement,
  corruptRow,
  getRecord,
  grantPro,
} from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import {
  addBusinessProfile,
  printReport,
  renderDraft,
} from '../../../test/reportBuilders';
import type { Measurement } from '../../domain/measurement';
import { createId } from '../../encryption/primitives';
import { getTimestamp } from '../appContext';
import { computeContentHash } from '../approval/contentHash';
import { changeRecord } from '../records/changeRecord';
import { updateRecord } from '../records/updateRecord';
import { loadReportPreview } from './loadReportPreview';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function addMeasurement(id: string, fields: Partial<Measurement> = {}) {
  const measurement = buildMeasurement(context, id, fields);
  await changeRecord(context, { id }, () => ({ measurements: [measurement] }));
  return measurement;
}

function addAction(id: string, text: string) {
  const action = {
    id: createId(context.services),
    recordId: id,
    text,
    position: 0,
  };
  return changeRecord(context, { id }, () => ({
    actions: [{ ...action, dueDate: null, done: false }],
  }));
}

function addSignature(id: string, signerName = 'A. Example') {
  return changeRecord(context, { id }, async detail => ({
    signatures: [
      {
        id: createId(context.services),
        recordId: id,
        visitReportId: null,
        signerName,
        role: 'technician',
        strokesSvg: 'M0 0L10 10',
        signedAt: getTimestamp(context),
        signedContentHash: await computeContentHash(
          context.services,
          detail,
          'signature',
        ),
      },
    ],
  }));
}

test('has no company header without Pro', async () => {
  await addBusinessProfile(context);
  const { html, draft } = await printReport(context, await addRecord(context));
  expect(html).not.toContain('Example Electrical');
  expect(draft.businessProfileIncluded).toBe(false);
});

test('with Pro, prints the company apart from the customer', async () => {
  await grantPro(context);
  await addBusinessProfile(context);
  const customerId = (await addCustomer(context)).id;
  const { text } = await printReport(
    context,
    await addRecord(context, { customerId }),
  );
  expect(text).toMatch(
    /Example Electrical Ltd.*Panel B inspection.*Customer Harbour Bakery/,
  );
});

test('never prints private notes', async () => {
  const record = await addRecord(context, {
    customerId: (await addCustomer(context, { notes: 'Private' })).id,
    equipmentId: (await addEquipment(context, { notes: 'Private' })).id,
  });
  expect((await printReport(context, record)).html).not.toContain('Private');
});

test("escapes the user's text in every field", async () => {
  const text = '</title><script>"&';
  await grantPro(context);
  const contact = { address: text, phone: text, email: text };
  await addBusinessProfile(context, { companyName: text, ...contact });
  const record = await addRecord(context, {
    title: text,
    finding: text,
    customerId: (await addCustomer(context, { name: text, ...contact })).id,
    equipmentId: (await addEquipment(context, { name: text, serial: text })).id,
  });
  await addMeasurement(record.id, { label: text, unit: text });
  await addAction(record.id, text);
  await addSignature(record.id, text);
  const { html } = await printReport(context, record);
  expect(html).not.toContain('<script');
  expect(html.split('&lt;/title&gt;&lt;script&gt;&quot;&amp;').length - 1).toBe(
    17,
  );
});

test('omits empty sections, blank actions and blank measurements', async () => {
  const record = await addRecord(context);
  await addAction(record.id, ' ');
  await addMeasurement(record.id, {
    label: '',
    valueText: '',
    unit: '',
    value: null,
  });
  const { html, draft } = await printReport(context, record);
  expect(html).not.toContain('<h3');
  expect(draft.incompleteMeasurementRecordIds).toEqual([]);
});

test("keeps typed precision with the report language's separator", async () => {
  const record = await addRecord(context);
  await addMeasurement(record.id, {
    value: { comparator: '<', number: 0.5, fractionDigitCount: 2 },
  });
  expect(
    (await printReport(context, record, { language: 'de' })).text,
  ).toContain('&lt; 0,50 Ω');
});

test('an Arabic report is right-to-left', async () => {
  const { html } = await printReport(context, await addRecord(context), {
    language: 'ar',
  });
  expect(html).toContain('<html lang="ar" dir="rtl">');
});

test('marks a signature only after the signed content changes', async () => {
  const record = await addRecord(context);
  await addSignature(record.id);
  expect((await printReport(context, record)).text).not.toContain(
    'Signed before',
  );
  await updateRecord(context, { id: record.id }, { finding: 'Changed' });
  expect((await printReport(context, record)).text).toContain(
    'Signed before later changes',
  );
});

test('a follow-up names its original and prints previous values', async () => {
  const original = await addRecord(context, { title: 'First visit' });
  await addMeasurement(original.id, {
    value: { comparator: null, number: 1.2, fractionDigitCount: 1 },
  });
  const followUp = await addRecord(context, { previousRecordId: original.id });
  await addMeasurement(followUp.id);
  expect((await printReport(context, followUp)).text).toMatch(
    /Follow-up to First visit.*Loop impedance 1\.2 Ω 0\.35 Ω/,
  );
});

test('states an unreadable row in its section', async () => {
  const record = await addRecord(context);
  await corruptRow(
    context,
    'measurements',
    (await addMeasurement(record.id)).id,
  );
  const { text, draft } = await printReport(context, record);
  expect(text).toContain('Measurements 1 entry is damaged');
  expect(draft.unreadableCount).toBe(1);
});

test('reports a renderer failure without its message', async () => {
  jest
    .spyOn(context.services.pdfRenderer, 'renderPdf')
    .mockRejectedValue(new Error('Panel B inspection'));
  await expect(
    renderDraft(context, await addRecord(context)),
  ).rejects.toMatchObject({
    code: 'reportFailed',
    message: expect.not.stringContaining('Panel B'),
  });
});

test('an aborted preview prints nothing', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(
    loadReportPreview(context, await addRecord(context), {
      signal: controller.signal,
    }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(context.services.pdfRenderer.calls).toEqual([]);
});

describe('a visit report', () => {
  async function addVisit() {
    const equipmentId = (await addEquipment(context)).id;
    const records = [
      await addRecord(context, {
        title: 'Lug',
        severity: 'high',
        equipmentId,
        deadline: '2027-03-19',
      }),
      await addRecord(context, { title: 'Label', severity: 'low' }),
    ];
    const recordIds = records.map(({ id }) => id);
    return { recordIds, visit: await addVisitReport(context, recordIds) };
  }

  test('counts its findings by severity', async () => {
    const { text } = await printReport(context, (await addVisit()).visit);
    expect(text).toContain('Critical 0 High 1 Medium 0 Low 1 Info 0');
  });

  test('lists its findings in a table and then in full', async () => {
    const { text } = await printReport(context, (await addVisit()).visit);
    expect(text).toMatch(
      /1 Lug Distribution board B High Draft 19 Mar 2027 2 Label.*1\. Lug.*2\. Label/,
    );
  });

  test('keeps the position of an unreadable record', async () => {
    const { recordIds, visit } = await addVisit();
    await corruptRow(context, 'records', recordIds[0]);
    const { text } = await printReport(context, visit);
    expect(text).toMatch(/1\. This record is damaged.*2\. Label/);
  });

  test('that mixes customers is refused before rendering', async () => {
    const { recordIds, visit } = await addVisit();
    const { record } = await getRecord(context, recordIds[0]);
    const customerId = (await addCustomer(context)).id;
    await changeRecord(context, { id: record.id }, () => ({
      record: { ...record, customerId },
    }));
    await expect(renderDraft(context, visit)).rejects.toMatchObject({
      code: 'mixedCustomers',
    });
    expect(context.services.pdfRenderer.calls).toEqual([]);
  });
});
