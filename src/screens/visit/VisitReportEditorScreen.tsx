import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApprovalBanner } from '../../components/records/ApprovalBanner';
import { EditorLayout } from '../../components/records/EditorLayout';
import { IncompleteMeasurementsBanner } from '../../components/records/IncompleteMeasurementsBanner';
import { TitleField } from '../../components/records/TitleField';
import { SignaturesSection } from '../../components/signatures/SignaturesSection';
import { QueryBoundary, Screen, Section } from '../../components/ui';
import type { ReportSubject } from '../../domain/report';
import { getIncompleteMeasurementRecordIds } from '../../domain/reportRules';
import type { VisitDetail, VisitParts } from '../../domain/visitDetail';
import { useAppContext } from '../../hooks/useAppContext';
import { useAutosave } from '../../hooks/useAutosave';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { useVisitRecords } from '../../hooks/useVisitRecords';
import type { ScreenProps } from '../../navigation/routes';
import { loadVisitParts } from '../../usecases/visits/loadVisitParts';
import { updateVisitReport } from '../../usecases/visits/updateVisitReport';
import { VisitMenu } from './VisitMenu';
import { VisitNoteField } from './VisitNoteField';
import { VisitRecordsSection } from './VisitRecordsSection';

export function VisitReportEditorScreen({
  route,
}: ScreenProps<'VisitReportEditor'>): ReactElement {
  const { t } = useTranslation();
  const { visitReportId } = route.params;
  // The records load separately, so an autosave here does not read them again.
  const query = useStoredQuery({
    queryKey: ['visitParts', visitReportId],
    // Deleting a record removes its entry by cascade.
    tables: ['visitReports', 'records'],
    load: context => loadVisitParts(context, visitReportId),
  });

  return query.data ? (
    <VisitReportEditor parts={query.data} />
  ) : (
    <Screen title={t('visit.editor.title')} scrollable={false}>
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </Screen>
  );
}

function VisitReportEditor({ parts }: { parts: VisitParts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useAppContext();
  const flushAutosave = useAutosave(state => state.flush);
  const { visitReport, entries } = parts;
  const visitRecords = useVisitRecords(entries.map(entry => entry.recordId));
  const subject: ReportSubject = { kind: 'visit', id: visitReport.id };
  const detail: VisitDetail = {
    ...parts,
    kind: 'visit',
    id: visitReport.id,
    records: visitRecords.records,
  };

  return (
    <EditorLayout
      title={t('visit.editor.title')}
      subject={subject}
      menu={<VisitMenu visitReport={visitReport} />}
      prepareSubject={flushAutosave}
    >
      <TitleField
        subjectId={visitReport.id}
        storedTitle={visitReport.title}
        placeholder={t('editor.title')}
        onSave={title => updateVisitReport(context, visitReport.id, { title })}
      />
      <ApprovalBanner approval={visitReport} />
      <Section title={t('visit.editor.details')}>
        <VisitNoteField visitReport={visitReport} name="scope" />
        <VisitNoteField visitReport={visitReport} name="limitations" />
      </Section>
      <VisitRecordsSection detail={detail} visitRecords={visitRecords} />
      <IncompleteMeasurementsBanner
        recordIds={getIncompleteMeasurementRecordIds(visitRecords.records)}
        onEdit={id => navigation.navigate('RecordEditor', { target: { id } })}
      />
      <SignaturesSection
        subject={subject}
        detail={visitRecords.isLoading ? null : detail}
        prepareSubject={flushAutosave}
      />
    </EditorLayout>
  );
}
