import { buildAnnotation, markApproved } from '../../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../../test/createTestContext';
import {
  containsBytes,
  createJpeg,
  decodeImage,
  getQuadrantColorNames,
  GPS_MARKER,
} from '../../../test/images';
import { importImage } from '../../../test/importFiles';
import type { Photo } from '../../domain/photo';
import { REPORT_FORMATS } from '../../imaging/renditionFormats';
import { saveAnnotations } from './saveAnnotations';
import { sharePhoto } from './sharePhoto';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext();
});

async function approveAndShare(photo: Photo) {
  await markApproved(context, { kind: 'record', id: photo.recordId });
  await sharePhoto(context, photo);
  return context.services.shareSheet.sharedFiles.at(-1)!;
}

it.each([1, 2, 3, 4, 5, 6, 7, 8] as const)(
  'shares a photo of EXIF orientation %i upright',
  async orientation => {
    const photo = await importImage(context, await createJpeg({ orientation }));
    const image = await decodeImage((await approveAndShare(photo)).bytes);
    expect(getQuadrantColorNames(image)).toEqual([
      'red',
      'green',
      'blue',
      'yellow',
    ]);
  },
);

it('shares the photo with its mask', async () => {
  const photo = await importImage(context, await createJpeg());
  await saveAnnotations(context, photo, [buildAnnotation(context)]);
  const image = await decodeImage((await approveAndShare(photo)).bytes);
  expect(getQuadrantColorNames(image)).toEqual([
    'black',
    'green',
    'blue',
    'yellow',
  ]);
});

it('drops GPS data, the EXIF thumbnail and trailing bytes', async () => {
  const thumbnail = await createJpeg({ width: 40, height: 30 });
  const trailingBytes = Buffer.from('motion photo video');
  const original = await createJpeg({ hasGps: true, thumbnail, trailingBytes });
  const photo = await saveAnnotations(
    context,
    await importImage(context, original),
    [buildAnnotation(context)],
  );
  const findMetadata = (bytes: Uint8Array) =>
    [GPS_MARKER, 'Exif', thumbnail, trailingBytes].filter(pattern =>
      containsBytes(bytes, pattern),
    );
  const reportImage = await context.renditions.getFlattenedImage(
    photo,
    REPORT_FORMATS.standard,
  );
  expect(findMetadata(original)).toHaveLength(4);
  expect(findMetadata((await approveAndShare(photo)).bytes)).toEqual([]);
  expect(findMetadata(reportImage)).toEqual([]);
});

it('refuses a record that is not approved', async () => {
  const photo = await importImage(context, await createJpeg());
  await expect(sharePhoto(context, photo)).rejects.toMatchObject({
    code: 'approvalRequired',
  });
});

it('refuses once a mask has made the approval stale', async () => {
  const photo = await importImage(context, await createJpeg());
  await approveAndShare(photo);
  await saveAnnotations(context, photo, [buildAnnotation(context)]);
  await expect(sharePhoto(context, photo)).rejects.toMatchObject({
    code: 'approvalRequired',
  });
});
