import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import type { ReportSubject } from '../../domain/report';
import { spacing } from '../../theme';
import { Button, Screen, useShowError } from '../ui';
import { AutosaveGuard } from './AutosaveGuard';
import { SaveStatus } from './SaveStatus';

interface EditorLayoutProps {
  title: string;
  subject: ReportSubject;
  /** False for a new record that has no input yet. */
  isStored?: boolean;
  menu: ReactNode;
  /** Stores `subject` and its pending edits before the preview opens. */
  prepareSubject(): Promise<void>;
  children: ReactNode;
}

/** The screen around the fields of a record or visit report. */
export function EditorLayout({
  title,
  subject,
  isStored = true,
  menu,
  prepareSubject,
  children,
}: EditorLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useShowError();

  async function openPreview(): Promise<void> {
    Keyboard.dismiss();
    await prepareSubject();
    navigation.navigate('PdfPreview', { subject });
  }

  return (
    <Screen
      title={title}
      actions={
        <>
          <SaveStatus isStored={isStored} />
          {menu}
        </>
      }
      header={<AutosaveGuard subjectId={subject.id} />}
      contentStyle={styles.content}
      footer={
        <Button
          label={t('editor.previewPdf')}
          icon="document-text-outline"
          onPress={() => openPreview().catch(showError)}
        />
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.sm } });
