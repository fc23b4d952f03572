import type { PDFDocumentProxy, PDFWorker } from 'pdfjs-dist';
import pdfWorkerUrl from 'pdfjs-dist/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FileSystem } from '../../src/services/fileSystem';
import { readWholeFile } from '../fakes/fileSystemLimits';

let worker: PDFWorker | undefined;

async function openDocument(
  fileSystem: FileSystem,
  path: string,
): Promise<PDFDocumentProxy> {
  const data = await readWholeFile(fileSystem, path);
  const pdfjs = await import('pdfjs-dist');
  pdfjs.GlobalWorkerOptions.workerSrc = pdfWorkerUrl;
  worker ??= new pdfjs.PDFWorker();
  return pdfjs.getDocument({ data, worker }).promise;
}

/** Null until the document at `path` is open. */
export function usePdfDocument(
  fileSystem: FileSystem,
  path: string,
  onError: (error: Error) => void,
): PDFDocumentProxy | null {
  const [pdf, setPdf] = useState<PDFDocumentProxy | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    const opening = openDocument(fileSystem, path).catch(error => {
      if (isCurrent) {
        reportError(error);
      }
      return null;
    });
    opening.then(openedPdf => isCurrent && setPdf(openedPdf));
    return () => {
      isCurrent = false;
      setPdf(null);
      opening.then(openedPdf => openedPdf?.destroy());
    };
  }, [fileSystem, path]);

  return pdf;
}

/** Resolves to a new canvas that is sharp at `cssWidth`. */
export async function renderPage(
  pdf: PDFDocumentProxy,
  pageNumber: number,
  cssWidth: number,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(pageNumber);
  const pixelWidth = Math.max(cssWidth, 48) * Math.max(devicePixelRatio, 2);
  const viewport = page.getViewport({
    scale: pixelWidth / page.getViewport({ scale: 1 }).width,
  });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  return canvas;
}
