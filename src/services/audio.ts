export interface RecordingProgress {
  elapsedMs: number;
  /** From -160 (silence) to 0. */
  levelDb: number;
}

export interface AudioRecorder {
  /**
   * Records to `path`, which ends in `.m4a` and is in an existing directory.
   * `onProgress` runs about ten times a second. On iOS an interruption stops
   * these calls and gives no other signal.
   */
  start(
    path: string,
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** The file is complete when this resolves. */
  stop(): Promise<void>;
}

export interface PlaybackListener {
  onProgress(positionMs: number): void;
  onEnd(): void;
}

/** Plays one plaintext file at a time. */
export interface AudioPlayer {
  start(path: string, listener: PlaybackListener): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  seekTo(positionMs: number): Promise<void>;
  stop(): Promise<void>;
}
