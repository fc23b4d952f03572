import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import type { PdfThumbnailProps, PdfViewerProps } from '../pdf';
import { toFileUri } from './fileUri';

const FIT_WIDTH = 0;
const FIT_BOTH = 2;

const SHARED_PROPS = {
  // Android keeps the zoom limits in static fields, so all instances must agree.
  minScale: 1,
  maxScale: 5,
  // The default shows an untranslated download percentage.
  renderActivityIndicator: () => <View />,
};

export function PdfViewer({
  ref,
  path,
  backgroundColor,
  onLoad,
  onPageChange,
  onError,
}: PdfViewerProps): ReactElement {
  const pdfRef = useRef<PdfRef>(null);

  // Changing the `page` prop would reload the document on Android.
  useImperativeHandle(
    ref,
    () => ({ goToPage: pageNumber => pdfRef.current?.setPage(pageNumber) }),
    [],
  );

  return (
    <Pdf
      {...SHARED_PROPS}
      ref={pdfRef}
      source={{ uri: toFileUri(path) }}
      fitPolicy={FIT_WIDTH}
      style={[styles.fill, { backgroundColor }]}
      onLoadComplete={() => onLoad()}
      onPageChanged={pageNumber => onPageChange(pageNumber)}
      onError={onError}
    />
  );
}

export function PdfThumbnail({
  path,
  pageNumber,
  onLoadEnd,
}: PdfThumbnailProps): ReactElement {
  return (
    <View style={styles.thumbnail}>
      <Pdf
        {...SHARED_PROPS}
        source={{ uri: toFileUri(path) }}
        singlePage
        page={pageNumber}
        fitPolicy={FIT_BOTH}
        spacing={0}
        style={styles.fill}
        onLoadComplete={() => onLoadEnd()}
        onError={() => onLoadEnd()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The native view would consume the taps meant for the parent.
  thumbnail: { flex: 1, pointerEvents: 'none' },
});
