// PLACEHOLDER, owner: voice
export function VoiceNoteRecorderScreen(): null {
  return null;
}
