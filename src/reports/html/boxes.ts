import type { RecordContent, ReportContent } from '../reportContent';
import {
  groupItems,
  renderBox,
  renderColumns,
  type RenderContext,
} from './blocks';
import { joinParts, markup, renderText, type Fragment } from './markup';

export function renderCustomerBox(
  { t }: RenderContext,
  customer: ReportContent['customer'],
): Fragment {
  if (customer === null) {
    return null;
  }
  return renderBox(
    t('report.customer'),
    customer === 'unreadable'
      ? [t('report.unreadable.details')]
      : [
          renderText(customer.name),
          renderText(customer.contactName),
          renderText(customer.address),
          joinParts([customer.phone, customer.email].map(renderText)),
        ],
  );
}

export function renderEquipmentBox(
  { t }: RenderContext,
  equipment: RecordContent['equipment'],
): Fragment {
  if (equipment === null) {
    return null;
  }
  if (equipment === 'unreadable') {
    return renderBox(t('report.equipment'), [t('report.unreadable.details')]);
  }
  const serial = renderText(equipment.serial);
  return renderBox(t('report.equipment'), [
    renderText(equipment.name),
    joinParts([equipment.type, equipment.manufacturer].map(renderText)),
    joinParts([
      renderText(equipment.model),
      serial && markup`${t('report.serial')} ${serial}`,
    ]),
    renderText(equipment.locationText),
  ]);
}

export function renderPreviousRecordBox(
  { t, formatters }: RenderContext,
  previousRecord: RecordContent['previousRecord'],
): Fragment {
  if (previousRecord === null) {
    return null;
  }
  return renderBox(
    t('report.follows'),
    previousRecord === 'unreadable'
      ? [t('report.unreadable.record')]
      : [
          renderText(previousRecord.title),
          formatters.formatDateTime(previousRecord.createdAt),
        ],
  );
}

/** Two boxes to a row. A box that is alone in its row fills it. */
export function renderBoxes(boxes: Fragment[]): Fragment {
  return groupItems(boxes.filter(Boolean), 2).map(row =>
    renderColumns(row, 'box'),
  );
}
