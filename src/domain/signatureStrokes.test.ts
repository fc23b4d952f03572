import fc from 'fast-check';
import type { Point } from './annotationGeometry';
import { signatureFieldsSchema } from './signature';
import { addStrokePoint, finishStroke, NO_STROKES } from './signatureStrokes';

function drawStrokes(...strokes: Point[][]) {
  return strokes.reduce(
    (result, points) => finishStroke(points.reduce(addStrokePoint, result)),
    NO_STROKES,
  ).pathData;
}

it('curves through the midpoints between samples', () => {
  const points = [
    { x: 0, y: 0 },
    { x: 10, y: 0 },
    { x: 10, y: 20 },
  ];

  expect(drawStrokes(points)).toBe('M0 0Q0 0 5 0Q10 0 10 10L10 20');
});

it('turns a tap into a dot', () => {
  expect(drawStrokes([{ x: 5, y: 6 }])).toBe('M5 6L5 6');
});

it('keeps a stroke that leaves the pad inside the view box', () => {
  expect(drawStrokes([{ x: -40, y: 900 }])).toBe('M0 300L0 300');
});

it('writes path data that the schema accepts for any samples', () => {
  const coordinate = fc.double({ min: -1000, max: 1000, noNaN: true });
  const stroke = fc.array(fc.record({ x: coordinate, y: coordinate }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.array(stroke, { minLength: 1 }), strokes => {
      const pathData = drawStrokes(...strokes);
      expect(signatureFieldsSchema.shape.strokesSvg.parse(pathData)).toBe(
        pathData,
      );
    }),
    { seed: 1 },
  );
});
