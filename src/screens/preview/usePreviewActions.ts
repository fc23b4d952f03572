import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowError, useToast } from '../../components/ui';
import { hasErrorCode, type ErrorCode } from '../../domain/errors';
import type { ReportSubject } from '../../domain/report';
import { useAppContext } from '../../hooks/useAppContext';
import {
  exportReport,
  shareReport,
} from '../../usecases/reports/deliverReport';
import type { ReportPreviewController } from './useReportPreview';

type PreviewAction = 'approve' | 'export' | 'share';

export interface PreviewActions {
  runningAction: PreviewAction | null;
  runAction(action: PreviewAction): Promise<void>;
}

/** After these, the PDF on screen no longer matches what is stored. */
const OUTDATED_CODES: ErrorCode[] = [
  'approvalRequired',
  'contentChanged',
  'dataUnreadable',
];

/** Runs one action at a time, and reports its outcome. */
export function usePreviewActions(
  subject: ReportSubject,
  { state, approve, reload }: ReportPreviewController,
): PreviewActions {
  const { t } = useTranslation();
  const context = useAppContext();
  const toast = useToast();
  const showError = useShowError();
  const [runningAction, setRunningAction] = useState<PreviewAction | null>(
    null,
  );
  // A second tap can arrive before the render that disables the buttons.
  const isRunningRef = useRef(false);

  const tasks: Record<PreviewAction, () => Promise<void>> = {
    async approve() {
      if (state.phase === 'ready' && state.preview.kind === 'draft') {
        await approve(state.preview);
      }
    },
    async export() {
      if ((await exportReport(context, subject)) === 'saved') {
        toast.showSuccess(t('preview.exported'));
      }
    },
    share: () => shareReport(context, subject),
  };

  async function runAction(action: PreviewAction): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setRunningAction(action);
    try {
      await tasks[action]();
    } catch (error) {
      showError(error);
      if (OUTDATED_CODES.some(code => hasErrorCode(error, code))) {
        reload();
      }
    } finally {
      isRunningRef.current = false;
      setRunningAction(null);
    }
  }

  return { runningAction, runAction };
}
