import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { PhotosSection } from '../../components/media/PhotosSection';
import { AutosaveGuard } from '../../components/records/AutosaveGuard';
import { SaveStatus } from '../../components/records/SaveStatus';
import { SignaturesSection } from '../../components/signatures/SignaturesSection';
import { Button, Screen, useShowError } from '../../components/ui';
import { VoiceNotesSection } from '../../components/voice/VoiceNotesSection';
import type { RecordTarget } from '../../domain/record';
import type { RecordDetail } from '../../domain/recordDetail';
import type { ReportSubject } from '../../domain/report';
import { useOpenStorage } from '../../hooks/useAppContext';
import { spacing } from '../../theme';
import { ensureRecordStored } from '../../usecases/records/ensureRecordStored';
import { ActionsSection } from './actions/ActionsSection';
import { ApprovalBanner } from './ApprovalBanner';
import { DeadlineSection } from './DeadlineSection';
import { FindingSection } from './FindingSection';
import { LinkedRecordsSection } from './LinkedRecordsSection';
import { MeasurementsSection } from './measurements/MeasurementsSection';
import { RecordChips } from './RecordChips';
import { RecordMenu } from './RecordMenu';
import { SeveritySection } from './SeveritySection';
import { TitleField } from './TitleField';

interface RecordEditorProps {
  target: RecordTarget;
  /** Built from the seed while `isStored` is false. */
  detail: RecordDetail;
  isStored: boolean;
}

/** Each input holds its own text, so a keystroke renders only that input. */
export function RecordEditor({
  target,
  detail,
  isStored,
}: RecordEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { context, autosave } = useOpenStorage();
  const showError = useShowError();
  const { record } = detail;
  const storedDetail = isStored ? detail : null;
  const subject: ReportSubject = { kind: 'record', id: target.id };

  async function prepareSubject(): Promise<void> {
    await autosave.getState().flush();
    await ensureRecordStored(context, target);
  }

  async function openPreview(): Promise<void> {
    Keyboard.dismiss();
    await prepareSubject();
    navigation.navigate('PdfPreview', { subject });
  }

  return (
    <Screen
      title={t('editor.screenTitle')}
      actions={
        <>
          <SaveStatus isStored={isStored} />
          <RecordMenu detail={detail} disabled={!isStored} />
        </>
      }
      header={<AutosaveGuard subjectId={target.id} />}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('editor.previewPdf')}
          icon="document-text-outline"
          onPress={() => openPreview().catch(showError)}
        />
      }
    >
      <TitleField
        target={target}
        storedTitle={isStored ? record.title : null}
      />
      <RecordChips target={target} record={record} />
      <ApprovalBanner approval={record} />
      <LinkedRecordsSection detail={detail} />
      <PhotosSection target={target} detail={storedDetail} />
      <FindingSection target={target} storedValue={record.finding} />
      <VoiceNotesSection detail={detail} />
      <SeveritySection target={target} storedValue={record.severity} />
      <MeasurementsSection target={target} detail={detail} />
      <ActionsSection target={target} detail={detail} />
      <DeadlineSection
        target={target}
        storedValue={record.deadline}
        status={record.status}
      />
      <SignaturesSection
        subject={subject}
        detail={storedDetail}
        prepareSubject={prepareSubject}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
