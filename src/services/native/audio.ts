import type { AudioSet, createSound } from 'react-native-nitro-sound';
import type { AudioPlayer, AudioRecorder } from '../audio';

type Sound = ReturnType<typeof createSound>;

const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DB = -160;

/**
 * Mono AAC at 64 kbps. It is a preset because optional numbers are corrupted
 * on their way to Swift in release builds.
 */
const AUDIO_SETTINGS: AudioSet = { AudioQuality: 'low' };

/** A `Sound` has one listener of each kind, so each adapter owns an instance. */
function createSoundLoader(): () => Promise<Sound> {
  let loading: Promise<Sound> | undefined;
  return () => {
    loading ??= import('react-native-nitro-sound').then(library => {
      const sound = library.createSound();
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      return sound;
    });
    return loading;
  };
}

export function createAudioRecorder(): AudioRecorder {
  const loadSound = createSoundLoader();
  return {
    async start(path, onProgress) {
      const sound = await loadSound();
      sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
        onProgress({
          elapsedMs: currentPosition,
          levelDb: Math.min(
            0,
            Math.max(SILENCE_DB, currentMetering ?? SILENCE_DB),
          ),
        }),
      );
      await sound.startRecorder(path, AUDIO_SETTINGS, true);
    },

    async pause() {
      await (await loadSound()).pauseRecorder();
    },

    async resume() {
      await (await loadSound()).resumeRecorder();
    },

    async stop() {
      const sound = await loadSound();
      sound.removeRecordBackListener();
      await sound.stopRecorder();
    },
  };
}

export function createAudioPlayer(): AudioPlayer {
  const loadSound = createSoundLoader();
  return {
    async start(path, listener) {
      const sound = await loadSound();
      // iOS stops its progress timer when no listener exists at the start.
      sound.addPlayBackListener(({ currentPosition }) =>
        listener.onProgress(currentPosition),
      );
      sound.addPlaybackEndListener(() => listener.onEnd());
      await sound.startPlayer(path);
    },

    async pause() {
      await (await loadSound()).pausePlayer();
    },

    async resume() {
      await (await loadSound()).resumePlayer();
    },

    async seekTo(positionMs) {
      await (await loadSound()).seekToPlayer(positionMs);
    },

    async stop() {
      const sound = await loadSound();
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    },
  };
}
