import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef, type Source } from 'react-native-pdf';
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

/** On iOS the library decodes the path twice, and a bare `%` crashes it. */
function toSource(path: string): Source {
  return {
    uri: toFileUri(Platform.OS === 'ios' ? path.replaceAll('%', '%25') : path),
  };
}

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
      source={toSource(path)}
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
        source={toSource(path)}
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
