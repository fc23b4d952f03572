import {
  addPhoto,
  addRecord,
  buildAnnotation,
  corruptRow,
} from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { loadAnnotations } from './loadAnnotations';
import { saveAnnotations } from './saveAnnotations';

async function createPhoto() {
  const context = await createTestContext();
  const photo = await addPhoto(context, (await addRecord(context)).id);
  return { context, photo };
}

it('loads what was saved', async () => {
  const { context, photo } = await createPhoto();
  const annotations = [buildAnnotation(context)];
  await saveAnnotations(context, photo, annotations);

  expect(await loadAnnotations(context, photo.id)).toEqual(annotations);
});

it('reports a damaged row as null, not as an empty list', async () => {
  const { context, photo } = await createPhoto();
  await corruptRow(context, 'photoAnnotations', photo.id);

  expect(await loadAnnotations(context, photo.id)).toBeNull();
});

it('loads annotations that were saved over a damaged row', async () => {
  const { context, photo } = await createPhoto();
  await corruptRow(context, 'photoAnnotations', photo.id);
  await saveAnnotations(context, photo, []);

  expect(await loadAnnotations(context, photo.id)).toEqual([]);
});
