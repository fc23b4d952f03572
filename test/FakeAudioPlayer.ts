import { readWholeFile } from '../dev/fakes/fileSystemLimits';
import type { AudioPlayer, PlaybackListener } from '../src/services/audio';
import type { FileSystem } from '../src/services/fileSystem';

/** Time passes only through `advanceTime` and `finishPlayback`. */
export class FakeAudioPlayer implements AudioPlayer {
  state: 'idle' | 'playing' | 'paused' = 'idle';
  positionMs = 0;
  readonly playedFiles: { path: string; bytes: Uint8Array }[] = [];
  private listener: PlaybackListener | null = null;

  constructor(private readonly fileSystem: FileSystem) {}

  async start(path: string, listener: PlaybackListener): Promise<void> {
    const bytes = await readWholeFile(this.fileSystem, path);
    this.playedFiles.push({ path, bytes });
    this.listener = listener;
    this.positionMs = 0;
    this.state = 'playing';
  }

  async pause(): Promise<void> {
    this.state = 'paused';
  }

  async resume(): Promise<void> {
    this.state = 'playing';
  }

  async seekTo(positionMs: number): Promise<void> {
    this.positionMs = positionMs;
  }

  async stop(): Promise<void> {
    this.state = 'idle';
    this.listener = null;
  }

  advanceTime(durationMs: number): void {
    if (this.state === 'playing') {
      this.positionMs += durationMs;
      this.listener?.onProgress(this.positionMs);
    }
  }

  finishPlayback(): void {
    this.state = 'idle';
    this.listener?.onEnd();
  }
}
