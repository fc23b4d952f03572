import type { Annotation, AnnotationKind } from '../../domain/annotation';
import { getLabelRect } from '../../domain/annotationGeometry';
import {
  createAnnotationStore,
  getAnnotations,
  getSelected,
} from '../../store/annotationStore';
import {
  createPointerHandler,
  type PointerInput,
} from './createPointerHandler';

type Position = [x: number, y: number];

const size = { width: 1000, height: 1000 };

function createEditor(tool: AnnotationKind) {
  const store = createAnnotationStore('photo');
  store.getState().openDraft('photo', []);
  store.getState().selectTool(tool);
  const showError = jest.fn();
  const showPreview = jest.fn();
  let idCount = 0;
  const handlePointer = createPointerHandler({
    store,
    surface: {
      size,
      getLabelRect: (label: Annotation) =>
        getLabelRect(label, size, {
          width: 40 * label.scale,
          height: 40 * label.scale,
        }),
    },
    createId: () => `id-${idCount++}`,
    showPreview,
    showError,
  });
  const send = (phase: PointerInput['phase'], [x, y]: Position) =>
    handlePointer({ phase, point: { x, y }, pixelsPerDp: 1 });

  return {
    ...store.getState(),
    store,
    showError,
    showPreview,
    send,
    tap(position: Position) {
      send('down', position);
      send('up', position);
    },
    drag(from: Position, to: Position) {
      send('down', from);
      send('move', to);
      send('up', to);
    },
    getAll: () => getAnnotations(store.getState()),
    getPoints: () => getAnnotations(store.getState()).map(each => each.points),
    getSelectedKind: () => getSelected(store.getState())?.kind,
  };
}

describe('drawing', () => {
  it('draws an arrow from its tail to its tip', () => {
    const editor = createEditor('arrow');
    editor.drag([100, 200], [500, 400]);

    expect(editor.getPoints()).toEqual([[0.1, 0.2, 0.5, 0.4]]);
  });

  it("ends a mask at the photo's edge", () => {
    const editor = createEditor('mask');
    editor.drag([500, 500], [1200, -50]);

    expect(editor.getPoints()).toEqual([[0.5, 0.5, 1, 0]]);
  });

  it('draws no shape for a tap that moves slightly', () => {
    const editor = createEditor('circle');
    editor.drag([100, 100], [103, 104]);

    expect(editor.getAll()).toEqual([]);
  });

  it('discards a cancelled stroke and its preview', () => {
    const editor = createEditor('arrow');
    editor.send('down', [100, 100]);
    editor.send('move', [300, 300]);
    editor.send('cancel', [300, 300]);

    expect(editor.getAll()).toEqual([]);
    expect(editor.showPreview).toHaveBeenLastCalledWith(null);
  });

  it('leaves the store unchanged while the finger moves', () => {
    const editor = createEditor('arrow');
    editor.send('down', [100, 100]);
    const state = editor.store.getState();
    editor.send('move', [300, 300]);

    expect(editor.store.getState()).toBe(state);
  });

  it('draws from a label that is not selected', () => {
    const editor = createEditor('number');
    editor.tap([100, 100]);
    editor.selectTool('arrow');
    editor.drag([100, 100], [400, 400]);

    expect(editor.getPoints()).toEqual([
      [0.1, 0.1],
      [0.1, 0.1, 0.4, 0.4],
    ]);
  });

  it('asks for a text before it adds one', () => {
    const editor = createEditor('text');
    editor.tap([100, 100]);

    expect(editor.getAll()).toEqual([]);
    expect(editor.store.getState().textTarget?.points).toEqual([0.1, 0.1]);
  });

  it('numbers a point after the highest number', () => {
    const editor = createEditor('number');
    [100, 200, 300].forEach(x => editor.tap([x, 100]));
    editor.removeAnnotation(editor.getAll()[1].id);
    editor.tap([400, 100]);

    expect(editor.getAll().map(({ number }) => number)).toEqual([1, 3, 4]);
  });

  it('puts a number on a highlight', () => {
    const editor = createEditor('highlight');
    editor.drag([100, 100], [500, 500]);
    editor.selectTool('number');
    editor.tap([300, 300]);

    expect(editor.getSelectedKind()).toBe('number');
  });

  it('refuses the 201st annotation with one error', () => {
    const editor = createEditor('number');
    for (let index = 0; index < 200; index++) {
      editor.tap([30 + (index % 20) * 49, 30 + Math.floor(index / 20) * 49]);
    }
    editor.selectTool('arrow');
    editor.drag([100, 800], [500, 900]);

    expect(editor.getAll()).toHaveLength(200);
    expect(editor.showError.mock.calls).toEqual([
      [expect.objectContaining({ code: 'annotationLimit' })],
    ]);
  });
});

describe('selecting', () => {
  it.each([
    ['its line', [300, 105], 'circle'],
    ['its inside', [300, 300], undefined],
    ["its bounds' corner", [105, 105], undefined],
  ])('tests a circle against a tap on %s', (_, position, expectedKind) => {
    const editor = createEditor('circle');
    editor.drag([100, 100], [500, 500]);
    editor.selectAnnotation(null);
    editor.tap(position as Position);

    expect(editor.getSelectedKind()).toBe(expectedKind);
  });

  it('prefers an arrow to the highlight around it', () => {
    const editor = createEditor('arrow');
    editor.drag([200, 300], [400, 300]);
    editor.selectTool('highlight');
    editor.drag([100, 100], [500, 500]);
    editor.tap([300, 306]);

    expect(editor.getSelectedKind()).toBe('arrow');
  });

  it('opens the note of a selected number on a second tap', () => {
    const editor = createEditor('number');
    editor.tap([100, 100]);
    editor.tap([100, 100]);

    expect(editor.store.getState().textTarget?.number).toBe(1);
  });
});

describe('editing the selection', () => {
  it("keeps a shape's size when it is moved against the edge", () => {
    const editor = createEditor('mask');
    editor.drag([100, 100], [300, 300]);
    editor.drag([200, 200], [-500, 300]);

    expect(editor.getPoints()).toEqual([[0, 0.2, 0.2, 0.4]]);
  });

  it('resizes by a corner and keeps the opposite one', () => {
    const editor = createEditor('circle');
    editor.drag([100, 100], [300, 300]);
    editor.drag([305, 95], [505, 45]);

    expect(editor.getPoints()).toEqual([[0.1, 0.05, 0.5, 0.3]]);
  });

  it('moves a shape that is smaller than its handles', () => {
    const editor = createEditor('circle');
    editor.drag([100, 100], [120, 120]);
    editor.drag([110, 110], [210, 210]);

    expect(editor.getPoints()).toEqual([[0.2, 0.2, 0.22, 0.22]]);
  });

  it('scales a label by its handle', () => {
    const editor = createEditor('number');
    editor.tap([200, 200]);
    editor.drag([220, 220], [240, 240]);

    expect(editor.getAll()[0].scale).toBeCloseTo(2);
  });
});
