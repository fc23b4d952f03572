import { getTextDirection } from '../domain/languages';
import { concatenateBytes } from '../encryption/primitives';
import { PAGE_LAYOUTS } from './pageLayout';
import { getDocumentTitle } from './renderReportHtml';
import type { ReportContent } from './reportContent';

export interface PdfFile {
  bytes: Uint8Array;
  pageCount: number;
}

/** In points. */
const FONT_SIZE = 8.5;
const BASELINE = 26;

/**
 * Adds the footer and the document title, neither of which iOS can take from
 * the HTML. The update is incremental, because a rewrite copies every photo.
 */
export async function stampPageNumbers(
  bytes: Uint8Array,
  content: ReportContent,
): Promise<PdfFile> {
  const { PDFDocument, ParseSpeeds, PDFRef, rgb, StandardFonts } =
    await import('@cantoo/pdf-lib');
  const pdf = await PDFDocument.load(bytes, {
    parseSpeed: ParseSpeeds.Fastest,
    updateMetadata: false,
  });
  // Changes are marked by hand: `forIncrementalUpdate` finds them by searching
  // the whole document for each one, which is quadratic in the page count.
  const snapshot = pdf.takeSnapshot();
  pdf.setTitle(getDocumentTitle(content));
  const { Info } = pdf.context.trailerInfo;
  if (Info instanceof PDFRef) {
    snapshot.markRefForSave(Info);
  }

  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  const style = { font, size: FONT_SIZE, color: rgb(0.36, 0.42, 0.5) };
  const { language, paperSize } = content.options;
  const { margins } = PAGE_LAYOUTS[paperSize];
  const pages = pdf.getPages();
  pages.forEach((page, index) => {
    const texts = [
      `${content.reportNumber} · ${content.revision}`,
      `${index + 1} / ${pages.length}`,
    ];
    const [leftText, rightText] =
      getTextDirection(language) === 'rtl' ? texts.reverse() : texts;
    const rightWidth = font.widthOfTextAtSize(rightText, FONT_SIZE);
    page.drawText(leftText, { ...style, x: margins.left, y: BASELINE });
    page.drawText(rightText, {
      ...style,
      x: page.getWidth() - margins.right - rightWidth,
      y: BASELINE,
    });
    // iOS stores a page's resources as separate objects.
    const { Resources, Font, Contents } = page.node.normalizedEntries();
    snapshot.markObjsForSave([page.node, Resources, Font, Contents!]);
  });
  const increment = await pdf.saveIncremental(snapshot, {
    useObjectStreams: false,
    objectsPerTick: Infinity,
  });
  return {
    bytes: concatenateBytes([bytes, increment]),
    pageCount: pages.length,
  };
}
