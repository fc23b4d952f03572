// PLACEHOLDER, owner: voice
import type { RecordDetail } from '../../domain/recordDetail';
export interface VoiceNotesSectionProps {
  detail: RecordDetail;
}

/** Used by the Record Editor: the list of voice notes. Renders nothing when there are none. */
export function VoiceNotesSection(
  _props: VoiceNotesSectionProps,
): React.JSX.Element | null {
  return null;
}
