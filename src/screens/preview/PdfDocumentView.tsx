import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spinner } from '../../components/ui';
import type { ReportOptions } from '../../domain/report';
import { useServices } from '../../hooks/useServices';
import { PAGE_LAYOUTS } from '../../reports/pageLayout';
import type { PdfViewerHandle } from '../../services/pdf';
import { createThemedStyles, useTheme } from '../../theme';
import { PageThumbnails } from './PageThumbnails';
import { useViewerFile } from './useViewerFile';

/** The callbacks must be stable: Android reloads the document on any change. */
interface PdfDocumentViewProps {
  bytes: Uint8Array;
  pageCount: number;
  paperSize: ReportOptions['paperSize'];
  onLoad?(): void;
  onError(error: unknown): void;
}

export function PdfDocumentView({
  bytes,
  pageCount,
  paperSize,
  onLoad,
  onError,
}: PdfDocumentViewProps): ReactElement {
  const styles = useStyles();
  const { canvas } = useTheme().colors;
  const { PdfViewer } = useServices();
  const viewerRef = useRef<PdfViewerHandle>(null);
  const path = useViewerFile(bytes, onError);
  const [isLoaded, setIsLoaded] = useState(false);
  const [pageNumber, setPageNumber] = useState(1);
  const { width, height } = PAGE_LAYOUTS[paperSize];

  const viewer = useMemo(
    () =>
      path !== null && (
        <PdfViewer
          ref={viewerRef}
          path={path}
          backgroundColor={canvas}
          onLoad={() => {
            setIsLoaded(true);
            onLoad?.();
          }}
          onPageChange={setPageNumber}
          onError={onError}
        />
      ),
    [PdfViewer, canvas, onError, onLoad, path],
  );

  function showPage(selectedPageNumber: number): void {
    setPageNumber(selectedPageNumber);
    viewerRef.current?.goToPage(selectedPageNumber);
  }

  return (
    <View style={styles.document}>
      <View style={styles.viewer}>
        {viewer}
        {!isLoaded && (
          <View style={[StyleSheet.absoluteFill, styles.loading]}>
            <Spinner size="large" />
          </View>
        )}
      </View>
      <PageThumbnails
        path={isLoaded ? path : null}
        pageCount={pageCount}
        aspectRatio={width / height}
        currentPageNumber={pageNumber}
        onSelect={showPage}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  document: { flex: 1, backgroundColor: colors.canvas },
  viewer: { flex: 1 },
  loading: { alignItems: 'center', justifyContent: 'center' },
}));
