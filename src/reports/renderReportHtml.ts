import type { TFunction } from 'i18next';
import { getTextDirection } from '../domain/languages';
import type { Formatters } from '../i18n/createFormatters';
import type { RenderContext } from './html/blocks';
import {
  renderBoxes,
  renderCustomerBox,
  renderEquipmentBox,
  renderPreviousRecordBox,
} from './html/boxes';
import { renderHeader } from './html/header';
import { markup, renderText, type Fragment } from './html/markup';
import {
  renderRecordSections,
  renderSummaryStrip,
} from './html/recordSections';
import { REPORT_STYLES } from './html/styles';
import { renderVisitSections } from './html/visitSections';
import type { ReportContent } from './reportContent';

export function getDocumentTitle({
  reportNumber,
  title,
}: ReportContent): string {
  return `${reportNumber} ${title.trim()}`;
}

function renderBody(
  context: RenderContext,
  { body, customer }: ReportContent,
): Fragment {
  const customerBox = renderCustomerBox(context, customer);
  if (body.kind === 'visit') {
    return [renderBoxes([customerBox]), renderVisitSections(context, body)];
  }
  return [
    renderSummaryStrip(context, body.record),
    renderBoxes([
      customerBox,
      renderEquipmentBox(context, body.equipment),
      renderPreviousRecordBox(context, body.previousRecord),
    ]),
    renderRecordSections(context, body, ''),
  ];
}

/** `t` and `formatters` must be in the language of `content.options`. */
export function renderReportHtml(
  content: ReportContent,
  t: TFunction,
  formatters: Formatters,
): string {
  const { options } = content;
  const context = { t, formatters, options };
  // The phones' web views run scripts and read files unless a policy forbids it.
  return markup`<!DOCTYPE html>
<html lang="${options.language}" dir="${getTextDirection(options.language)}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${getDocumentTitle(content)}</title>
<style>${REPORT_STYLES}</style>
</head>
<body>
${renderHeader(context, content)}
<h1>${renderText(content.title)}</h1>
${renderBody(context, content)}
<div class="disclaimer small keep">${t('report.disclaimer')}</div>
</body>
</html>`.html;
}
