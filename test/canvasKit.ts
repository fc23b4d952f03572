import type { CanvasKit } from 'canvaskit-wasm';

const sharedScope = globalThis as { CanvasKit?: CanvasKit };

/** Jest's environment has loaded CanvasKit already; Playwright and bench have not. */
export async function loadCanvasKit(): Promise<CanvasKit> {
  sharedScope.CanvasKit ??=
    (await require('canvaskit-wasm/bin/full/canvaskit')()) as CanvasKit;
  return sharedScope.CanvasKit;
}
