import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Annotation, AnnotationKind } from '../domain/annotation';
import { removeItem, updateItem } from '../domain/lists';
import { annotationColors } from '../theme/colors';

/** One photo's annotations with their undo history. */
export interface AnnotationDraft {
  past: Annotation[][];
  present: Annotation[];
  future: Annotation[][];
  /** The list that is stored. It is `present` itself while nothing has changed. */
  saved: Annotation[];
  /** The stored annotations are lost, and `saved` is empty in their place. */
  isUnreadable: boolean;
}

export interface AnnotationState {
  photoId: string;
  /** By photo id, for each photo that has been shown. */
  drafts: Partial<Record<string, AnnotationDraft>>;
  tool: AnnotationKind;
  markColor: string;
  highlightColor: string;
  selectedId: string | null;
  /** The label whose text dialog is open. A new text is in no draft yet. */
  textTarget: Annotation | null;
  showsHint: boolean;

  showPhoto(photoId: string): void;
  /** Keeps an existing draft. `stored` is null when it is unreadable. */
  openDraft(photoId: string, stored: Annotation[] | null): void;
  markSaved(photoId: string, saved: Annotation[]): void;
  selectTool(tool: AnnotationKind): void;
  selectAnnotation(id: string | null): void;
  /** Also recolors the selected annotation. */
  selectColor(color: string): void;
  setTextTarget(label: Annotation | null): void;
  hideHint(): void;
  /** Adds or replaces `annotation` as one undo step, and selects it. */
  putAnnotation(annotation: Annotation): void;
  removeAnnotation(id: string): void;
  undoEdit(): void;
  redoEdit(): void;
}

export type AnnotationStore = StoreApi<AnnotationState>;

const NO_ANNOTATIONS: Annotation[] = [];

export function getDraft(state: AnnotationState): AnnotationDraft | undefined {
  return state.drafts[state.photoId];
}

export function getAnnotations(state: AnnotationState): Annotation[] {
  return getDraft(state)?.present ?? NO_ANNOTATIONS;
}

export function getSelected(state: AnnotationState): Annotation | null {
  return (
    getAnnotations(state).find(({ id }) => id === state.selectedId) ?? null
  );
}

export function getToolColor(state: AnnotationState): string {
  return state.tool === 'highlight' ? state.highlightColor : state.markColor;
}

export function hasUnsavedChanges({ drafts }: AnnotationState): boolean {
  return Object.values(drafts).some(draft => draft?.present !== draft?.saved);
}

/**
 * An untouched unreadable photo is saved only while it is on screen with its
 * warning. Otherwise paging past it would make it printable without its masks.
 */
export function getPendingSaves(
  state: AnnotationState,
): { photoId: string; annotations: Annotation[] }[] {
  return Object.entries(state.drafts).flatMap(([photoId, draft]) =>
    draft &&
    (draft.present !== draft.saved ||
      (draft.isUnreadable && photoId === state.photoId))
      ? [{ photoId, annotations: draft.present }]
      : [],
  );
}

/** The state of one visit to the annotator, which starts at `initialPhotoId`. */
export function createAnnotationStore(initialPhotoId: string): AnnotationStore {
  return createStore<AnnotationState>((set, get) => {
    function updateDraft(
      getChanges: (draft: AnnotationDraft) => Partial<AnnotationDraft>,
      photoId = get().photoId,
    ): void {
      const { drafts } = get();
      const draft = drafts[photoId];
      if (draft) {
        set({
          drafts: { ...drafts, [photoId]: { ...draft, ...getChanges(draft) } },
        });
      }
    }

    function commitEdit(edit: (present: Annotation[]) => Annotation[]): void {
      updateDraft(({ past, present }) => ({
        past: [...past, present],
        present: edit(present),
        future: [],
      }));
    }

    return {
      photoId: initialPhotoId,
      drafts: {},
      tool: 'arrow',
      markColor: annotationColors.red,
      highlightColor: annotationColors.yellow,
      selectedId: null,
      textTarget: null,
      showsHint: true,

      showPhoto: photoId => set({ photoId, selectedId: null }),
      openDraft(photoId, stored) {
        const saved = stored ?? [];
        const isUnreadable = stored === null;
        set(({ drafts }) => ({
          drafts: {
            [photoId]: {
              past: [],
              present: saved,
              future: [],
              saved,
              isUnreadable,
            },
            ...drafts,
          },
        }));
      },
      markSaved: (photoId, saved) =>
        updateDraft(() => ({ saved, isUnreadable: false }), photoId),
      selectTool: tool => set({ tool, selectedId: null, showsHint: true }),
      selectAnnotation: selectedId => set({ selectedId }),
      selectColor(color) {
        const selected = getSelected(get());
        const kind = selected?.kind ?? get().tool;
        set(
          kind === 'highlight'
            ? { highlightColor: color }
            : { markColor: color },
        );
        if (selected && selected.kind !== 'mask' && selected.color !== color) {
          get().putAnnotation({ ...selected, color });
        }
      },
      setTextTarget: textTarget => set({ textTarget }),
      hideHint: () => set({ showsHint: false }),
      putAnnotation(annotation) {
        commitEdit(present =>
          present.some(({ id }) => id === annotation.id)
            ? updateItem(present, annotation.id, annotation)
            : [...present, annotation],
        );
        set({ selectedId: annotation.id });
      },
      removeAnnotation: id => commitEdit(present => removeItem(present, id)),
      undoEdit: () =>
        updateDraft(({ past, present, future }) =>
          past.length === 0
            ? {}
            : {
                past: past.slice(0, -1),
                present: past[past.length - 1],
                future: [present, ...future],
              },
        ),
      redoEdit: () =>
        updateDraft(({ past, present, future }) =>
          future.length === 0
            ? {}
            : {
                past: [...past, present],
                present: future[0],
                future: future.slice(1),
              },
        ),
    };
  });
}
