import { SEVERITIES } from '../../domain/record';
import type { RecordContent, VisitContent } from '../reportContent';
import {
  renderNotice,
  renderRowSection,
  renderSection,
  renderSeverity,
  renderStrip,
  type RenderContext,
} from './blocks';
import {
  renderBoxes,
  renderEquipmentBox,
  renderPreviousRecordBox,
} from './boxes';
import {
  markup,
  renderParagraphs,
  renderText,
  type Fragment,
  type Markup,
} from './markup';
import { renderRecordSections, renderSummaryStrip } from './recordSections';
import { renderSignatures } from './signatures';

function renderSeverityCounts(
  context: RenderContext,
  records: VisitContent['records'],
): Markup {
  return renderStrip(
    [...SEVERITIES].reverse().map(severity => {
      const recordCount = records.filter(
        content => content?.record.severity === severity,
      ).length;
      return [
        renderSeverity(context, severity),
        markup`<span class="count">${recordCount}</span>`,
      ];
    }),
  );
}

function renderTableCells(
  context: RenderContext,
  content: RecordContent | null,
): Markup {
  const { t, formatters } = context;
  if (content === null) {
    return markup`<td colspan="5" class="warning">${t('report.unreadable.record')}</td>`;
  }
  const { record, equipment } = content;
  return markup`<td><b>${renderText(record.title)}</b></td>
    <td>${equipment && equipment !== 'unreadable' ? renderText(equipment.name) : '–'}</td>
    <td>${renderSeverity(context, record.severity)}</td>
    <td>${t(`status.${record.status}`)}</td>
    <td class="end">${record.deadline ? formatters.formatCalendarDate(record.deadline) : '–'}</td>`;
}

function renderFindingTable(
  context: RenderContext,
  records: VisitContent['records'],
): Markup {
  const { t } = context;
  return markup`<table class="list row"><thead><tr>
    <th style="width:6%">${t('report.number')}</th>
    <th>${t('report.title')}</th>
    <th style="width:21%">${t('report.equipment')}</th>
    <th style="width:15%">${t('severity.label')}</th>
    <th style="width:14%">${t('status.label')}</th>
    <th style="width:14%" class="end">${t('report.deadline')}</th>
  </tr></thead>${records.map(
    (content, index) =>
      markup`<tr><td>${index + 1}</td>${renderTableCells(context, content)}</tr>`,
  )}</table>`;
}

function renderFinding(
  context: RenderContext,
  content: RecordContent | null,
  findingNumber: number,
): Markup {
  const heading = markup`<h2>${findingNumber}. ${content && renderText(content.record.title)}</h2>`;
  if (content === null) {
    return markup`<div class="finding keep">${heading}${renderNotice(context.t('report.unreadable.record'))}</div>`;
  }
  return markup`<div class="finding"><div class="lead">${[
    heading,
    renderSummaryStrip(context, content.record),
    renderBoxes([
      renderEquipmentBox(context, content.equipment),
      renderPreviousRecordBox(context, content.previousRecord),
    ]),
  ]}</div>${renderRecordSections(context, content, `${findingNumber}.`)}</div>`;
}

export function renderVisitSections(
  context: RenderContext,
  { scope, limitations, records, signatures }: VisitContent,
): Fragment {
  const { t } = context;
  const findings = records.map((content, index) =>
    renderFinding(context, content, index + 1),
  );
  return [
    renderSection(t('report.scope'), [renderParagraphs(scope)]),
    renderSection(t('report.limitations'), [renderParagraphs(limitations)]),
    renderRowSection(t('report.summary'), [
      renderSeverityCounts(context, records),
      renderFindingTable(context, records),
    ]),
    markup`<div class="findings">${findings}</div>`,
    renderSignatures(context, signatures),
  ];
}
