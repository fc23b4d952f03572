import { buildAnnotation, getRecord } from '../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../test/createTestContext';
import {
  COLORS,
  createJpeg,
  createPng,
  decodeImage,
  getQuadrantColorNames,
  type Fill,
} from '../../test/images';
import { importImage } from '../../test/importFiles';
import type { Photo } from '../domain/photo';
import { rotatePhoto } from '../usecases/photos/editPhoto';
import { saveAnnotations } from '../usecases/photos/saveAnnotations';
import { REPORT_FORMATS, THUMBNAIL_FORMAT } from './renditionFormats';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function getReportImage({ recordId }: Photo) {
  const { photos } = await getRecord(context, recordId);
  return context.renditions.getFlattenedImage(
    photos[0],
    REPORT_FORMATS.standard,
  );
}

it.each([1, 2, 3, 4, 5, 6, 7, 8] as const)(
  'shows EXIF orientation %i upright in every rendition',
  async orientation => {
    const photo = await importImage(
      context,
      await createJpeg({ width: 300, height: 400, orientation }),
    );
    const images = await Promise.all(
      [
        await context.renditions.getFlattenedImage(photo, THUMBNAIL_FORMAT),
        await context.renditions.getWorkingImage(photo),
        await getReportImage(photo),
      ].map(decodeImage),
    );
    expect(images.map(({ width, height }) => [width, height])).toEqual([
      [240, 320],
      [300, 400],
      [300, 400],
    ]);
    expect(images.map(getQuadrantColorNames)).toEqual(
      images.map(() => ['red', 'green', 'blue', 'yellow']),
    );
  },
);

it('turns a mask with its photo', async () => {
  const photo = await importImage(context, await createJpeg());
  await saveAnnotations(context, photo, [buildAnnotation(context)]);
  await rotatePhoto(context, photo);
  const image = await decodeImage(await getReportImage(photo));
  expect([image.width, image.height]).toEqual([300, 400]);
  expect(getQuadrantColorNames(image)).toEqual([
    'blue',
    'black',
    'yellow',
    'green',
  ]);
});

// The mask's edges lie 2 working pixels inside the 16 px grid, where the
// expansion of a mask leaves the least margin.
it.each([
  { width: 640, height: 320, rotationCount: 0 },
  { width: 640, height: 320, rotationCount: 1 },
  { width: 2987, height: 801, rotationCount: 0 },
  { width: 4032, height: 1000, rotationCount: 3 },
  { width: 6143, height: 1203, rotationCount: 2 },
])(
  'gives identical report images for PNGs that differ only under a mask: %j',
  async ({ width, height, rotationCount }) => {
    const scale = Math.max(1, width / 2048);
    const [x, y] = [98, 50].map(value => Math.ceil(value * scale));
    const [right, bottom] = [302, 206].map(value => Math.floor(value * scale));
    const points = [x / width, y / height, right / width, bottom / height];

    async function renderMaskedImage(fill: Fill) {
      const blocks = [{ x, y, width: right - x, height: bottom - y, fill }];
      const photo = await importImage(
        context,
        await createPng({ width, height, blocks }),
      );
      await saveAnnotations(context, photo, [
        buildAnnotation(context, { points }),
      ]);
      for (let index = 0; index < rotationCount; index++) {
        await rotatePhoto(context, photo);
      }
      return Buffer.from(await getReportImage(photo));
    }

    const noiseImage = await renderMaskedImage({ noiseSeed: 1 });
    expect(noiseImage.equals(await renderMaskedImage(COLORS.white))).toBe(true);
  },
);
