import { Mutex } from 'async-mutex';
import type { AudioNote } from '../../domain/audioNote';
import {
  writeTemporaryFile,
  type TemporaryFile,
} from '../../storage/plaintextFiles';
import type { AppContext } from '../appContext';

export interface PlaybackState {
  /** Null while nothing is loaded. */
  noteId: string | null;
  status: 'stopped' | 'loading' | 'playing' | 'paused';
  positionMs: number;
}

export const STOPPED_PLAYBACK: PlaybackState = {
  noteId: null,
  status: 'stopped',
  positionMs: 0,
};

/**
 * Plays one voice note at a time, from a decrypted file that exists only until
 * playback ends or stops. Operations run in call order.
 */
export class PlaybackSession {
  state = STOPPED_PLAYBACK;
  private file: TemporaryFile | null = null;
  private readonly mutex = new Mutex();

  constructor(
    private readonly context: AppContext,
    private readonly onChange: (state: PlaybackState) => void,
  ) {}

  /** Plays `note`, or pauses it when it is playing. */
  togglePlayback(note: AudioNote): Promise<void> {
    const { audioPlayer } = this.context.services;
    return this.runOperation(async () => {
      if (this.state.noteId !== note.id) {
        await this.startNote(note);
      } else if (this.state.status === 'playing') {
        await audioPlayer.pause();
        this.updateState({ status: 'paused' });
      } else {
        await audioPlayer.resume();
        this.updateState({ status: 'playing' });
      }
    });
  }

  /** Starts `note` when it is not loaded. */
  seekTo(note: AudioNote, positionMs: number): Promise<void> {
    return this.runOperation(async () => {
      if (this.state.noteId !== note.id) {
        await this.startNote(note);
      }
      const clampedMs = Math.round(
        Math.min(Math.max(0, positionMs), note.durationSec * 1000),
      );
      await this.context.services.audioPlayer.seekTo(clampedMs);
      this.updateState({ positionMs: clampedMs });
    });
  }

  /** Never rejects. */
  stop(): Promise<void> {
    return this.mutex.runExclusive(() => this.releaseFile());
  }

  private runOperation(operation: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      try {
        await operation();
      } catch (error) {
        await this.releaseFile();
        throw error;
      }
    });
  }

  private async startNote(note: AudioNote): Promise<void> {
    const { services, mediaStore } = this.context;
    await this.releaseFile();
    this.updateState({ noteId: note.id, status: 'loading' });
    const bytes = await mediaStore.readFile(note.fileId);
    this.file = await writeTemporaryFile(services, 'playback.m4a', bytes);
    await services.audioPlayer.start(this.file.path, {
      onProgress: positionMs => this.updateState({ positionMs }),
      onEnd: () => this.stop(),
    });
    this.updateState({ status: 'playing' });
  }

  private async releaseFile(): Promise<void> {
    const { file } = this;
    this.file = null;
    if (file !== null) {
      // A player that has finished can reject, and the file must still be deleted.
      await this.context.services.audioPlayer.stop().catch(() => undefined);
      await file.release();
    }
    if (this.state.noteId !== null) {
      this.updateState(STOPPED_PLAYBACK);
    }
  }

  private updateState(changes: Partial<PlaybackState>): void {
    this.state = { ...this.state, ...changes };
    this.onChange(this.state);
  }
}
