import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import type { ReportContent } from './reportContent';
import { stampPageNumbers } from './stampPageNumbers';

const CONTENT = {
  title: 'لوحة B-12',
  reportNumber: '2027-0042',
  revision: 1,
  options: { language: 'en', paperSize: 'a4' },
} as ReportContent;

async function createUntitledPdf() {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.addPage();
  pdf.addPage();
  return pdf.save({ useObjectStreams: false });
}

test('gives a title to a PDF that has none', async () => {
  const { bytes } = await stampPageNumbers(await createUntitledPdf(), CONTENT);
  const pdf = await PDFDocument.load(bytes, { updateMetadata: false });
  expect(pdf.getTitle()).toBe('2027-0042 لوحة B-12');
});

test('replaces an existing title', async () => {
  const original = await PDFDocument.create();
  original.setTitle('about:blank');
  const { bytes } = await stampPageNumbers(await original.save(), CONTENT);
  expect((await PDFDocument.load(bytes)).getTitle()).toContain('2027-0042');
});

test("stores the footer's font when a page's resources are separate objects", async () => {
  const original = await PDFDocument.create();
  const { context } = original;
  const resources = context.obj({ Font: context.register(context.obj({})) });
  original.addPage().node.set(PDFName.Resources, context.register(resources));
  const { bytes } = await stampPageNumbers(
    await original.save({ useObjectStreams: false }),
    CONTENT,
  );
  const { node } = (await PDFDocument.load(bytes)).getPage(0);
  expect(node.normalizedEntries().Font.toString()).toContain('Helvetica');
});

test('appends to the original bytes instead of rewriting them', async () => {
  const original = await createUntitledPdf();
  const { bytes } = await stampPageNumbers(original, CONTENT);
  expect(bytes.subarray(0, original.length)).toEqual(original);
});

test('works without the globals that Hermes lacks', async () => {
  const original = await createUntitledPdf();
  const globals = globalThis as Record<string, unknown>;
  const { TextDecoder: decoder, structuredClone: clone } = globals;
  Object.assign(globals, {
    TextDecoder: undefined,
    structuredClone: undefined,
  });
  try {
    jest.resetModules();
    expect((await stampPageNumbers(original, CONTENT)).pageCount).toBe(2);
  } finally {
    Object.assign(globals, { TextDecoder: decoder, structuredClone: clone });
  }
});
