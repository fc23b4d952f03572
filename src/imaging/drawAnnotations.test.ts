import { Skia, type SkCanvas } from '@shopify/react-native-skia';
import { buildAnnotation } from '../../test/builders';
import {
  createTestContext,
  type TestContext,
} from '../../test/createTestContext';
import {
  COLORS,
  createJpeg,
  decodeImage,
  getColorName,
  type Color,
  type DecodedImage,
} from '../../test/images';
import { findPixelBounds, isRed } from '../../test/pixelBounds';
import type { Annotation } from '../domain/annotation';
import type { Rotation } from '../domain/photo';
import { annotationColors } from '../theme/colors';
import { measureLabel } from './annotationLabels';
import { AnnotationRecorder } from './AnnotationRecorder';
import { drawAnnotations } from './drawAnnotations';
import { flattenPhoto } from './flattenPhoto';
import { REPORT_FORMATS, THUMBNAIL_FORMAT } from './renditionFormats';
import { renderImage } from './skiaImages';

const size = { width: 640, height: 480 };
let context: TestContext;

beforeAll(async () => {
  context = await createTestContext();
});

function build(fields: Partial<Annotation>) {
  return buildAnnotation(context, { color: annotationColors.red, ...fields });
}

function getSurface(rotation: Rotation = 0) {
  return { size, rotation, fonts: context.services.fonts };
}

function renderOnGray(draw: (canvas: SkCanvas) => void) {
  const image = renderImage(size, canvas => {
    canvas.clear(Skia.Color('gray'));
    draw(canvas);
  });
  return decodeImage(image.encodeToBytes());
}

function render(annotations: Annotation[]) {
  return renderOnGray(canvas =>
    drawAnnotations(canvas, annotations, getSurface()),
  );
}

const isMarked = (color: Color) => String(color) !== String(COLORS.gray);

function getLuminance(color: Color) {
  const [red, green, blue] = color.map(
    value => ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getRow(image: DecodedImage, y: number, from: number, to: number) {
  return Array.from({ length: to - from }, (_, index) =>
    image.getPixel(from + index, y),
  );
}

describe('masks', () => {
  it('cover the 16 px blocks within 2 px, and 1 px more', async () => {
    const points = [33 / 640, 50 / 480, 100 / 640, 111 / 480];
    const image = await render([build({ kind: 'mask', points })]);

    expect(findPixelBounds(image, isMarked)).toEqual({
      x: 15,
      y: 47,
      width: 98,
      height: 82,
    });
  });

  it('are pure black up to their edge, whatever color is stored', async () => {
    const image = await render([
      build({ kind: 'mask', points: [0.7, 0.7, 0.3, 0.3] }),
    ]);

    expect(new Set(getRow(image, 240, 0, 640).map(String))).toEqual(
      new Set([String(COLORS.gray), String(COLORS.black)]),
    );
  });

  it('hide an annotation that was drawn later', async () => {
    const image = await render([
      build({ kind: 'mask', points: [0.2, 0.2, 0.8, 0.8], z: 0 }),
      build({ kind: 'number', points: [0.5, 0.5], number: 1, z: 1 }),
    ]);

    expect(findPixelBounds(image, isRed)).toBeNull();
  });
});

it('outlines a stroke in a contrasting color', async () => {
  const image = await render([
    build({ kind: 'arrow', points: [0.5, 0.1, 0.5, 0.9] }),
  ]);

  expect(getRow(image, 200, 310, 330).map(getColorName).join(' ')).toMatch(
    /white.* red .*white/,
  );
});

it('lets the photo show through a highlight', async () => {
  const image = await render([
    build({ kind: 'highlight', color: '#FFFF00', points: [0, 0, 1, 1] }),
  ]);
  const [red, , blue] = image.getPixel(320, 240);

  expect(red).toBeGreaterThan(160);
  expect(blue).toBeGreaterThan(64);
});

describe('texts', () => {
  it.each(Object.entries(annotationColors))(
    'reach the contrast of large print on %s',
    async (_, color) => {
      const image = await render([
        build({ kind: 'text', text: 'HHHH', points: [0.5, 0.5], color }),
      ]);
      const values = getRow(image, 236, 300, 340).map(getLuminance);

      expect(
        (Math.max(...values) + 0.05) / (Math.min(...values) + 0.05),
      ).toBeGreaterThan(3);
    },
  );

  it.each([
    ['a short text in a corner', 'Loose clamp'],
    ['2,000 characters', 'Loose clamp at terminal. '.repeat(80)],
    ['one unbroken word', 'W'.repeat(300)],
    ['many lines', 'a\n'.repeat(500)],
  ])('keep %s inside the photo', (_, text) => {
    const label = build({ kind: 'text', text, points: [1, 0], scale: 4 });
    const { x, y, width, height } = measureLabel(label, getSurface(90));

    expect(Math.min(x, y)).toBeGreaterThanOrEqual(0);
    expect(x + width).toBeLessThanOrEqual(size.width + 1e-6);
    expect(y + height).toBeLessThanOrEqual(size.height + 1e-6);
  });

  it('wrap before they reach the width of the photo', () => {
    const measure = (text: string) =>
      measureLabel(build({ kind: 'text', text, points: [0, 0] }), getSurface());

    expect(measure('word '.repeat(30)).height).toBeGreaterThan(
      2 * measure('word').height,
    );
  });
});

describe('renditions', () => {
  const photoSize = { width: 2048, height: 1536 };

  async function measureRed(
    annotation: Annotation,
    format: typeof THUMBNAIL_FORMAT,
    rotation: Rotation = 0,
  ) {
    const bytes = flattenPhoto(
      {
        photo: {
          ...photoSize,
          id: '',
          fileId: '',
          annotationsHash: '',
          rotation,
        },
        workingBytes: await createJpeg({
          ...photoSize,
          background: COLORS.gray,
        }),
        annotations: [annotation],
        fonts: context.services.fonts,
      },
      format,
    );
    const { width, height } = findPixelBounds(await decodeImage(bytes), isRed)!;
    return { width: width / format.longEdge, height: height / format.longEdge };
  }

  it.each([
    { kind: 'text', text: 'Loose clamp', points: [0.5, 0.5] },
    { kind: 'number', number: 7, points: [0.5, 0.5] },
  ] as Partial<Annotation>[])(
    'give a $kind the same relative size in the thumbnail and the report',
    async fields => {
      const thumbnail = await measureRed(build(fields), THUMBNAIL_FORMAT);
      const report = await measureRed(build(fields), REPORT_FORMATS.standard);

      expect(Math.abs(thumbnail.width - report.width)).toBeLessThan(0.01);
      expect(Math.abs(thumbnail.height - report.height)).toBeLessThan(0.01);
    },
  );

  it('keep a text horizontal on a rotated photo', async () => {
    const { width, height } = await measureRed(
      build({ kind: 'text', text: 'Loose clamp', points: [0.5, 0.5] }),
      THUMBNAIL_FORMAT,
      90,
    );

    expect(width).toBeGreaterThan(3 * height);
  });
});

it('records a drag frame with the pixels of the finished drawing', async () => {
  const dragged = build({ kind: 'arrow', points: [0.1, 0.1, 0.2, 0.2], z: 5 });
  const moved = { ...dragged, points: [0.1, 0.5, 0.9, 0.5] };
  const others = [
    build({ kind: 'mask', points: [0.4, 0.4, 0.6, 0.6] }),
    build({ kind: 'highlight', points: [0.2, 0.4, 0.3, 0.6], z: 9 }),
  ];
  const recordFrame = new AnnotationRecorder(getSurface()).prepareDrag(
    [dragged, ...others],
    dragged,
  );

  const frame = await renderOnGray(canvas =>
    canvas.drawPicture(recordFrame(moved)),
  );

  const { pixels } = await render([moved, ...others]);
  expect(Buffer.compare(frame.pixels, pixels)).toBe(0);
});
