import { Platform } from 'react-native';
import { AppError } from '../../domain/errors';
import type { PageLayout, PdfRenderer } from '../pdf';
import { nativeFileSystem, runWrite } from './fileSystem';

/** Android reads margins only from CSS, and iOS only from the padding options. */
function addPageRule(html: string, { margins }: PageLayout): string {
  const { top, right, bottom, left } = margins;
  const rule = `@page{margin:${top}pt ${right}pt ${bottom}pt ${left}pt}`;
  return html.replace('</head>', `<style>${rule}</style></head>`);
}

export const nativePdfRenderer: PdfRenderer = {
  async renderPdf(html, layout) {
    const { generatePDF } = await import('react-native-html-to-pdf');
    return runWrite(html.length, async () => {
      // No `directory`: on Android it selects external storage.
      const { filePath } = await generatePDF({
        html: Platform.OS === 'android' ? addPageRule(html, layout) : html,
        width: layout.width,
        height: layout.height,
        paddingTop: layout.margins.top,
        paddingRight: layout.margins.right,
        paddingBottom: layout.margins.bottom,
        paddingLeft: layout.margins.left,
        // The default paper on iOS is beige.
        bgColor: '#FFFFFF',
      });
      // iOS resolves even when it could not write the file.
      if (!(await nativeFileSystem.getFileSize(filePath))) {
        throw new AppError('reportFailed', 'generatePDF wrote no output');
      }
      return filePath;
    });
  },
};
