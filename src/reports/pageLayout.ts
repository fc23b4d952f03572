import type { Size } from '../domain/photoGeometry';
import type { ReportOptions } from '../domain/report';
import type { PageLayout } from '../services/pdf';

/** In points. The bottom margin holds the footer. */
const MARGINS = { top: 40, right: 40, bottom: 52, left: 40 };

export const PAGE_LAYOUTS: Record<ReportOptions['paperSize'], PageLayout> = {
  a4: { width: 595, height: 842, margins: MARGINS },
  letter: { width: 612, height: 792, margins: MARGINS },
};

export function getContentSize({ width, height, margins }: PageLayout): Size {
  return {
    width: width - margins.left - margins.right,
    height: height - margins.top - margins.bottom,
  };
}
