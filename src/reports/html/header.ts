import { formatAddressLine } from '../../domain/address';
import type { ReportContent, ReportImage } from '../reportContent';
import { renderImage, type RenderContext } from './blocks';
import { joinParts, markup, renderText, type Markup } from './markup';

/** In points. */
const MAX_LOGO_SIZE = { width: 110, height: 38 };
const LOGO_GAP = 8;

function renderLogoCell(logo: ReportImage): Markup {
  const scale = Math.min(
    MAX_LOGO_SIZE.width / logo.width,
    MAX_LOGO_SIZE.height / logo.height,
  );
  const width = Math.ceil(logo.width * scale);
  return markup`<td style="width:${width + LOGO_GAP}pt">${renderImage(
    logo,
    `width:${logo.width * scale}pt;height:${logo.height * scale}pt`,
  )}</td>`;
}

function getReportKind({
  body,
}: ReportContent): 'record' | 'followUp' | 'visit' {
  return body.kind === 'record' && body.previousRecord ? 'followUp' : body.kind;
}

/** Without a company, the kind of report takes its position. */
export function renderHeader(
  { t, formatters }: RenderContext,
  content: ReportContent,
): Markup {
  const { company, reportNumber, revision, issuedAt } = content;
  const kind = t(`report.kind.${getReportKind(content)}`);
  const sender = company
    ? markup`${company.logo && renderLogoCell(company.logo)}<td>
        <div class="name">${renderText(company.companyName)}</div>
        <div class="small">${joinParts(
          [
            formatAddressLine(company.address),
            company.phone,
            company.email,
          ].map(renderText),
        )}</div>
      </td>`
    : markup`<td><div class="name">${kind}</div></td>`;
  return markup`<div class="header"><table><tr>${sender}<td class="identity end">
    ${company && markup`<div class="label">${kind}</div>`}
    <div class="name"><bdi dir="ltr">${reportNumber}</bdi></div>
    <div class="small">${joinParts([
      t('report.revision', { revision }),
      formatters.formatDate(issuedAt),
    ])}</div>
  </td></tr></table></div>`;
}
