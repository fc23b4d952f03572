import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { assertWithinLimit } from '../../domain/limits';
import type { ReportSubject } from '../../domain/report';
import type { Signature } from '../../domain/signature';
import type { SubjectDetail } from '../../domain/visitDetail';
import { useAppContext } from '../../hooks/useAppContext';
import { deleteSignature } from '../../usecases/signatures/deleteSignature';
import { UnreadableItems } from '../records/UnreadableItems';
import { Button, Section, useConfirm, useShowError } from '../ui';
import { SignatureCard } from './SignatureCard';
import { useSignedContentHash } from './useSignedContentHash';

export interface SignaturesSectionProps {
  subject: ReportSubject;
  detail: SubjectDetail | null;
  /** Flushes autosave and stores a new record. It rejects on failure. */
  prepareSubject(): Promise<void>;
}

/** Used by the record and visit report editors. */
export function SignaturesSection({
  subject,
  detail,
  prepareSubject,
}: SignaturesSectionProps): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showError = useShowError();
  const contentHash = useSignedContentHash(detail);
  const signatures = detail?.signatures ?? [];

  async function openPad(replaced?: Signature): Promise<void> {
    try {
      assertWithinLimit(
        'signatureLimit',
        signatures.length + (replaced ? 0 : 1),
      );
      await prepareSubject();
      navigation.navigate('SignaturePad', {
        subject,
        replaces: replaced && {
          id: replaced.id,
          signerName: replaced.signerName,
          role: replaced.role,
        },
      });
    } catch (error) {
      showError(error);
    }
  }

  async function confirmDeletion({ id, signerName }: Signature): Promise<void> {
    const isConfirmed = await confirm({
      title: t('signature.deleteTitle'),
      message: t('signature.deleteMessage', { name: signerName }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      await deleteSignature(context, subject, id).catch(showError);
    }
  }

  return (
    <Section title={t('signature.sectionTitle')}>
      {signatures.map(signature => (
        <SignatureCard
          key={signature.id}
          signature={signature}
          isStale={
            contentHash !== null && signature.signedContentHash !== contentHash
          }
          onSignAgain={() => openPad(signature)}
          onDelete={() => confirmDeletion(signature)}
        />
      ))}
      {detail && <UnreadableItems detail={detail} tableName="signatures" />}
      <Button
        variant="secondary"
        size="medium"
        icon="create-outline"
        label={t('signature.add')}
        onPress={() => openPad()}
      />
    </Section>
  );
}
