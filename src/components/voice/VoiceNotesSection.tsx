import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RecordDetail } from '../../domain/recordDetail';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { UnreadableItems } from '../records/UnreadableItems';
import { Divider, Icon, Pressable, Section, Text } from '../ui';
import { usePlayback } from './usePlayback';
import { VoiceNoteEditor } from './VoiceNoteEditor';
import { VoiceNotePlayer } from './VoiceNotePlayer';

export interface VoiceNotesSectionProps {
  detail: RecordDetail;
}

/** The record's voice notes. Renders nothing when there are none. */
export function VoiceNotesSection({
  detail,
}: VoiceNotesSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const playback = usePlayback();
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const hasUnreadableNote = detail.unreadableRows.some(
    ({ tableName }) => tableName === 'audioNotes',
  );
  if (detail.audioNotes.length === 0 && !hasUnreadableNote) {
    return null;
  }

  return (
    <Section title={t('voice.notes')}>
      {detail.audioNotes.map((note, index) => {
        const isExpanded = note.id === expandedId;
        return (
          <Fragment key={note.id}>
            {index > 0 && <Divider />}
            <Pressable
              aria-expanded={isExpanded}
              onPress={() => setExpandedId(isExpanded ? null : note.id)}
              style={styles.header}
            >
              <View style={styles.texts}>
                <Text variant="bodyStrong">
                  {formatRelativeDay(note.createdAt)}
                </Text>
                {!isExpanded && (
                  <Text variant="detail" tone="muted" numberOfLines={2}>
                    {note.transcript || t('voice.addTranscript')}
                  </Text>
                )}
              </View>
              <Icon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                size={18}
                tone="muted"
              />
            </Pressable>
            {isExpanded ? (
              <VoiceNoteEditor note={note} playback={playback} />
            ) : (
              <VoiceNotePlayer note={note} playback={playback} />
            )}
          </Fragment>
        );
      })}
      <UnreadableItems detail={detail} tableName="audioNotes" />
    </Section>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
