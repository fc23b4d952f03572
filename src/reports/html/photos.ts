import type { Size } from '../../domain/photoGeometry';
import { annotationColors, lightColors } from '../../theme/colors';
import { getContentSize, PAGE_LAYOUTS } from '../pageLayout';
import type {
  LegendEntry,
  PhotoContent,
  RecordContent,
} from '../reportContent';
import {
  renderColumns,
  renderImage,
  renderRowSection,
  type RenderContext,
} from './blocks';
import {
  joinParts,
  markup,
  renderText,
  type Fragment,
  type Markup,
} from './markup';

/** In points: a heading and two captions, beside two rows of photos. */
const RESERVED_TEXT_HEIGHT = 100;
/** Each pair also has a label above it, and often a note below. */
const RESERVED_PAIR_TEXT_HEIGHT = 150;
/** The share of the page's height for an upright photo in a row of its own. */
const SINGLE_PORTRAIT_HEIGHT_RATIO = 0.68;

const LIGHT_POINT_COLORS: string[] = [
  annotationColors.yellow,
  annotationColors.white,
];

/** A percentage, because iOS scales absolute lengths when it prints. */
function getWidthPercentage(
  { options }: RenderContext,
  image: Size,
  columnCount: number,
  reservedTextHeight: number,
): number {
  const page = getContentSize(PAGE_LAYOUTS[options.paperSize]);
  const maxHeight =
    columnCount === 1 && image.height > image.width
      ? page.height * SINGLE_PORTRAIT_HEIGHT_RATIO
      : (page.height - reservedTextHeight) / 2;
  const maxWidth = (maxHeight * image.width) / image.height;
  return Math.min(100, (100 * maxWidth * columnCount) / page.width);
}

function renderLegendEntry({ number, color, note }: LegendEntry): Markup {
  const textColor = LIGHT_POINT_COLORS.includes(color)
    ? lightColors.text
    : lightColors.onPrimary;
  return markup`<div class="legend"><span class="point" style="background:${color};color:${textColor}">${number}</span>${renderText(note)}</div>`;
}

function renderPhoto(
  context: RenderContext,
  { image, caption }: PhotoContent,
  name: string | null,
  columnCount: number,
  reservedTextHeight = RESERVED_TEXT_HEIGHT,
): Markup {
  const picture = image
    ? renderImage(
        image,
        `width:${getWidthPercentage(context, image, columnCount, reservedTextHeight).toFixed(2)}%`,
      )
    : markup`<div class="gap">${context.t('report.unreadable.photo')}</div>`;
  return markup`${picture}<div class="caption">${joinParts([
    name && markup`<b>${name}</b>`,
    renderText(caption),
  ])}</div>${image && image.legend.map(renderLegendEntry)}`;
}

function renderPairLabel(
  { t, formatters }: RenderContext,
  side: 'before' | 'after',
  { createdAt }: PhotoContent,
): Markup {
  return markup`<div class="label">${joinParts([
    t(`report.${side}`),
    createdAt && formatters.formatDateTime(createdAt),
  ])}</div>`;
}

/** A before-and-after pair always has a row to itself. */
function renderPhotoRows(
  context: RenderContext,
  photos: PhotoContent[],
  numberPrefix: string,
): Markup[] {
  const { photosPerRow } = context.options;
  const rows: Fragment[][] = [];
  let openRow: Fragment[] | null = null;
  for (const [index, photo] of photos.entries()) {
    const name = context.t('report.photo', {
      number: `${numberPrefix}${index + 1}`,
    });
    if (photo.before) {
      openRow = null;
      rows.push([
        [
          renderPairLabel(context, 'before', photo.before),
          renderPhoto(
            context,
            photo.before,
            null,
            2,
            RESERVED_PAIR_TEXT_HEIGHT,
          ),
        ],
        [
          renderPairLabel(context, 'after', photo),
          renderPhoto(context, photo, name, 2, RESERVED_PAIR_TEXT_HEIGHT),
        ],
      ]);
    } else if (openRow) {
      openRow[1] = renderPhoto(context, photo, name, photosPerRow);
      openRow = null;
    } else {
      const cell = renderPhoto(context, photo, name, photosPerRow);
      openRow = photosPerRow === 2 ? [cell, null] : null;
      rows.push(openRow ?? [cell]);
    }
  }
  return rows.map(cells => renderColumns(cells, 'photo'));
}

/**
 * `numberPrefix` is "3." in a visit report's third finding: "Photo 3.1". There
 * the heading names the record, because the photos can start a new page.
 */
export function renderPhotos(
  context: RenderContext,
  { record, photos }: RecordContent,
  numberPrefix: string,
): Fragment {
  return renderRowSection(
    joinParts([
      context.t('report.photos'),
      numberPrefix !== '' &&
        markup`${numberPrefix} ${renderText(record.title)}`,
    ]),
    renderPhotoRows(context, photos, numberPrefix),
  );
}
