import { test as baseTest, expect } from '@playwright/test';

/** Every test fails on an uncaught page error or a request that leaves the preview. */
export const test = baseTest.extend({
  context: async ({ context, baseURL }, provideContext) => {
    const pageErrors: string[] = [];
    const externalUrls: string[] = [];
    const previewHost = new URL(baseURL!).host;

    function recordUrl(url: string): void {
      const { protocol, host } = new URL(url);
      if (!['data:', 'blob:'].includes(protocol) && host !== previewHost) {
        externalUrls.push(url);
      }
    }

    context.on('weberror', webError => {
      const error = webError.error();
      pageErrors.push(error.stack || error.message);
    });
    context.on('request', request => recordUrl(request.url()));
    context.on('page', page =>
      page.on('websocket', socket => recordUrl(socket.url())),
    );

    await provideContext(context);

    expect(pageErrors, 'uncaught page errors').toEqual([]);
    expect(externalUrls, 'requests outside the preview').toEqual([]);
  },
});
