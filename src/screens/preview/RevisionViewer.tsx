import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, QueryBoundary, Screen } from '../../components/ui';
import type { ReportSnapshot } from '../../domain/report';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { loadRevisionBytes } from '../../usecases/reports/revisions';
import { PdfDocumentView } from './PdfDocumentView';

interface RevisionViewerProps {
  snapshot: ReportSnapshot;
  onClose(): void;
}

/** Shows one revision instead of the list, with no way to export it. */
export function RevisionViewer({
  snapshot,
  onClose,
}: RevisionViewerProps): ReactElement {
  const { t } = useTranslation();
  const [viewerError, setViewerError] = useState<unknown>(null);
  const query = useStoredQuery({
    queryKey: ['revisionBytes', snapshot.id],
    tables: [],
    load: context => loadRevisionBytes(context, snapshot),
  });
  // Android Back and the swipe gesture return to the list.
  usePreventRemove(true, onClose);

  return (
    <Screen
      title={t('preview.revisions.revision', { revision: snapshot.revision })}
      scrollable={false}
      onBack={onClose}
    >
      {viewerError ? (
        <ErrorState
          title={t('preview.viewerFailed')}
          error={viewerError}
          onRetry={() => setViewerError(null)}
        />
      ) : (
        <QueryBoundary query={query}>
          {bytes => (
            <PdfDocumentView
              bytes={bytes}
              pageCount={snapshot.pageCount}
              paperSize={snapshot.options.paperSize}
              onError={setViewerError}
            />
          )}
        </QueryBoundary>
      )}
    </Screen>
  );
}
