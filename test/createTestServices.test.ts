import { Skia } from '@shopify/react-native-skia';
import { createTestServices } from './createTestServices';

async function openDatabase() {
  const services = await createTestServices();
  const connection = await services.sqlDriver.open('test.db');
  await connection.execute('CREATE TABLE items (id INTEGER PRIMARY KEY)');
  return { services, connection };
}

describe('sqlDriver', () => {
  it('keeps only committed rows after a process death', async () => {
    const { services, connection } = await openDatabase();
    await connection.execute('INSERT INTO items VALUES (?)', [1]);
    await connection.execute('BEGIN');
    await connection.execute('INSERT INTO items VALUES (?)', [2]);

    const reopened = await services.sqlDriver.open('test.db');

    expect(await reopened.execute('SELECT id FROM items')).toEqual([{ id: 1 }]);
  });

  it.each([
    ['SELECT id FROM items WHERE id = ?', [null]],
    ['INSERT INTO items VALUES (1) ON CONFLICT (id) DO NOTHING', []],
    ['DELETE FROM items RETURNING id', []],
  ])('rejects what a phone rejects: %s', async (sql, parameters) => {
    const { connection } = await openDatabase();

    await expect(connection.execute(sql, parameters)).rejects.toThrow(sql);
  });

  it('fails to read a corrupted database', async () => {
    const { services } = await openDatabase();
    services.sqlDriver.corruptDatabase('test.db');

    const reopened = await services.sqlDriver.open('test.db');

    await expect(reopened.execute('SELECT id FROM items')).rejects.toThrow();
  });
});

describe('fileSystem', () => {
  const bytes = Uint8Array.of(1, 2, 3);

  it('rejects a write into an absent directory', async () => {
    const { fileSystem } = await createTestServices();

    await expect(fileSystem.writeBytes('/data/a', bytes)).rejects.toThrow(
      'Parent directory is absent',
    );
  });

  it('rejects a move onto an existing file', async () => {
    const { fileSystem } = await createTestServices();
    await fileSystem.writeBytes('/tmp/a', bytes);
    await fileSystem.writeBytes('/tmp/b', bytes);

    await expect(fileSystem.moveFile('/tmp/a', '/tmp/b')).rejects.toThrow(
      'File exists',
    );
  });

  it('rejects a read past the end of a file', async () => {
    const { fileSystem } = await createTestServices();
    await fileSystem.writeBytes('/tmp/a', bytes);

    await expect(fileSystem.readBytes('/tmp/a', 1, 3)).rejects.toThrow(
      'Invalid range',
    );
  });

  it('rejects a write when the storage is full', async () => {
    const { fileSystem, setControls } = await createTestServices();
    setControls({ freeStorage: 'full' });

    await expect(fileSystem.writeBytes('/tmp/a', bytes)).rejects.toMatchObject({
      code: 'storageFull',
    });
  });
});

it('provides a font that lays out Skia paragraphs', async () => {
  const { fonts } = await createTestServices();

  const paragraph = Skia.ParagraphBuilder.Make({}, fonts.typefaces)
    .pushStyle({ fontFamilies: fonts.families, fontSize: 20 })
    .addText('L2')
    .build();
  paragraph.layout(100);

  expect(paragraph.getLongestLine()).toBeGreaterThan(15);
});

it('renders a PDF into the temporary directory', async () => {
  const { pdfRenderer, fileSystem, codec } = await createTestServices();
  const margins = { top: 0, right: 0, bottom: 0, left: 0 };

  const path = await pdfRenderer.renderPdf('<head></head>', {
    width: 595,
    height: 842,
    margins,
  });

  const header = await fileSystem.readBytes(path, 0, 4);
  expect(codec.toText(header, 'utf8')).toBe('%PDF');
});
