import { PDFDocument, PDFName, PDFRawStream } from '@cantoo/pdf-lib';

/** Each page's text, with runs of white space collapsed to one space. */
export async function readPdfPageTexts(bytes: Uint8Array): Promise<string[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  // pdf.js detaches the buffer that it is given.
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 })
    .promise;
  const pageTexts = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const { items } = await (await pdf.getPage(pageNumber)).getTextContent();
    const text = items
      .map(item => ('str' in item ? item.str + (item.hasEOL ? ' ' : '') : ''))
      .join('');
    pageTexts.push(text.replace(/\s+/g, ' ').trim());
  }
  await pdf.destroy();
  return pageTexts;
}

/** The embedded JPEG files in object order. Identical images appear once. */
export async function readPdfJpegs(bytes: Uint8Array): Promise<Uint8Array[]> {
  const pdf = await PDFDocument.load(bytes);
  return pdf.context
    .enumerateIndirectObjects()
    .flatMap(([, object]) =>
      object instanceof PDFRawStream &&
      String(object.dict.get(PDFName.of('Filter'))).includes('DCTDecode')
        ? [object.contents]
        : [],
    );
}
