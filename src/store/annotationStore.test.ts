import { createAnnotation } from '../domain/annotationEdits';
import { annotationColors } from '../theme/colors';
import {
  createAnnotationStore,
  getAnnotations,
  getPendingSaves,
  hasUnsavedChanges,
} from './annotationStore';

const [arrow, circle, mask] = (['arrow', 'circle', 'mask'] as const).map(kind =>
  createAnnotation(
    { id: kind, kind, color: annotationColors.red },
    { x: 1, y: 1 },
    { width: 10, height: 10 },
    [],
  ),
);

function openStore() {
  const { getState } = createAnnotationStore('first');
  getState().openDraft('first', [arrow]);
  return { ...getState(), getState };
}

it('redoes an undone edit', () => {
  const store = openStore();
  store.putAnnotation(circle);
  store.undoEdit();
  store.redoEdit();

  expect(getAnnotations(store.getState())).toEqual([arrow, circle]);
});

it('has nothing to redo after a new edit', () => {
  const store = openStore();
  store.putAnnotation(circle);
  store.undoEdit();
  store.putAnnotation(mask);
  store.redoEdit();

  expect(getAnnotations(store.getState())).toEqual([arrow, mask]);
});

it('has no unsaved changes once every edit is undone', () => {
  const store = openStore();
  store.removeAnnotation(arrow.id);
  store.undoEdit();

  expect(hasUnsavedChanges(store.getState())).toBe(false);
});

it('recolors the selected annotation', () => {
  const store = openStore();
  store.selectAnnotation(arrow.id);
  store.selectColor(annotationColors.blue);

  expect(getAnnotations(store.getState())[0].color).toBe(annotationColors.blue);
});

it('keeps a mask black', () => {
  const store = openStore();
  store.putAnnotation(mask);
  store.selectColor(annotationColors.blue);

  expect(getAnnotations(store.getState())[1].color).toBe('#000000');
});

it("keeps a photo's edits when it is opened again", () => {
  const store = openStore();
  store.putAnnotation(circle);
  store.openDraft('first', [arrow]);

  expect(getAnnotations(store.getState())).toEqual([arrow, circle]);
});

it('saves only the photos that changed', () => {
  const store = openStore();
  store.putAnnotation(circle);
  store.showPhoto('second');
  store.openDraft('second', []);

  expect(getPendingSaves(store.getState())).toEqual([
    { photoId: 'first', annotations: [arrow, circle] },
  ]);
});

it('saves the unreadable photo on screen even without an edit', () => {
  const store = openStore();
  store.showPhoto('second');
  store.openDraft('second', null);

  expect(getPendingSaves(store.getState())).toEqual([
    { photoId: 'second', annotations: [] },
  ]);
});

it('does not save an unreadable photo that was only paged past', () => {
  const store = openStore();
  store.showPhoto('second');
  store.openDraft('second', null);
  store.showPhoto('first');

  expect(getPendingSaves(store.getState())).toEqual([]);
});
