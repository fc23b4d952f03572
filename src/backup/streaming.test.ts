import { IGNORED_PROGRESS, PASSWORD } from '../../test/backups';
import { addRecord } from '../../test/builders';
import { createTestContext } from '../../test/createTestContext';
import { CHUNK_LENGTH } from '../encryption/chunkFormat';
import { storePhoto } from '../usecases/photos/storePhoto';
import { prepareArchive } from './archiveHeader';
import { writeArchive } from './writeArchive';
import { importArchive } from './readArchive';
import { createGeneration } from '../storage/generations';

/** The largest number of bytes that were read and not yet written. */
async function measureBufferedBytes({ fileSystem }, operation) {
  const { readBytes, appendBytes } = fileSystem;
  let byteCount = 0;
  let peakByteCount = 0;
  fileSystem.readBytes = (path, offset, length) => {
    byteCount += length;
    peakByteCount = Math.max(peakByteCount, byteCount);
    return readBytes(path, offset, length);
  };
  fileSystem.appendBytes = (path, bytes) => {
    byteCount -= bytes.length;
    return appendBytes(path, bytes);
  };
  await operation();
  return peakByteCount;
}

async function prepareLargeBackup() {
  const context = await createTestContext();
  const { id } = await addRecord(context);
  for (let index = 0; index < 4; index += 1) {
    const bytes = context.services.crypto.getRandomBytes(5_000_000);
    await storePhoto(context, { id }, bytes, {
      width: 4032,
      height: 3024,
      source: 'camera',
      pairedPhotoId: null,
    });
  }
  const archive = await prepareArchive(
    context.services,
    '/cache/backup',
    PASSWORD,
  );
  const write = () =>
    writeArchive(
      context,
      archive,
      '2027-01-11T09:00:00.000Z',
      IGNORED_PROGRESS,
    );
  return { services: context.services, archive, write };
}

it('holds less than three chunks while it writes a backup', async () => {
  const { services, write } = await prepareLargeBackup();
  expect(await measureBufferedBytes(services, write)).toBeLessThan(
    3 * CHUNK_LENGTH,
  );
});

it('holds less than four chunks while it restores a backup', async () => {
  const { services, archive, write } = await prepareLargeBackup();
  await write();
  const generation = await createGeneration(services);
  const restore = () =>
    importArchive(services, archive, generation, IGNORED_PROGRESS);
  expect(await measureBufferedBytes(services, restore)).toBeLessThan(
    4 * CHUNK_LENGTH,
  );
});
