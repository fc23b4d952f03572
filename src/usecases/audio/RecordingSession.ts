import { Mutex } from 'async-mutex';
import { AppError } from '../../domain/errors';
import { assertWithinLimit, MAX_AUDIO_DURATION_MS } from '../../domain/limits';
import type { RecordTarget } from '../../domain/record';
import { createId } from '../../encryption/primitives';
import type { RecordingProgress } from '../../services/audio';
import {
  reserveTemporaryFile,
  type TemporaryFile,
} from '../../storage/plaintextFiles';
import type { AppContext } from '../appContext';
import { ensureRecordStored } from '../records/ensureRecordStored';
import { loadRecordDetail } from '../records/loadRecordDetail';
import {
  commitRecording,
  getRecordingPath,
  getRecordingsDirectory,
  type FinishedRecording,
} from './finishedRecordings';

/** On iOS the only sign of an interruption is that progress events stop. */
export const PROGRESS_TIMEOUT_MS = 3_000;

export const NO_PROGRESS: RecordingProgress = { elapsedMs: 0, levelDb: -160 };

export type StopReason = 'user' | 'limit' | 'interruption';

export type RecordingState =
  | { status: 'idle'; failure?: AppError | 'startFailed' | 'empty' }
  | { status: 'denied' }
  | { status: 'starting' }
  | ({ status: 'recording' | 'paused' | 'saving' } & RecordingProgress)
  | { status: 'saved'; noteId: string; reason: StopReason }
  | { status: 'saveFailed'; error: unknown };

/** One recording, from its start until it is saved or discarded. */
interface ActiveRecording extends FinishedRecording {
  file: TemporaryFile;
  progress: RecordingProgress;
  stopReason: StopReason;
}

/**
 * Records one voice note. Operations run in call order, have no effect in a
 * state that does not allow them, and report failures through the state.
 */
export class RecordingSession {
  state: RecordingState = { status: 'idle' };
  private recording: ActiveRecording | null = null;
  private progressTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: AppContext,
    private readonly target: RecordTarget,
    private readonly onChange: (state: RecordingState) => void,
  ) {}

  start(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.recording !== null) {
        return;
      }
      this.setState({ status: 'starting' });
      try {
        const { permissions } = this.context.services;
        if ((await permissions.request('microphone')) === 'granted') {
          await this.startRecording();
        } else {
          this.setState({ status: 'denied' });
        }
      } catch (error) {
        const failure = error instanceof AppError ? error : 'startFailed';
        this.setState({ status: 'idle', failure });
      }
    });
  }

  pause(): Promise<void> {
    return this.runInStatus(['recording'], recording =>
      this.context.services.audioRecorder.pause().then(
        () => this.setState({ status: 'paused', ...recording.progress }),
        () => this.finishRecording(recording, 'interruption'),
      ),
    );
  }

  resume(): Promise<void> {
    return this.runInStatus(['paused'], recording =>
      this.context.services.audioRecorder.resume().then(
        () => this.setState({ status: 'recording', ...recording.progress }),
        () => this.finishRecording(recording, 'interruption'),
      ),
    );
  }

  /** Stops and saves. */
  stop(reason: StopReason): Promise<void> {
    return this.runInStatus(['recording', 'paused'], recording =>
      this.finishRecording(recording, reason),
    );
  }

  retrySave(): Promise<void> {
    return this.runInStatus(['saveFailed'], recording =>
      this.saveRecording(recording),
    );
  }

  discard(): Promise<void> {
    return this.runInStatus(
      ['recording', 'paused', 'saveFailed'],
      async recording => {
        if (this.state.status === 'saveFailed') {
          await this.context.services.fileSystem
            .remove(getRecordingPath(this.context, recording))
            .catch(() => undefined);
        } else {
          await this.stopRecorder();
        }
        await this.releaseRecording(recording, { status: 'idle' });
      },
    );
  }

  private runInStatus(
    statuses: RecordingState['status'][],
    operation: (recording: ActiveRecording) => Promise<void>,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.recording !== null && statuses.includes(this.state.status)) {
        await operation(this.recording);
      }
    });
  }

  private async startRecording(): Promise<void> {
    const { context, target } = this;
    const { services } = context;
    // Recovery after a crash knows only the record's id, not its seed.
    await ensureRecordStored(context, target);
    const detail = await loadRecordDetail(context, target.id);
    assertWithinLimit('audioNoteLimit', (detail?.audioNotes.length ?? 0) + 1);
    await services.fileSystem.createDirectory(getRecordingsDirectory(context));

    const recording: ActiveRecording = {
      recordId: target.id,
      noteId: createId(services),
      startTime: services.clock.now().getTime(),
      durationSec: 0,
      file: await reserveTemporaryFile(services, 'recording.m4a'),
      progress: NO_PROGRESS,
      stopReason: 'user',
    };
    try {
      await services.audioRecorder.start(recording.file.path, progress =>
        this.updateProgress(recording, progress),
      );
    } catch (error) {
      await recording.file.release();
      throw error;
    }
    services.wakeLock.acquire();
    this.recording = recording;
    this.setState({ status: 'recording', ...recording.progress });
  }

  private updateProgress(
    recording: ActiveRecording,
    progress: RecordingProgress,
  ): void {
    if (this.state.status === 'recording') {
      recording.progress = progress;
      this.setState({ status: 'recording', ...progress });
      if (progress.elapsedMs >= MAX_AUDIO_DURATION_MS) {
        this.stop('limit');
      }
    }
  }

  /** Resolves to the recorder's error, or null. */
  private async stopRecorder(): Promise<unknown> {
    const { audioRecorder, wakeLock } = this.context.services;
    // An interrupted recorder can reject although its file is complete.
    const stopError = await audioRecorder.stop().then(
      () => null,
      (error: unknown) => error,
    );
    wakeLock.release();
    return stopError;
  }

  private async finishRecording(
    recording: ActiveRecording,
    reason: StopReason,
  ): Promise<void> {
    this.setState({ status: 'saving', ...recording.progress });
    const stopError = await this.stopRecorder();
    const byteCount = await this.context.services.fileSystem
      .getFileSize(recording.file.path)
      .catch(() => null);
    if (byteCount === 0 || recording.progress.elapsedMs === 0) {
      const failure = stopError instanceof AppError ? stopError : 'empty';
      return this.releaseRecording(recording, { status: 'idle', failure });
    }
    const elapsedMs = Math.min(
      recording.progress.elapsedMs,
      MAX_AUDIO_DURATION_MS,
    );
    recording.durationSec = Math.max(1, Math.round(elapsedMs / 1000));
    recording.stopReason = reason;
    await this.saveRecording(recording);
  }

  private async saveRecording(recording: ActiveRecording): Promise<void> {
    const { fileSystem } = this.context.services;
    const { file, progress, noteId, stopReason: reason } = recording;
    this.setState({ status: 'saving', ...progress });
    try {
      // The size is null on a retry, when the file has been moved already.
      if ((await fileSystem.getFileSize(file.path)) !== null) {
        const path = getRecordingPath(this.context, recording);
        await fileSystem.moveFile(file.path, path);
      }
      await commitRecording(this.context, recording);
      await this.releaseRecording(recording, {
        status: 'saved',
        noteId,
        reason,
      });
    } catch (error) {
      this.setState({ status: 'saveFailed', error });
    }
  }

  private async releaseRecording(
    recording: ActiveRecording,
    state: RecordingState,
  ): Promise<void> {
    await recording.file.release();
    this.recording = null;
    this.setState(state);
  }

  private setState(state: RecordingState): void {
    clearTimeout(this.progressTimer);
    if (state.status === 'recording') {
      this.progressTimer = setTimeout(
        () => this.stop('interruption'),
        PROGRESS_TIMEOUT_MS,
      );
    }
    this.state = state;
    this.onChange(state);
  }
}
