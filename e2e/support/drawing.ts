import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { getButton } from './locators';
import { getPhotoTile } from './photos';
import { loadTranslator } from './translator';

/** Fractions of an element's width and height. */
export type Position = [x: number, y: number];

async function toPagePoints(surface: Locator, positions: Position[]) {
  await surface.scrollIntoViewIfNeeded();
  const box = (await surface.boundingBox())!;
  return positions.map(([x, y]) => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height,
  }));
}

export async function tapAt(surface: Locator, position: Position) {
  const [{ x, y }] = await toPagePoints(surface, [position]);
  await surface.page().mouse.click(x, y);
}

export async function dragThrough(surface: Locator, positions: Position[]) {
  const { mouse } = surface.page();
  const [first, ...rest] = await toPagePoints(surface, positions);
  await mouse.move(first.x, first.y);
  await mouse.down();
  for (const { x, y } of rest) {
    await mouse.move(x, y, { steps: 2 });
  }
  await mouse.up();
}

/** Each frame lists every finger that is down. All lift after the last frame. */
export async function playTouches(surface: Locator, frames: Position[][]) {
  const page = surface.page();
  const session = await page.context().newCDPSession(page);
  let fingerCount = 0;
  for (const frame of frames) {
    const points = await toPagePoints(surface, frame);
    await session.send('Input.dispatchTouchEvent', {
      type: frame.length > fingerCount ? 'touchStart' : 'touchMove',
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
    fingerCount = frame.length;
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

export function drawSignature(pad: Locator) {
  return dragThrough(
    pad,
    Array.from({ length: 30 }, (_, index) => [
      0.15 + index * 0.022 + 0.04 * Math.cos(index * 1.1),
      0.5 + (0.24 - index * 0.005) * Math.sin(index * 1.1),
    ]),
  );
}

/** From the Record Editor. Resolves to the drawing surface. */
export async function openAnnotator(page: Page, translate?: TFunction) {
  const t = translate ?? (await loadTranslator('en'));
  await getPhotoTile(page, t, 1).click();
  await getButton(page, t('photos.viewer.annotate')).click();
  const canvas = page.getByRole('img', { name: t('annotator.canvas') });
  await canvas.waitFor();
  return canvas;
}
