import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AutosaveGuard } from '../../components/records/AutosaveGuard';
import { SaveStatus } from '../../components/records/SaveStatus';
import { SignaturesSection } from '../../components/signatures/SignaturesSection';
import {
  Button,
  QueryBoundary,
  Screen,
  Section,
  useShowError,
} from '../../components/ui';
import type { ReportSubject } from '../../domain/report';
import type { VisitDetail, VisitParts } from '../../domain/visitDetail';
import { useAutosave } from '../../hooks/useAutosave';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { useVisitRecords } from '../../hooks/useVisitRecords';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';
import { loadVisitParts } from '../../usecases/visits/loadVisitParts';
import { ApprovalBanner } from '../editor/ApprovalBanner';
import { VisitMenu } from './VisitMenu';
import { VisitRecordsSection } from './VisitRecordsSection';
import { VisitNoteField, VisitTitleField } from './VisitTextFields';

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
  const showError = useShowError();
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

  async function openPreview(): Promise<void> {
    Keyboard.dismiss();
    await flushAutosave();
    navigation.navigate('PdfPreview', { subject });
  }

  return (
    <Screen
      title={t('visit.editor.title')}
      actions={
        <>
          <SaveStatus />
          <VisitMenu visitReport={visitReport} />
        </>
      }
      header={<AutosaveGuard subjectId={visitReport.id} />}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('editor.previewPdf')}
          icon="document-text-outline"
          onPress={() => openPreview().catch(showError)}
        />
      }
    >
      <VisitTitleField visitReport={visitReport} />
      <ApprovalBanner approval={visitReport} />
      <Section title={t('visit.editor.details')}>
        <VisitNoteField visitReport={visitReport} name="scope" />
        <VisitNoteField visitReport={visitReport} name="limitations" />
      </Section>
      <VisitRecordsSection detail={detail} visitRecords={visitRecords} />
      <SignaturesSection
        subject={subject}
        detail={visitRecords.isLoading ? null : detail}
        prepareSubject={flushAutosave}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
