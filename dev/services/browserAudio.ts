import type { AudioPlayer, AudioRecorder } from '../../src/services/audio';
import type { FileSystem } from '../../src/services/fileSystem';
import type { SpeechRecognizer } from '../../src/services/speechRecognizer';
import type { DeviceControlStore } from '../fakes/deviceControls';
import { FakeAudioRecorder } from '../fakes/FakeAudioRecorder';
import { FakeSpeechRecognizer } from '../fakes/FakeSpeechRecognizer';
import { readWholeFile } from '../fakes/fileSystemLimits';
import { DICTATED_TEXT } from './dictatedText';

const PROGRESS_INTERVAL_MS = 100;
const WORD_INTERVAL_MS = 200;

/** Records a tone in real time, with a level that varies like speech. */
export function createToneRecorder(fileSystem: FileSystem): AudioRecorder {
  const recorder = new FakeAudioRecorder(fileSystem);
  let previousTime = performance.now();
  setInterval(() => {
    const time = performance.now();
    const levelDb = -30 + 14 * Math.sin(time / 170) + 9 * Math.sin(time / 610);
    recorder.advanceTime(Math.round(time - previousTime), levelDb);
    previousTime = time;
  }, PROGRESS_INTERVAL_MS);
  return recorder;
}

export function createAudioPlayer(fileSystem: FileSystem): AudioPlayer {
  const audio = new Audio();
  return {
    async start(path, listener) {
      const bytes = await readWholeFile(fileSystem, path);
      URL.revokeObjectURL(audio.src);
      audio.src = URL.createObjectURL(new Blob([bytes.slice()]));
      audio.ontimeupdate = () => listener.onProgress(audio.currentTime * 1000);
      audio.onended = () => listener.onEnd();
      await audio.play();
    },
    pause: async () => audio.pause(),
    resume: () => audio.play(),
    async seekTo(positionMs) {
      audio.currentTime = positionMs / 1000;
    },
    async stop() {
      audio.ontimeupdate = audio.onended = null;
      audio.pause();
    },
  };
}

/** Recognizes `DICTATED_TEXT` word by word, then listens until `stop`. */
export function createScriptedRecognizer(
  controls: DeviceControlStore,
): SpeechRecognizer {
  const recognizer = new FakeSpeechRecognizer(controls);
  const words = DICTATED_TEXT.split(' ');
  let timer: ReturnType<typeof setInterval> | undefined;
  let wordCount = 0;

  function finishUtterance(): void {
    clearInterval(timer);
    if (wordCount > 0) {
      recognizer.emitFinalText(words.slice(0, wordCount).join(' '));
      wordCount = 0;
    }
  }

  function recognizeNextWord(): void {
    if (wordCount === words.length) {
      finishUtterance();
    } else {
      wordCount++;
      recognizer.emitPartialText(words.slice(0, wordCount).join(' '));
    }
  }

  return {
    getOnDeviceLocales: () => recognizer.getOnDeviceLocales(),
    async start(locale, listener) {
      finishUtterance();
      await recognizer.start(locale, listener);
      if (recognizer.activeLocale) {
        timer = setInterval(recognizeNextWord, WORD_INTERVAL_MS);
      }
    },
    async stop() {
      finishUtterance();
      await recognizer.stop();
    },
  };
}
