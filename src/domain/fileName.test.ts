import fc from 'fast-check';
import { createFileName } from './fileName';

it('keeps a title in any script', () => {
  expect(createFileName('2027-0042', 'لوحة 配电箱 Maß', 'pdf')).toBe(
    '2027-0042 لوحة 配电箱 Maß.pdf',
  );
});

it('turns a path into one segment', () => {
  expect(createFileName('2027-0042', '../L1/L2: 50%', 'pdf')).toBe(
    '2027-0042 .. L1 L2 50.pdf',
  );
});

it('gives a valid name of at most 255 bytes for any text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
      text => {
        const fileName = createFileName('2027-0042', text, 'pdf');
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
        expect(fileName).toMatch(/^2027-0042[^/\\:*?"<>|\p{Cc}]*\.pdf$/u);
      },
    ),
    { seed: 1 },
  );
});
