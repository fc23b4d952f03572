import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { ReportOptions, ReportSubject } from '../../domain/report';
import { useAppContext } from '../../hooks/useAppContext';
import { useAutosave } from '../../hooks/useAutosave';
import { approveReport } from '../../usecases/reports/approveReport';
import {
  createApprovedPreview,
  loadReportPreview,
  type DraftPreview,
  type ReportPreview,
} from '../../usecases/reports/loadReportPreview';

type PreviewState =
  | { phase: 'loading'; progress: number }
  | { phase: 'failed'; step: 'save' | 'render' | 'view'; error: unknown }
  | { phase: 'ready'; preview: ReportPreview; isOnScreen: boolean };

export interface ReportPreviewController {
  state: PreviewState;
  /** Loads the latest content with the same options. */
  reload(): void;
  /** Renders a draft with `options`, even while the approval is current. */
  renderDraft(options: ReportOptions): void;
  approve(draft: DraftPreview): Promise<void>;
  markOnScreen(): void;
  showViewerError(error: unknown): void;
}

/** Loads on each focus, because another screen may have changed the content. */
export function useReportPreview({
  kind,
  id,
}: ReportSubject): ReportPreviewController {
  const context = useAppContext();
  const flush = useAutosave(autosave => autosave.flush);
  const [state, setState] = useState<PreviewState>({
    phase: 'loading',
    progress: 0,
  });
  const draftOptionsRef = useRef<ReportOptions>(undefined);
  const abortControllerRef = useRef<AbortController>(null);

  const reload = useCallback(async () => {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const showState = (next: PreviewState): void => {
      if (!signal.aborted) {
        setState(next);
      }
    };
    let step: 'save' | 'render' = 'save';
    showState({ phase: 'loading', progress: 0 });
    try {
      await flush();
      step = 'render';
      const preview = await loadReportPreview(
        context,
        { kind, id },
        {
          options: draftOptionsRef.current,
          isUpdate: draftOptionsRef.current !== undefined,
          signal,
          onProgress: progress => showState({ phase: 'loading', progress }),
        },
      );
      showState({ phase: 'ready', preview, isOnScreen: false });
    } catch (error) {
      showState({ phase: 'failed', step, error });
    }
  }, [context, flush, id, kind]);

  useFocusEffect(
    useCallback(() => {
      reload();
      return () => abortControllerRef.current?.abort();
    }, [reload]),
  );

  const markOnScreen = useCallback(
    () =>
      setState(current =>
        current.phase === 'ready' ? { ...current, isOnScreen: true } : current,
      ),
    [],
  );
  const showViewerError = useCallback(
    (error: unknown) =>
      setState(current =>
        current.phase === 'ready'
          ? { phase: 'failed', step: 'view', error }
          : current,
      ),
    [],
  );

  return {
    state,
    reload,
    markOnScreen,
    showViewerError,
    renderDraft(options) {
      draftOptionsRef.current = options;
      reload();
    },
    async approve(draft) {
      await flush();
      const snapshot = await approveReport(context, draft);
      draftOptionsRef.current = undefined;
      const preview = createApprovedPreview(
        snapshot,
        draft.bytes,
        draft.referenceDataHash,
      );
      setState(current =>
        current.phase === 'ready' && current.preview === draft
          ? { ...current, preview }
          : current,
      );
    },
  };
}
