import { RecordingSession } from '../src/usecases/audio/RecordingSession';
import type { TestContext } from './createTestContext';

/** Records and stops a voice note. The session's state tells the outcome. */
export async function recordAudioNote(
  context: TestContext,
  recordId: string,
  durationMs = 1_000,
): Promise<RecordingSession> {
  const session = new RecordingSession(context, { id: recordId }, () => {});
  await session.start();
  context.services.audioRecorder.advanceTime(durationMs);
  await session.stop('user');
  return session;
}
