import {
  COLORS,
  containsBytes,
  createJpeg,
  createPng,
  decodeImage,
  getQuadrantColorNames,
  GPS_MARKER,
} from './images';

it.each([1, 2, 3, 4, 5, 6, 7, 8] as const)(
  'generates a JPEG that is upright with orientation %i',
  async orientation => {
    const image = await decodeImage(await createJpeg({ orientation }));

    expect([image.width, image.height]).toEqual([400, 300]);
    expect(getQuadrantColorNames(image)).toEqual([
      'red',
      'green',
      'blue',
      'yellow',
    ]);
  },
);

it('embeds a location and a thumbnail in a decodable JPEG', async () => {
  const thumbnail = await createJpeg({ width: 32, height: 24 });
  const jpeg = await createJpeg({ hasGps: true, thumbnail, orientation: 6 });

  expect(containsBytes(jpeg, GPS_MARKER)).toBe(true);
  expect(containsBytes(jpeg, thumbnail)).toBe(true);
  expect((await decodeImage(jpeg)).width).toBe(400);
});

it('keeps a transparent block transparent in a PNG', async () => {
  const png = await createPng({
    background: { noiseSeed: 1 },
    blocks: [{ x: 0, y: 0, width: 8, height: 8, fill: COLORS.transparent }],
  });

  expect((await decodeImage(png)).getPixel(4, 4)).toEqual(COLORS.transparent);
});
