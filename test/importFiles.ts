import type { Photo } from '../src/domain/photo';
import type { RecordTarget } from '../src/domain/record';
import type { SourceFile } from '../dev/fakes/temporaryFiles';
import {
  importPhotos,
  type ImportOptions,
  type ImportResult,
} from '../src/usecases/photos/importPhotos';
import { buildNewTarget, getRecord } from './builders';
import type { TestContext } from './createTestContext';

/** Passes `files` through the picker and imports them. */
export async function importFiles(
  context: TestContext,
  target: RecordTarget,
  files: SourceFile[],
  options?: ImportOptions,
): Promise<ImportResult> {
  const { photoPicker } = context.services;
  photoPicker.enqueueFiles(files);
  return importPhotos(context, target, await photoPicker.pickPhotos(), options);
}

/** Imports one image into a new record. */
export async function importImage(
  context: TestContext,
  bytes: Uint8Array,
  name = 'photo.jpg',
): Promise<Photo> {
  const target = buildNewTarget(context);
  const { failures } = await importFiles(context, target, [{ name, bytes }]);
  if (failures.length > 0) {
    throw failures[0].error;
  }
  return (await getRecord(context, target.id)).photos[0];
}
