import { addCustomer, addRecord, grantPro } from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import { createPng } from '../../../test/images';
import { readBusinessProfile } from '../../repositories/singletons';
import { refreshEntitlement } from '../billing/refreshEntitlement';
import { loadReportPreview } from '../reports/loadReportPreview';
import { loadBusinessProfile } from './loadBusinessProfile';
import { pickLogo } from './pickLogo';
import { saveBusinessProfile } from './saveBusinessProfile';

const FIELDS = {
  companyName: 'Example Electrical Ltd',
  address: '1 Sample Street',
  phone: '555 0100',
  email: 'office@example.com',
};

let context: TestContext;

function pickFile(bytes: Uint8Array) {
  context.services.documentPicker.enqueueFiles([{ name: 'logo.png', bytes }]);
  return pickLogo(context, 'files');
}

async function saveNewLogo() {
  await saveBusinessProfile(context, FIELDS, await pickFile(await createPng()));
  return (await readBusinessProfile(context.database.reader))!.logo!.fileId;
}

/** Every file but the marker of the active storage generation. */
function getFilePaths() {
  return [...context.services.fileSystem.files.keys()].filter(
    path => !path.endsWith('/active'),
  );
}

function refundPro() {
  context.services.billing.setMode('refund');
  return refreshEntitlement(context);
}

beforeEach(async () => {
  context = await createTestContext();
  await grantPro(context);
});

it('deletes the file of a replaced logo', async () => {
  await saveNewLogo();
  const fileId = await saveNewLogo();
  expect(getFilePaths()).toEqual([expect.stringContaining(fileId)]);
});

it('deletes the file of a removed logo', async () => {
  await saveNewLogo();
  await saveBusinessProfile(context, FIELDS, null);
  expect(getFilePaths()).toEqual([]);
});

it('keeps an unchanged logo', async () => {
  await saveNewLogo();
  const fields = { ...FIELDS, phone: '555 0101' };
  await saveBusinessProfile(context, fields, 'unchanged');
  expect(await loadBusinessProfile(context)).toMatchObject({
    fields,
    logo: { width: 400, height: 300 },
  });
});

it('loads the fields when the logo file is missing', async () => {
  await saveNewLogo();
  context.services.fileSystem.files.clear();
  expect(await loadBusinessProfile(context)).toEqual({
    fields: FIELDS,
    logo: null,
  });
});

it('rejects a file that is not an image and deletes its copy', async () => {
  await expect(pickFile(new Uint8Array(64).fill(65))).rejects.toMatchObject({
    code: 'imageUnsupported',
  });
  expect(getFilePaths()).toEqual([]);
});

it('refuses to save without Pro and keeps no file', async () => {
  await refundPro();
  await expect(saveNewLogo()).rejects.toMatchObject({ code: 'proRequired' });
  expect(getFilePaths()).toEqual([]);
});

it('prints the customer but no company header after a refund', async () => {
  await saveNewLogo();
  const customer = await addCustomer(context);
  const { id } = await addRecord(context, { customerId: customer.id });
  await refundPro();
  await loadReportPreview(context, { kind: 'record', id });
  const [{ html }] = context.services.pdfRenderer.calls;
  expect(html).toContain(customer.name);
  expect(html).not.toContain(FIELDS.companyName);
  expect(html).not.toContain('data:image/jpeg');
});
