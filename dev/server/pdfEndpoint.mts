import { text } from 'node:stream/consumers';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { ChromiumPrinter } from './ChromiumPrinter.mts';

/** `POST /print-pdf` takes `{ html, layout }` and responds with the PDF. */
export function createPdfEndpoint(): Plugin {
  const printer = new ChromiumPrinter();

  function addEndpoint(server: ViteDevServer | PreviewServer): void {
    server.middlewares.use('/print-pdf', async (request, response) => {
      // This content type makes browsers refuse requests from other sites.
      if (request.headers['content-type'] !== 'application/json') {
        response.writeHead(415).end('Content-Type must be application/json');
        return;
      }
      try {
        const { html, layout } = JSON.parse(await text(request));
        const pdf = await printer.printHtml(html, layout);
        response.writeHead(200, { 'Content-Type': 'application/pdf' });
        response.end(pdf);
      } catch (error) {
        const { message } = error as Error;
        server.config.logger.error(message);
        response.writeHead(503).end(message);
      }
    });
    server.httpServer?.once('close', () => printer.close());
  }

  return {
    name: 'pdf-endpoint',
    configureServer: addEndpoint,
    configurePreviewServer: addEndpoint,
  };
}
