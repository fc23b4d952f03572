import { addRecord, getRecord } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { recordAudioNote } from '../../../test/recordAudioNote';
import { PlaybackSession, STOPPED_PLAYBACK } from './PlaybackSession';

let services;
let notes;
let session;
let onChange;

beforeEach(async () => {
  const context = await createTestContext();
  const { id } = await addRecord(context);
  await recordAudioNote(context, id, 3_000);
  await recordAudioNote(context, id, 1_000);
  services = context.services;
  notes = (await getRecord(context, id)).audioNotes;
  onChange = () => {};
  session = new PlaybackSession(context, state => onChange(state));
});

function listPlaintextFiles() {
  return services.fileSystem.listDirectory(services.fileSystem.cacheDirectory);
}

it('pauses at the position reached', async () => {
  await session.togglePlayback(notes[0]);
  services.audioPlayer.advanceTime(700);
  await session.togglePlayback(notes[0]);
  expect(session.state).toMatchObject({ status: 'paused', positionMs: 700 });
});

it.each([
  [-5_000, 0],
  [1_500, 1_500],
  [9_000, 3_000],
])('seeks to %d ms as %d ms', async (positionMs, expectedMs) => {
  await session.seekTo(notes[0], positionMs);
  expect(services.audioPlayer.positionMs).toBe(expectedMs);
});

it('deletes the decrypted file when playback ends', async () => {
  await session.togglePlayback(notes[0]);
  await new Promise(resolve => {
    onChange = resolve;
    services.audioPlayer.finishPlayback();
  });
  expect(await listPlaintextFiles()).toEqual([]);
});

it('keeps one decrypted file when another note starts', async () => {
  await Promise.all(notes.map(note => session.togglePlayback(note)));
  expect(await listPlaintextFiles()).toHaveLength(1);
});

it('deletes the decrypted file when stopped during loading', async () => {
  await Promise.all([session.togglePlayback(notes[0]), session.stop()]);
  expect(await listPlaintextFiles()).toEqual([]);
});

it('rejects and deletes the decrypted file when the player fails', async () => {
  jest
    .spyOn(services.audioPlayer, 'start')
    .mockRejectedValue(new Error('Codec'));
  await expect(session.togglePlayback(notes[0])).rejects.toThrow('Codec');
  expect(session.state).toEqual(STOPPED_PLAYBACK);
  expect(await listPlaintextFiles()).toEqual([]);
});
