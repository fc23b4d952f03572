import '../../../test/libraryFakes/setupNativeLibraries';
import { render, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import type { PdfViewerHandle } from '../pdf';
import { createNativeServices } from '.';

jest.mock('../../../specs/NativeStoreBilling', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-device-info', () => ({ getVersion: () => '1.0.0' }));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));

const mockSetPage = jest.fn();
jest.mock('react-native-pdf', () =>
  jest.fn(({ ref }) => {
    ref.current = { setPage: mockSetPage };
    return null;
  }),
);

const DEFERRED_LIBRARIES = [
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@react-native-voice/voice',
  'react-native-blob-util',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-nitro-image',
  'react-native-nitro-sound',
  'react-native-pdf',
  'react-native-share',
  'react-native-vision-camera',
];

test('loads the PDF viewer on first render and forwards its handle', async () => {
  const { PdfViewer } = createNativeServices();
  const ref = createRef<PdfViewerHandle>();
  render(
    <PdfViewer
      ref={ref}
      path="/a.pdf"
      backgroundColor="white"
      onLoad={jest.fn()}
      onPageChange={jest.fn()}
      onError={jest.fn()}
    />,
  );
  await waitFor(() => expect(ref.current).not.toBeNull(), { timeout: 30_000 });

  ref.current?.goToPage(2);

  expect(mockSetPage).toHaveBeenCalledWith(2);
});

test('evaluates no deferred library at startup', () => {
  const evaluatedLibraries: string[] = [];
  jest.resetModules();
  for (const name of DEFERRED_LIBRARIES) {
    jest.doMock(name, () => evaluatedLibraries.push(name));
  }

  require('.').createNativeServices();

  expect(evaluatedLibraries).toEqual([]);
});
