import { addRecord, buildNewTarget, getRecord } from '../../../test/builders';
import { createTestContext } from '../../../test/createTestContext';
import { recordAudioNote } from '../../../test/recordAudioNote';
import { AppError } from '../../domain/errors';
import { MAX_AUDIO_DURATION_MS } from '../../domain/limits';
import { closeAppContext } from '../appContext';
import { deleteRecord } from '../records/deleteRecord';
import { loadRecordDetail } from '../records/loadRecordDetail';
import {
  getRecordingsDirectory,
  recoverRecordings,
} from './finishedRecordings';
import { PROGRESS_TIMEOUT_MS, RecordingSession } from './RecordingSession';

let context;
let services;
let target;
let session;
let onChange;

beforeEach(async () => {
  context = await createTestContext();
  services = context.services;
  target = buildNewTarget(context);
  onChange = () => {};
  session = new RecordingSession(context, target, state => onChange(state));
});

afterEach(async () => {
  await session.discard();
  jest.useRealTimers();
});

function waitUntilSaved() {
  return new Promise(resolve => {
    onChange = state => state.status === 'saved' && resolve(state);
  });
}

async function recordFor(durationMs) {
  await session.start();
  services.audioRecorder.advanceTime(durationMs);
}

async function getNotes() {
  return (await getRecord(context, target.id)).audioNotes;
}

async function listPlaintextFiles() {
  const { fileSystem } = services;
  return [
    ...(await fileSystem.listDirectory(fileSystem.cacheDirectory)),
    ...(await fileSystem.listDirectory(getRecordingsDirectory(context))),
  ];
}

async function failNextSave() {
  await recordFor(2_000);
  jest
    .spyOn(context.database, 'write')
    .mockRejectedValueOnce(new AppError('storageFull', 'Injected failure'));
  await session.stop('user');
}

async function restartAndRecover() {
  await closeAppContext(context);
  context = await createTestContext(services);
  await recoverRecordings(context);
}

it('stores the recorded bytes and leaves no plaintext file', async () => {
  await recordFor(2_400);
  await session.stop('user');
  const [note] = await getNotes();
  expect(note.durationSec).toBe(2);
  expect(Buffer.from(await context.mediaStore.readFile(note.fileId))).toEqual(
    Buffer.from(services.audioRecorder.recordings[0]),
  );
  expect(await listPlaintextFiles()).toEqual([]);
});

it('keeps the screen awake only until the recording stops', async () => {
  await recordFor(1_000);
  expect(services.wakeLock.isHeld).toBe(true);
  await session.stop('user');
  expect(services.wakeLock.isHeld).toBe(false);
});

it('stops and saves one note at the duration limit', async () => {
  const saving = waitUntilSaved();
  await recordFor(MAX_AUDIO_DURATION_MS - 100);
  expect(session.state.status).toBe('recording');
  services.audioRecorder.advanceTime(100);
  services.audioRecorder.advanceTime(100);
  expect(await saving).toMatchObject({ reason: 'limit' });
  expect(await getNotes()).toMatchObject([{ durationSec: 600 }]);
});

it('saves when progress events stop', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  const saving = waitUntilSaved();
  await recordFor(5_000);
  jest.advanceTimersByTime(PROGRESS_TIMEOUT_MS);
  expect(await saving).toMatchObject({ reason: 'interruption' });
  expect(await getNotes()).toMatchObject([{ durationSec: 5 }]);
});

it('does not treat a long pause as an interruption', async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  await recordFor(1_000);
  await session.pause();
  jest.advanceTimersByTime(10 * PROGRESS_TIMEOUT_MS);
  await session.resume();
  expect(session.state.status).toBe('recording');
});

it('saves when an interrupted recorder refuses to pause', async () => {
  await recordFor(1_000);
  jest.spyOn(services.audioRecorder, 'pause').mockRejectedValue(new Error());
  await session.pause();
  expect(session.state).toMatchObject({
    status: 'saved',
    reason: 'interruption',
  });
});

it('stores nothing when the microphone is denied', async () => {
  services.setControls({ microphonePermission: 'denied' });
  await session.start();
  expect(session.state.status).toBe('denied');
  expect(await loadRecordDetail(context, target.id)).toBeNull();
});

it('reports a recorder that does not start', async () => {
  jest.spyOn(services.audioRecorder, 'start').mockRejectedValue(new Error());
  await session.start();
  expect(session.state).toEqual({ status: 'idle', failure: 'startFailed' });
  expect(await listPlaintextFiles()).toEqual([]);
});

it('stores no note for a stop right after the start', async () => {
  await Promise.all([session.start(), session.stop('user')]);
  expect(session.state).toEqual({ status: 'idle', failure: 'empty' });
  expect(await getNotes()).toEqual([]);
});

it('leaves nothing of a discarded recording', async () => {
  await recordFor(1_000);
  await session.discard();
  expect([...(await getNotes()), ...(await listPlaintextFiles())]).toEqual([]);
});

it('refuses the 51st note before it records', async () => {
  const { id } = await addRecord(context);
  for (let index = 0; index < 50; index++) {
    await recordAudioNote(context, id, 10);
  }
  const { state } = await recordAudioNote(context, id);
  expect(state.failure).toMatchObject({ code: 'audioNoteLimit' });
  expect(services.audioRecorder.recordings).toHaveLength(50);
});

it('saves on retry after a failure', async () => {
  await failNextSave();
  expect(session.state.status).toBe('saveFailed');
  await session.retrySave();
  expect(await getNotes()).toMatchObject([{ durationSec: 2 }]);
});

it('commits a finished recording once after a restart', async () => {
  await failNextSave();
  await restartAndRecover();
  await restartAndRecover();
  expect(await getNotes()).toMatchObject([{ durationSec: 2 }]);
  expect(await listPlaintextFiles()).toEqual([]);
});

it('does not duplicate a note whose file outlived its commit', async () => {
  await recordFor(2_000);
  jest.spyOn(services.fileSystem, 'remove').mockRejectedValueOnce(new Error());
  await session.stop('user');
  expect(await listPlaintextFiles()).toHaveLength(1);
  await restartAndRecover();
  expect(await getNotes()).toHaveLength(1);
  expect(await listPlaintextFiles()).toEqual([]);
});

it('deletes a leftover recording instead of recreating its record', async () => {
  await failNextSave();
  await deleteRecord(context, target.id);
  await restartAndRecover();
  expect(await loadRecordDetail(context, target.id)).toBeNull();
  expect(await listPlaintextFiles()).toEqual([]);
});
