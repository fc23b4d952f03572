import fc from 'fast-check';
import {
  toPhotoPoint,
  toScreenPoint,
  transformViewport,
  type CanvasLayout,
} from './annotationViewport';
import { FITTED_VIEWPORT, MAX_ZOOM } from './viewport';

const layout: CanvasLayout = {
  canvasSize: { width: 300, height: 400 },
  size: { width: 800, height: 600 },
  rotation: 90,
};
const center = { x: 150, y: 200 };

it("shows the photo's top left corner at the top right after 90 degrees", () => {
  expect(toScreenPoint({ x: 0, y: 0 }, layout, FITTED_VIEWPORT)).toEqual({
    x: 300,
    y: 0,
  });
});

it('maps a point to the screen and back at any zoom, offset and rotation', () => {
  const coordinate = fc.integer({ min: -1000, max: 1000 });
  fc.assert(
    fc.property(
      fc.record({ x: coordinate, y: coordinate }),
      fc.record({
        x: coordinate,
        y: coordinate,
        zoom: fc.integer({ min: 1, max: MAX_ZOOM }),
      }),
      fc.constantFrom(...([0, 90, 180, 270] as const)),
      (point, viewport, rotation) => {
        const rotated = { ...layout, rotation };
        const screenPoint = toScreenPoint(point, rotated, viewport);
        const result = toPhotoPoint(screenPoint, rotated, viewport);
        expect(result.x).toBeCloseTo(point.x);
        expect(result.y).toBeCloseTo(point.y);
      },
    ),
    { seed: 1 },
  );
});

it('keeps the pinched point under the fingers', () => {
  const from = { x: 100, y: 120 };
  const to = { x: 130, y: 100 };

  const viewport = transformViewport(FITTED_VIEWPORT, layout, {
    from,
    to,
    factor: 4,
  });

  expect(toPhotoPoint(to, layout, viewport)).toEqual(
    toPhotoPoint(from, layout, FITTED_VIEWPORT),
  );
});

it('stops at the maximum zoom', () => {
  const change = { from: center, to: center, factor: 100 };

  expect(transformViewport(FITTED_VIEWPORT, layout, change).zoom).toBe(
    MAX_ZOOM,
  );
});

it('centers the photo when it is zoomed out fully', () => {
  const change = { from: center, to: { x: 900, y: 900 }, factor: 0.1 };

  expect(transformViewport({ zoom: 3, x: 80, y: 80 }, layout, change)).toEqual(
    FITTED_VIEWPORT,
  );
});
