import { Mutex } from 'async-mutex';
import { AppError } from '../domain/errors';
import type { Services } from '../services';
import type { PageLayout, PdfRenderer } from '../services/pdf';
import { readPlaintextFile } from '../storage/plaintextFiles';

/** The iOS renderer has no timeout, and never settles if its process dies. */
export const RENDER_TIMEOUT_MS = 120_000;

/** A renderer handles one call at a time, whichever storage is open. */
const mutexes = new WeakMap<PdfRenderer, Mutex>();

async function renderAndDeleteFile(
  services: Services,
  html: string,
  layout: PageLayout,
): Promise<Uint8Array> {
  const path = await services.pdfRenderer.renderPdf(html, layout);
  try {
    return await readPlaintextFile(services, path);
  } finally {
    // Startup deletes what remains.
    await services.fileSystem.remove(path).catch(() => undefined);
  }
}

/** The renderer's plaintext file is deleted, also when it arrives too late. */
export function printHtml(
  services: Services,
  html: string,
  layout: PageLayout,
): Promise<Uint8Array> {
  const mutex = mutexes.get(services.pdfRenderer) ?? new Mutex();
  mutexes.set(services.pdfRenderer, mutex);
  return mutex.runExclusive(
    () =>
      new Promise<Uint8Array>((resolve, reject) => {
        const timer = setTimeout(() => {
          const message = `renderPdf exceeded timeoutMs=${RENDER_TIMEOUT_MS}`;
          reject(new AppError('timeout', message));
        }, RENDER_TIMEOUT_MS);
        renderAndDeleteFile(services, html, layout)
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      }),
  );
}
