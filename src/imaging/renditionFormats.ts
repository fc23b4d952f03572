export interface RenditionFormat {
  longEdge: number;
  quality: number;
}

export const WORKING_QUALITY = 92;
export const THUMBNAIL_FORMAT: RenditionFormat = { longEdge: 320, quality: 80 };
export const REPORT_FORMATS = {
  standard: { longEdge: 1400, quality: 72 },
  high: { longEdge: 2048, quality: 85 },
} satisfies Record<string, RenditionFormat>;
