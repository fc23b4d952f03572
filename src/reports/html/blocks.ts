import type { TFunction } from 'i18next';
import type { Severity } from '../../domain/record';
import type { ReportOptions } from '../../domain/report';
import type { Formatters } from '../../i18n/createFormatters';
import { lightColors } from '../../theme/colors';
import type { ReportImage } from '../reportContent';
import { markup, type Fragment, type Markup } from './markup';

/** `t` and `formatters` are in the report's language, not the interface's. */
export interface RenderContext {
  t: TFunction;
  formatters: Formatters;
  options: ReportOptions;
}

const DISC = 'M8 1a7 7 0 1 0 0 14A7 7 0 0 0 8 1z';

/** Each shape differs, so that severity is legible in grayscale. */
const SEVERITY_PATHS: Record<Severity, string> = {
  info: `${DISC}M7 7h2v5H7zM7 4h2v2H7z`,
  low: `${DISC}M7 4h2v4h2.5L8 12 4.5 8H7z`,
  medium: `${DISC}M4 7h8v2H4z`,
  high: 'M8 1l7.5 13.5H.5zM7.1 6h1.8v4H7.1zM7.1 11h1.8v1.8H7.1z',
  critical: `${DISC}M7 4h2v5H7zM7 10h2v2H7z`,
};

export function renderSeverity(
  { t }: RenderContext,
  severity: Severity,
): Markup {
  const { background, foreground } = lightColors.severity[severity];
  return markup`<span class="badge" style="background:${background};color:${foreground}"><svg viewBox="0 0 16 16"><path fill="currentColor" fill-rule="evenodd" d="${SEVERITY_PATHS[severity]}"/></svg>${t(`severity.${severity}`)}</span>`;
}

export function renderImage(image: ReportImage, style: string): Markup {
  // Base64 has nothing to escape, and scanning megabytes of it is slow.
  const data: Markup = { html: image.jpegBase64 };
  return markup`<img alt="" width="${image.width}" height="${image.height}" style="${style}" src="data:image/jpeg;base64,${data}">`;
}

/** An empty section is omitted. `content` may break across pages. */
export function renderSection(title: string, content: Fragment[]): Fragment {
  return (
    content.some(Boolean) && markup`<h3 class="lead">${title}</h3>${content}`
  );
}

/** For rows that cannot break: the heading moves with the first of them. */
export function renderRowSection(title: Fragment, rows: Fragment[]): Fragment {
  const [firstRow, ...otherRows] = rows.filter(Boolean);
  return (
    Boolean(firstRow) &&
    markup`<div class="keep"><h3>${title}</h3>${firstRow}</div>${otherRows}`
  );
}

export function renderNotice(text: string): Markup {
  return markup`<div class="notice">${text}</div>`;
}

export function renderUnreadableCount(
  { t }: RenderContext,
  count: number,
): Fragment {
  return count > 0 && renderNotice(t('report.unreadable.entries', { count }));
}

/** A labelled outline with one line per present value; the first is bold. */
export function renderBox(label: string, lines: Fragment[]): Markup {
  const [firstLine, ...otherLines] = lines.filter(Boolean);
  return markup`<div class="label">${label}</div><div><b>${firstLine}</b></div>${otherLines.map(
    line => markup`<div>${line}</div>`,
  )}`;
}

/** One or two columns of equal width that stay on one page. */
export function renderColumns(cells: Fragment[], className: string): Markup {
  return markup`<div class="keep row"><table class="columns"><tr>${cells.map(
    (cell, index) => [
      index > 0 && markup`<td class="gutter"></td>`,
      markup`<td class="${cell ? className : ''}">${cell}</td>`,
    ],
  )}</tr></table></div>`;
}

export function renderStrip(
  cells: [label: Fragment, value: Fragment][],
): Markup {
  return markup`<div class="keep row strip"><table class="columns"><tr>${cells.map(
    ([label, value]) =>
      markup`<td><div class="label">${label}</div><div class="figure">${value}</div></td>`,
  )}</tr></table></div>`;
}

export function groupItems<Item>(items: Item[], groupSize: number): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / groupSize) },
    (_, index) => items.slice(index * groupSize, (index + 1) * groupSize),
  );
}
