import type { Ref } from 'react';

/** In points. */
export interface PageLayout {
  width: number;
  height: number;
  margins: { top: number; right: number; bottom: number; left: number };
}

export interface PdfRenderer {
  /**
   * Resolves to the path of a plaintext temporary file that the caller
   * deletes. `html` has a `</head>` tag and no `@page` rule, because each
   * platform takes the margins differently. Calls must not overlap.
   */
  renderPdf(html: string, layout: PageLayout): Promise<string>;
}

export interface PdfViewerHandle {
  /** Page numbers start at 1. */
  goToPage(pageNumber: number): void;
}

/** A scrolling, zoomable document that fills its parent. */
export interface PdfViewerProps {
  ref: Ref<PdfViewerHandle>;
  /** Android reloads the document whenever a prop changes. */
  path: string;
  backgroundColor: string;
  onLoad(): void;
  onPageChange(pageNumber: number): void;
  onError(error: Error): void;
}

/**
 * One static page that fills its parent. Each instance opens the document, so
 * callers mount them one after another and limit their number.
 */
export interface PdfThumbnailProps {
  path: string;
  pageNumber: number;
  /** Called after success and after failure. */
  onLoadEnd(): void;
}
