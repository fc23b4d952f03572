import type {
  AudioRecorder,
  RecordingProgress,
} from '../../src/services/audio';
import type { FileSystem } from '../../src/services/fileSystem';
import { createTone } from './tone';

interface RecordingSession {
  path: string;
  elapsedMs: number;
  onProgress(progress: RecordingProgress): void;
}

/** Records a tone. Time passes only through `advanceTime`. */
export class FakeAudioRecorder implements AudioRecorder {
  state: 'idle' | 'recording' | 'paused' = 'idle';
  /** The bytes of each finished recording. */
  readonly recordings: Uint8Array[] = [];
  private session: RecordingSession | null = null;

  constructor(private readonly fileSystem: FileSystem) {}

  async start(
    path: string,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void> {
    if (!path.endsWith('.m4a')) {
      throw new Error(`Recording path must end in .m4a: path=${path}`);
    }
    await this.fileSystem.writeBytes(path, new Uint8Array());
    this.session = { path, elapsedMs: 0, onProgress };
    this.state = 'recording';
  }

  async pause(): Promise<void> {
    this.getSession();
    this.state = 'paused';
  }

  async resume(): Promise<void> {
    this.getSession();
    this.state = 'recording';
  }

  async stop(): Promise<void> {
    const { path, elapsedMs } = this.getSession();
    this.session = null;
    this.state = 'idle';
    const bytes = createTone(elapsedMs);
    await this.fileSystem.writeBytes(path, bytes);
    this.recordings.push(bytes);
  }

  /** Has no effect unless `state` is `recording`. */
  advanceTime(durationMs: number, levelDb = -20): void {
    if (this.state === 'recording') {
      const session = this.getSession();
      session.elapsedMs += durationMs;
      session.onProgress({ elapsedMs: session.elapsedMs, levelDb });
    }
  }

  private getSession(): RecordingSession {
    if (!this.session) {
      throw new Error('No recording is in progress');
    }
    return this.session;
  }
}
