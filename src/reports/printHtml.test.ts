import { createTestServices } from '../../test/createTestServices';
import { PAGE_LAYOUTS } from './pageLayout';
import { printHtml, RENDER_TIMEOUT_MS } from './printHtml';

const HTML = '<head></head>';

afterEach(() => jest.useRealTimers());

async function createStalledServices() {
  const finishCallbacks: ((path: string) => void)[] = [];
  const services = await createTestServices({
    pdfRenderer: {
      renderPdf: () =>
        new Promise<string>(resolve => finishCallbacks.push(resolve)),
    },
  });
  const path = `${services.fileSystem.temporaryDirectory}/late.pdf`;
  await services.fileSystem.writeBytes(path, new Uint8Array([1]));
  jest.useFakeTimers();
  return { services, finishCallbacks, path };
}

test('runs concurrent calls one after another', async () => {
  const services = await createTestServices();
  await Promise.all(
    [1, 2, 3].map(() => printHtml(services, HTML, PAGE_LAYOUTS.a4)),
  );
  expect(services.pdfRenderer.calls).toHaveLength(3);
});

test("deletes the renderer's plaintext file", async () => {
  const services = await createTestServices();
  const renderPdf = jest.spyOn(services.pdfRenderer, 'renderPdf');
  await printHtml(services, HTML, PAGE_LAYOUTS.a4);
  const path = await renderPdf.mock.results[0].value;
  expect(await services.fileSystem.getFileSize(path)).toBeNull();
});

test('a call that times out does not block the next one', async () => {
  const { services, finishCallbacks, path } = await createStalledServices();
  const first = printHtml(services, HTML, PAGE_LAYOUTS.a4).catch(
    error => error,
  );
  const second = printHtml(services, HTML, PAGE_LAYOUTS.a4);
  await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS);
  finishCallbacks[1](path);
  expect(await first).toMatchObject({ code: 'timeout' });
  expect(await second).toEqual(new Uint8Array([1]));
});

test('deletes a file that arrives after the timeout', async () => {
  const { services, finishCallbacks, path } = await createStalledServices();
  printHtml(services, HTML, PAGE_LAYOUTS.a4).catch(() => undefined);
  await jest.advanceTimersByTimeAsync(RENDER_TIMEOUT_MS);
  finishCallbacks[0](path);
  await jest.advanceTimersByTimeAsync(1);
  expect(await services.fileSystem.getFileSize(path)).toBeNull();
});
