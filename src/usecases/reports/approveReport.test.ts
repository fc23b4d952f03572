import {
  addCustomer,
  addPhoto,
  addRecord,
  addVisitReport,
  buildAnnotation,
  buildMeasurement,
  getRecord,
  grantPro,
} from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import {
  addBusinessProfile,
  renderAndApprove,
  renderDraft,
} from '../../../test/reportBuilders';
import type { Customer } from '../../domain/customer';
import type { RecordDetail } from '../../domain/recordDetail';
import { SINGLETON_ID, tables } from '../../repositories/tables';
import { getMediaPath, MEDIA_DIRECTORY } from '../../storage/MediaStore';
import { saveAnnotations } from '../photos/saveAnnotations';
import { changeRecord } from '../records/changeRecord';
import { updateRecord } from '../records/updateRecord';
import { approveReport } from './approveReport';
import { exportReport, shareReport } from './deliverReport';
import { loadReportPreview } from './loadReportPreview';
import { deleteRevision } from './revisions';

let context: TestContext;
let customer: Customer;
let record: RecordDetail;

beforeEach(async () => {
  context = await createTestContext();
  customer = await addCustomer(context);
  record = await addRecord(context, { customerId: customer.id });
});

function editFinding(finding = 'L2 lug burnt') {
  return updateRecord(context, { id: record.id }, { finding });
}

function editCustomer(changes: Partial<Customer>) {
  return context.database.write(transaction =>
    transaction.update(tables.customers, { ...customer, ...changes }),
  );
}

async function getSnapshots() {
  return (await getRecord(context, record.id)).snapshots;
}

function listDirectory(path: string) {
  return context.services.fileSystem.listDirectory(path);
}

describe('approving', () => {
  test.each([
    ['the record', () => editFinding()],
    ['the customer', () => editCustomer({ name: 'Quay Bakery' })],
    ['the revision', () => renderAndApprove(context, record)],
  ])('refuses bytes rendered before %s changed', async (_, change) => {
    const draft = await renderDraft(context, record);
    await change();
    await expect(approveReport(context, draft)).rejects.toMatchObject({
      code: 'contentChanged',
    });
  });

  test('refuses a draft whose record changed while it was printing', async () => {
    const { pdfRenderer } = context.services;
    const renderPdf = pdfRenderer.renderPdf.bind(pdfRenderer);
    jest.spyOn(pdfRenderer, 'renderPdf').mockImplementation(async (...args) => {
      await editFinding();
      return renderPdf(...args);
    });
    await expect(renderAndApprove(context, record)).rejects.toMatchObject({
      code: 'contentChanged',
    });
  });

  test('a refused approval stores no file', async () => {
    const draft = await renderDraft(context, record);
    await editFinding();
    await approveReport(context, draft).catch(() => undefined);
    const mediaPath = `${context.mediaStore.directory}/${MEDIA_DIRECTORY}`;
    expect(await listDirectory(mediaPath)).toEqual([]);
  });

  test('two simultaneous approvals store one revision', async () => {
    const draft = await renderDraft(context, record);
    await Promise.allSettled([1, 2].map(() => approveReport(context, draft)));
    expect(await getSnapshots()).toHaveLength(1);
  });

  test("an included record's incomplete measurement blocks a visit report", async () => {
    await changeRecord(context, { id: record.id }, () => ({
      measurements: [
        buildMeasurement(context, record.id, {
          valueText: '1,2,3',
          value: null,
        }),
      ],
    }));
    const visit = await addVisitReport(context, [record.id]);
    await expect(renderAndApprove(context, visit)).rejects.toMatchObject({
      code: 'measurementInvalid',
    });
  });

  test('only approving clears a stale approval', async () => {
    const isStale = async () =>
      (await getRecord(context, record.id)).record.approvalStale;
    await editFinding('First');
    await renderAndApprove(context, record);
    await editFinding('Second');
    await editFinding('First');
    const draft = await renderDraft(context, record);
    expect(await isStale()).toBe(true);
    await approveReport(context, draft);
    expect(await isStale()).toBe(false);
  });
});

describe('the preview of an approved report', () => {
  test('is the stored PDF', async () => {
    const { bytes } = await renderAndApprove(context, record);
    expect(await loadReportPreview(context, record)).toMatchObject({
      kind: 'approved',
      bytes,
      hasReferenceDataChanged: false,
    });
  });

  test.each([
    ['address', true],
    ['notes', false],
  ])(
    "after a change of the customer's %s, offers an update: %s",
    async (field, expected) => {
      await renderAndApprove(context, record);
      await editCustomer({ [field]: 'Changed' });
      expect(await loadReportPreview(context, record)).toMatchObject({
        kind: 'approved',
        hasReferenceDataChanged: expected,
      });
    },
  );

  test("after an edit, is the next revision with the last one's options", async () => {
    await renderAndApprove(context, record, { paperSize: 'letter' });
    await editFinding();
    expect(await loadReportPreview(context, record)).toMatchObject({
      kind: 'draft',
      revision: 2,
      isApprovalStale: true,
      options: { paperSize: 'letter' },
    });
  });

  test('is a new revision when the stored PDF is lost', async () => {
    await renderAndApprove(context, record);
    const [{ fileId }] = await getSnapshots();
    await context.services.fileSystem.remove(
      context.mediaStore.locateFile(getMediaPath(fileId)).path,
    );
    expect(await loadReportPreview(context, record)).toMatchObject({
      kind: 'draft',
      revision: 2,
    });
  });
});

describe('exporting and sharing', () => {
  test('deliver the approved bytes under the number and title', async () => {
    const { bytes } = await renderAndApprove(context, record);
    await exportReport(context, record);
    await shareReport(context, record);
    const expectedFiles = [{ name: '2027-0001 Panel B inspection.pdf', bytes }];
    expect(context.services.fileExporter.exportedFiles).toMatchObject(
      expectedFiles,
    );
    expect(context.services.shareSheet.sharedFiles).toMatchObject(
      expectedFiles,
    );
  });

  test.each([exportReport, shareReport])(
    '%p needs an approval',
    async deliver => {
      await renderDraft(context, record);
      await expect(deliver(context, record)).rejects.toMatchObject({
        code: 'approvalRequired',
      });
    },
  );

  test('a mask added after approval stops the export', async () => {
    const photo = await addPhoto(context, record.id);
    await renderAndApprove(context, record);
    await saveAnnotations(context, photo, [buildAnnotation(context)]);
    await expect(exportReport(context, record)).rejects.toMatchObject({
      code: 'approvalRequired',
    });
  });

  test('exporting leaves no plaintext file', async () => {
    await renderAndApprove(context, record);
    await exportReport(context, record);
    expect(
      await listDirectory(context.services.fileSystem.cacheDirectory),
    ).toEqual([]);
  });

  test('a branded report exports unchanged after Pro is lost', async () => {
    await grantPro(context);
    await addBusinessProfile(context);
    const { bytes } = await renderAndApprove(context, record);
    await context.database.write(transaction =>
      transaction.remove(tables.entitlement, SINGLETON_ID),
    );
    await exportReport(context, record);
    expect(context.services.fileExporter.exportedFiles).toMatchObject([
      { bytes },
    ]);
  });
});

describe('revisions', () => {
  beforeEach(async () => {
    await renderAndApprove(context, record);
    await renderAndApprove(context, record);
  });

  test("deleting an earlier one keeps the latest one's approval", async () => {
    await deleteRevision(context, record, (await getSnapshots())[0].id);
    await exportReport(context, record);
    expect(context.services.fileExporter.exportedFiles).toMatchObject([
      { name: '2027-0001-R2 Panel B inspection.pdf' },
    ]);
  });

  test("a deleted one's number is not reused", async () => {
    await deleteRevision(context, record, (await getSnapshots())[0].id);
    expect((await renderDraft(context, record)).revision).toBe(3);
  });

  test('the latest one cannot be deleted', async () => {
    const [, latest] = await getSnapshots();
    await expect(
      deleteRevision(context, record, latest.id),
    ).rejects.toMatchObject({
      code: 'invalidInput',
    });
  });
});
