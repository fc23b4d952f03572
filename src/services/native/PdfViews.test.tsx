import { selectAndroid } from '../../../test/libraryFakes/setupNativeLibraries';
import { render } from '@testing-library/react-native';
import { PdfThumbnail } from './PdfViews';

jest.mock('react-native-pdf', () => jest.fn(() => null));

const Pdf = jest.requireMock('react-native-pdf');

function renderThumbnail(onLoadEnd = () => {}) {
  render(
    <PdfThumbnail path="/100%.pdf" pageNumber={2} onLoadEnd={onLoadEnd} />,
  );
  return Pdf.mock.lastCall[0];
}

test('escapes a percent sign twice on iOS', () => {
  expect(renderThumbnail().source.uri).toBe('file:///100%2525.pdf');
});

test('escapes a percent sign once on Android', () => {
  selectAndroid();

  expect(renderThumbnail().source.uri).toBe('file:///100%25.pdf');
});

test('reports the end of a failed thumbnail load', () => {
  const onLoadEnd = jest.fn();

  renderThumbnail(onLoadEnd).onError(new Error('Load pdf failed'));

  expect(onLoadEnd).toHaveBeenCalledTimes(1);
});
