import {
  formatMeasuredValue,
  type MeasuredValue,
} from '../../domain/measurement';
import type { FieldRecord } from '../../domain/record';
import type { RecordContent } from '../reportContent';
import {
  renderSection,
  renderSeverity,
  renderStrip,
  renderUnreadableCount,
  type RenderContext,
} from './blocks';
import {
  joinParts,
  markup,
  renderParagraphs,
  renderText,
  type Fragment,
  type Markup,
} from './markup';
import { renderPhotos } from './photos';
import { renderSignatures } from './signatures';

export function renderSummaryStrip(
  context: RenderContext,
  { severity, status, createdAt, deadline }: FieldRecord,
): Markup {
  const { t, formatters } = context;
  const cells: [string, Fragment][] = [
    [t('severity.label'), renderSeverity(context, severity)],
    [t('status.label'), t(`status.${status}`)],
    [t('report.recorded'), formatters.formatDateTime(createdAt)],
  ];
  if (deadline) {
    cells.push([t('report.deadline'), formatters.formatCalendarDate(deadline)]);
  }
  return renderStrip(cells);
}

/** Always left to right, so that a comparator or a minus sign is not mirrored. */
function renderValue(
  { formatters }: RenderContext,
  value: MeasuredValue,
  unit: string,
): Markup {
  const text = formatMeasuredValue(value, formatters.formatDecimal);
  return markup`<bdi dir="ltr"><b>${text}</b> ${unit.trim()}</bdi>`;
}

function renderMeasurements(
  context: RenderContext,
  { items, unreadableCount }: RecordContent['measurements'],
): Fragment {
  const { t } = context;
  const hasPreviousValues = items.some(({ previousValue }) => previousValue);
  const rows = items.map(({ label, value, valueText, previousValue, unit }) => {
    const previous = previousValue
      ? renderValue(context, previousValue, unit)
      : '–';
    const current = value
      ? renderValue(context, value, unit)
      : joinParts([
          renderText(`${valueText} ${unit}`),
          markup`<span class="warning">${t('report.incomplete')}</span>`,
        ]);
    return markup`<tr><td>${renderText(label)}</td>${
      hasPreviousValues && markup`<td class="end muted">${previous}</td>`
    }<td class="end">${current}</td></tr>`;
  });
  return renderSection(t('report.measurements'), [
    rows.length > 0 &&
      markup`<table class="list"><thead><tr><th>${t('report.measurement')}</th>${
        hasPreviousValues &&
        markup`<th class="end narrow">${t('report.previousValue')}</th>`
      }<th class="end narrow">${t('report.value')}</th></tr></thead>${rows}</table>`,
    renderUnreadableCount(context, unreadableCount),
  ]);
}

function renderCheckbox(isChecked: boolean): Markup {
  return markup`<svg class="checkbox" viewBox="0 0 16 16" fill="none" stroke="currentColor" stroke-width="1.5"><rect x="1" y="1" width="14" height="14" rx="2"/>${
    isChecked && markup`<path stroke-width="2" d="M4 8.5l3 3 5-7"/>`
  }</svg>`;
}

function renderActions(
  context: RenderContext,
  { items, unreadableCount }: RecordContent['actions'],
): Fragment {
  const { t, formatters } = context;
  const hasDueColumn = items.some(({ dueDate, done }) => done || dueDate);
  const rows = items.map(({ text, dueDate, done }) => {
    const due = done
      ? t('report.done')
      : dueDate && formatters.formatCalendarDate(dueDate);
    return markup`<tr><td><div class="hanging">${renderCheckbox(done)}${renderText(text)}</div></td>${hasDueColumn && markup`<td class="end">${due}</td>`}</tr>`;
  });
  return renderSection(t('report.actions'), [
    rows.length > 0 &&
      markup`<table class="list"><thead><tr><th>${t('report.action')}</th>${hasDueColumn && markup`<th class="end narrow">${t('report.due')}</th>`}</tr></thead>${rows}</table>`,
    renderUnreadableCount(context, unreadableCount),
  ]);
}

function renderAudioNotes(
  context: RenderContext,
  { items, unreadableCount }: RecordContent['audioNotes'],
): Fragment {
  const { t, formatters } = context;
  return renderSection(t('report.voiceNotes'), [
    ...items.map(({ durationSec, createdAt, transcript }, index) => {
      const summary = t('report.voiceNote', {
        number: index + 1,
        duration: formatters.formatDuration(durationSec),
        time: formatters.formatDateTime(createdAt),
      });
      return markup`<div class="note keep"><div class="muted">${summary}</div>${renderParagraphs(transcript)}</div>`;
    }),
    renderUnreadableCount(context, unreadableCount),
  ]);
}

/** Everything below a record's boxes, in a record report and in a visit report. */
export function renderRecordSections(
  context: RenderContext,
  content: RecordContent,
  photoNumberPrefix: string,
): Fragment {
  return [
    renderSection(context.t('report.finding'), [
      renderParagraphs(content.record.finding),
    ]),
    renderMeasurements(context, content.measurements),
    renderActions(context, content.actions),
    renderAudioNotes(context, content.audioNotes),
    renderPhotos(context, content, photoNumberPrefix),
    renderSignatures(context, content.signatures),
  ];
}
