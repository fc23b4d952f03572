import type { PDFDocumentProxy } from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { Services } from '../../src/services';
import type { FileSystem } from '../../src/services/fileSystem';
import type { PdfThumbnailProps, PdfViewerProps } from '../../src/services/pdf';
import { renderPage, usePdfDocument } from './pdfDocument';
import './views.css';

const PAGE_GAP = 12;

interface PageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  /** A change renders the page again at its new width. */
  isZoomed?: boolean;
  label?: string;
  onLoad?(): void;
  onError(error: Error): void;
}

function Page({ pdf, pageNumber, isZoomed, label, ...props }: PageProps) {
  const pageRef = useRef<HTMLDivElement>(null);
  const reportLoad = useEffectEvent(() => props.onLoad?.());
  const reportError = useEffectEvent(props.onError);

  useEffect(() => {
    let isCurrent = true;
    const element = pageRef.current!;
    renderPage(pdf, pageNumber, element.clientWidth).then(
      canvas => {
        if (isCurrent) {
          element.replaceChildren(canvas);
          reportLoad();
        }
      },
      error => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [pdf, pageNumber, isZoomed]);

  return (
    <div
      ref={pageRef}
      className="pdf-page"
      role={label && 'img'}
      aria-label={label}
    />
  );
}

/** The last page that starts above the middle of `viewer`. */
function findCurrentPage(viewer: HTMLElement): number {
  const middle = viewer.scrollTop + viewer.clientHeight / 2;
  const pages = [...viewer.children] as HTMLElement[];
  return pages.findLastIndex(page => page.offsetTop <= middle) + 1;
}

/** The viewer's pages are images named "PDF page 1" and so on. A double click zooms. */
export function createPdfViews(
  fileSystem: FileSystem,
): Pick<Services, 'PdfViewer' | 'PdfThumbnail'> {
  function PdfViewer({ ref, path, backgroundColor, ...props }: PdfViewerProps) {
    const pdf = usePdfDocument(fileSystem, path, props.onError);
    const viewerRef = useRef<HTMLDivElement>(null);
    const currentPageRef = useRef(1);
    const [isZoomed, setIsZoomed] = useState(false);

    useImperativeHandle(ref, () => ({
      goToPage(pageNumber) {
        const viewer = viewerRef.current!;
        const page = viewer.children[pageNumber - 1] as HTMLElement | undefined;
        viewer.scrollTop = (page?.offsetTop ?? 0) - PAGE_GAP;
      },
    }));

    function reportPageChange() {
      const pageNumber = findCurrentPage(viewerRef.current!);
      if (pageNumber > 0 && pageNumber !== currentPageRef.current) {
        currentPageRef.current = pageNumber;
        props.onPageChange(pageNumber);
      }
    }

    return (
      <div
        ref={viewerRef}
        className="pdf-viewer"
        role="document"
        aria-label="PDF document"
        aria-busy={!pdf}
        tabIndex={0}
        data-zoomed={isZoomed}
        style={{ backgroundColor, gap: PAGE_GAP, paddingBlock: PAGE_GAP }}
        onScroll={reportPageChange}
        onDoubleClick={() => setIsZoomed(!isZoomed)}
      >
        {pdf &&
          Array.from({ length: pdf.numPages }, (_, index) => (
            <Page
              key={index}
              pdf={pdf}
              pageNumber={index + 1}
              isZoomed={isZoomed}
              label={`PDF page ${index + 1}`}
              onLoad={index === 0 && !isZoomed ? props.onLoad : undefined}
              onError={props.onError}
            />
          ))}
      </div>
    );
  }

  function PdfThumbnail({ path, pageNumber, onLoadEnd }: PdfThumbnailProps) {
    const pdf = usePdfDocument(fileSystem, path, () => onLoadEnd());
    return (
      <div className="pdf-thumbnail">
        {pdf && (
          <Page
            pdf={pdf}
            pageNumber={pageNumber}
            onLoad={onLoadEnd}
            onError={() => onLoadEnd()}
          />
        )}
      </div>
    );
  }

  return { PdfViewer, PdfThumbnail };
}
