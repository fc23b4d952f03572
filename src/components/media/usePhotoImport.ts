import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RecordTarget } from '../../domain/record';
import { useAppContext } from '../../hooks/useAppContext';
import {
  importPhotos,
  type ImportResult,
} from '../../usecases/photos/importPhotos';
import { isStorageLow } from '../../usecases/storage/isStorageLow';
import { useConfirm, useShowError } from '../ui';
import { useLowStorageText } from './useLowStorageText';

type ImportSource = 'library' | 'files';

export interface PhotoImport {
  /** Null while no import is running. */
  progress: { finishedCount: number; totalCount: number } | null;
  /** The outcome of the last import. */
  result: ImportResult | null;
  /** Never rejects. Null when nothing was picked. `maxCount` is positive. */
  startImport(
    source: ImportSource,
    maxCount: number,
  ): Promise<ImportResult | null>;
  cancelImport(): void;
  clearResult(): void;
}

/** Render `PhotoImportStatus` with the value that this returns. */
export function usePhotoImport(target: RecordTarget): PhotoImport {
  const { t } = useTranslation();
  const context = useAppContext();
  const confirm = useConfirm();
  const showError = useShowError();
  const lowStorageText = useLowStorageText();
  const [progress, setProgress] = useState<PhotoImport['progress']>(null);
  const [result, setResult] = useState<ImportResult | null>(null);
  const controller = useRef<AbortController | null>(null);

  async function pickAndImport(
    source: ImportSource,
    maxCount: number,
  ): Promise<ImportResult | null> {
    const confirmLabel = t('photos.lowStorage.importAnyway');
    if (
      (await isStorageLow(context)) &&
      !(await confirm({ ...lowStorageText, confirmLabel }))
    ) {
      return null;
    }
    const { photoPicker, documentPicker } = context.services;
    const files = await (source === 'library'
      ? photoPicker.pickPhotos(maxCount)
      : documentPicker.pickImages());
    if (files.length === 0) {
      return null;
    }
    const reportProgress = (finishedCount: number): void =>
      setProgress({ finishedCount, totalCount: files.length });
    reportProgress(0);
    controller.current = new AbortController();
    return importPhotos(context, target, files, {
      signal: controller.current.signal,
      onProgress: reportProgress,
    });
  }

  return {
    progress,
    result,
    async startImport(source, maxCount) {
      setResult(null);
      try {
        const importResult = await pickAndImport(source, maxCount);
        setResult(importResult);
        return importResult;
      } catch (error) {
        showError(error);
        return null;
      } finally {
        setProgress(null);
      }
    },
    cancelImport: () => controller.current?.abort(),
    clearResult: () => setResult(null),
  };
}
