import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotosSection } from '../../components/media/PhotosSection';
import { ApprovalBanner } from '../../components/records/ApprovalBanner';
import { EditorLayout } from '../../components/records/EditorLayout';
import { TitleField } from '../../components/records/TitleField';
import { SignaturesSection } from '../../components/signatures/SignaturesSection';
import { VoiceNotesSection } from '../../components/voice/VoiceNotesSection';
import type { RecordTarget } from '../../domain/record';
import type { RecordDetail } from '../../domain/recordDetail';
import type { ReportSubject } from '../../domain/report';
import { useOpenStorage } from '../../hooks/useAppContext';
import { ensureRecordStored } from '../../usecases/records/ensureRecordStored';
import { updateRecord } from '../../usecases/records/updateRecord';
import { ActionsSection } from './actions/ActionsSection';
import { DeadlineSection } from './DeadlineSection';
import { FindingSection } from './FindingSection';
import { LinkedRecordsSection } from './LinkedRecordsSection';
import { MeasurementsSection } from './measurements/MeasurementsSection';
import { RecordChips } from './RecordChips';
import { RecordMenu } from './RecordMenu';
import { SeveritySection } from './SeveritySection';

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
  const { context, autosave } = useOpenStorage();
  const { record } = detail;
  const storedDetail = isStored ? detail : null;
  const subject: ReportSubject = { kind: 'record', id: target.id };

  async function prepareSubject(): Promise<void> {
    await autosave.getState().flush();
    await ensureRecordStored(context, target);
  }

  return (
    <EditorLayout
      title={t('editor.screenTitle')}
      subject={subject}
      isStored={isStored}
      menu={<RecordMenu detail={detail} disabled={!isStored} />}
      prepareSubject={prepareSubject}
    >
      <TitleField
        subjectId={target.id}
        storedTitle={isStored ? record.title : null}
        defaultTitle={target.seed?.title}
        placeholder={t('editor.titlePlaceholder')}
        onSave={title => updateRecord(context, target, { title })}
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
    </EditorLayout>
  );
}
