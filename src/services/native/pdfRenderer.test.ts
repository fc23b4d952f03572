import { selectAndroid } from '../../../test/libraryFakes/setupNativeLibraries';
import fs from 'node:fs';
import { nativeFileSystem } from './fileSystem';
import { nativePdfRenderer } from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const { generatePDF } = jest.requireMock('react-native-html-to-pdf');
const filePath = `${nativeFileSystem.cacheDirectory}/output.pdf`;
const html = '<head></head><body></body>';
const layout = {
  width: 595,
  height: 842,
  margins: { top: 1, right: 2, bottom: 3, left: 4 },
};

beforeEach(() => {
  fs.writeFileSync(filePath, '%PDF');
  generatePDF.mockResolvedValue({ filePath });
});

test('passes margins as padding on white paper on iOS', async () => {
  expect(await nativePdfRenderer.renderPdf(html, layout)).toBe(filePath);
  expect(generatePDF).toHaveBeenCalledWith({
    html,
    width: 595,
    height: 842,
    paddingTop: 1,
    paddingRight: 2,
    paddingBottom: 3,
    paddingLeft: 4,
    bgColor: '#FFFFFF',
  });
});

test('passes margins as a page rule on Android', async () => {
  selectAndroid();

  await nativePdfRenderer.renderPdf(html, layout);

  expect(generatePDF.mock.lastCall[0].html).toContain(
    '@page{margin:1pt 2pt 3pt 4pt}</style></head>',
  );
});

test('rejects when the library resolves without a file', async () => {
  fs.rmSync(filePath);

  await expect(nativePdfRenderer.renderPdf(html, layout)).rejects.toMatchObject(
    { code: 'reportFailed' },
  );
});
