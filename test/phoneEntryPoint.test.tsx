import './libraryFakes/setupNativeLibraries';
import fs from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { createJpeg } from './images';
import { CachesDirectoryPath } from './libraryFakes/reactNativeFs';
import { createSqliteModule } from './libraryFakes/sqliteModule';

jest.mock('../specs/NativeStoreBilling', () => ({
  queryPurchase: async () => ({ state: 'absent' }),
  onPurchaseUpdated: () => ({ remove() {} }),
  observePurchases() {},
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.0.0',
  getFreeDiskStorage: async () => 1e10,
}));
jest.mock('react-native-localize', () => ({
  findBestLanguageTag: () => ({ languageTag: 'en' }),
  getCountry: () => 'GB',
}));

const mockKeychainEntries = new Map();
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  isPasscodeAuthAvailable: async () => true,
  hasGenericPassword: async ({ service }) => mockKeychainEntries.has(service),
  getGenericPassword: async ({ service }) =>
    mockKeychainEntries.get(service) ?? false,
  setGenericPassword: async (_username, password, { service }) =>
    mockKeychainEntries.set(service, { password }),
}));

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-pdf', () => jest.fn(() => null));
jest.mock('react-native-blob-util', () => ({
  fs: { cp: require('node:fs/promises').copyFile },
}));
jest.mock('@react-native-documents/picker', () => ({
  saveDocuments: jest.fn(),
}));
jest.mock('@react-native-voice/voice', () => ({
  getOnDeviceLocales: async () => [],
}));

const { launchImageLibrary } = jest.requireMock('react-native-image-picker');
const { generatePDF } = jest.requireMock('react-native-html-to-pdf');
const { saveDocuments } = jest.requireMock('@react-native-documents/picker');
const Pdf = jest.requireMock('react-native-pdf');

configure({ asyncUtilTimeout: 60_000 });

async function pressText(text: string) {
  const element = await screen.findByText(text);
  await waitFor(() => expect(element).toBeEnabled());
  fireEvent.press(element);
}

function writeCacheFile(name: string, bytes: Uint8Array) {
  const path = `${CachesDirectoryPath}/${name}`;
  fs.writeFileSync(path, bytes);
  return path;
}

/** Runs index.js with the real adapters; only the libraries under them are faked. */
async function startApp() {
  NativeModules.SQLite = await createSqliteModule();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const Root = registerComponent.mock.calls[0][1]();
  render(<Root />);
}

async function importPhoto() {
  const path = writeCacheFile('photo.jpg', await createJpeg());
  launchImageLibrary.mockResolvedValueOnce({
    assets: [{ uri: `file://${path}`, fileName: 'photo.jpg' }],
  });
  await pressText('Add Photo');
  await pressText('Import');
  await waitFor(() => expect(fs.existsSync(path)).toBe(false));
}

/** Resolves to the bytes that the viewer was given. */
async function previewReport() {
  const document = await PDFDocument.create();
  document.addPage();
  const bytes = await document.save({ useObjectStreams: false });
  generatePDF.mockResolvedValueOnce({
    filePath: writeCacheFile('output.pdf', bytes),
  });
  await pressText('Preview PDF');
  await waitFor(() => expect(Pdf).toHaveBeenCalled());
  const [viewerProps] = Pdf.mock.calls[0];
  await act(async () => viewerProps.onLoadComplete(1));
  return fs.readFileSync(new URL(viewerProps.source.uri));
}

async function exportReport() {
  let exportedBytes;
  saveDocuments.mockImplementationOnce(async ({ sourceUris }) => {
    exportedBytes = fs.readFileSync(new URL(sourceUris[0]));
    return [{ error: null }];
  });
  await pressText('Export');
  await screen.findByText('PDF exported');
  return exportedBytes;
}

test('exports the previewed PDF of a new record through the phone adapters', async () => {
  await startApp();
  await pressText('Get Started');
  await screen.findByText('No records yet');
  await pressText('New Record');
  fireEvent.changeText(
    await screen.findByLabelText('Title'),
    'Panel B inspection',
  );
  await importPhoto();
  const previewedBytes = await previewReport();
  await pressText('Approve');
  await screen.findByText('Approved · Revision 1');

  expect(await exportReport()).toEqual(previewedBytes);
  expect(generatePDF.mock.lastCall[0].html).toMatch(
    /Panel B inspection.*data:image\/jpeg/s,
  );
}, 300_000);
