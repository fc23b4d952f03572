import type VoiceInstance from '@react-native-voice/voice';
import type {
  DictationFailure,
  DictationListener,
  SpeechRecognizer,
} from '../speechRecognizer';
import { nativePermissions } from './permissions';

type Voice = typeof VoiceInstance;

/** How long `stop` waits for the recognizer's final result. */
const FINAL_RESULT_TIMEOUT_MS = 2_000;

/** Numbers are Android's SpeechRecognizer errors; words are the iOS patch's. */
function toFailure(code: string | undefined): DictationFailure | null {
  switch (code) {
    case '6': // ERROR_SPEECH_TIMEOUT
    case '7': // ERROR_NO_MATCH
    case 'no_speech':
      return null;
    case '9': // ERROR_INSUFFICIENT_PERMISSIONS
    case 'permission_denied':
      return 'permissionDenied';
    case 'dictation_disabled':
      return 'disabled';
    default:
      return 'failed';
  }
}

async function loadVoice(): Promise<Voice> {
  return (await import('@react-native-voice/voice')).default;
}

/** One utterance: both recognizers end by themselves after a pause. */
class DictationSession {
  private partialText = '';
  private isStopping = false;
  private starting: Promise<unknown> | undefined;
  private ending: Promise<void> | undefined;
  private voice: Voice | undefined;
  private onEnding: (() => void) | undefined;

  constructor(private readonly listener: DictationListener) {}

  async start(locale: string): Promise<void> {
    if ((await nativePermissions.request('microphone')) !== 'granted') {
      return this.end('permissionDenied');
    }
    const voice = await loadVoice();
    if (this.ending) {
      return;
    }
    this.voice = voice;
    // The library subscribes the handlers that are set when `start` is called.
    voice.onSpeechPartialResults = ({ value }) => this.updateText(value?.[0]);
    voice.onSpeechResults = ({ value }) => {
      this.partialText = value?.[0] || this.partialText;
    };
    voice.onSpeechEnd = () => this.end(null);
    // Stopping before any speech is reported as an error.
    voice.onSpeechError = ({ error }) =>
      this.end(this.isStopping ? null : toFailure(error?.code));
    this.starting = voice.start(locale).catch(() => this.end('failed'));
    await this.starting;
  }

  async stop(): Promise<void> {
    // iOS starts listening after its permission prompt, even if stopped meanwhile.
    await this.starting;
    const { voice } = this;
    if (voice && !this.ending && !this.isStopping) {
      this.isStopping = true;
      await new Promise<void>(resolve => {
        const timer = setTimeout(resolve, FINAL_RESULT_TIMEOUT_MS);
        this.onEnding = () => {
          clearTimeout(timer);
          resolve();
        };
        voice.stop().catch(this.onEnding);
      });
    }
    await this.end(null);
  }

  private updateText(text: string | undefined): void {
    if (text && !this.ending) {
      this.partialText = text;
      this.listener.onPartialText(text);
    }
  }

  private end(failure: DictationFailure | null): Promise<void> {
    this.ending ??= this.releaseRecognizer(failure);
    this.onEnding?.();
    return this.ending;
  }

  private async releaseRecognizer(
    failure: DictationFailure | null,
  ): Promise<void> {
    // Android may end with an empty result or an error after partial results.
    if (this.partialText) {
      this.listener.onFinalText(this.partialText);
    }
    const [destruction] = await Promise.allSettled([this.voice?.destroy()]);
    this.listener.onEnd(destruction.status === 'rejected' ? 'failed' : failure);
  }
}

export function createSpeechRecognizer(): SpeechRecognizer {
  let session: DictationSession | undefined;
  return {
    getOnDeviceLocales: async () => (await loadVoice()).getOnDeviceLocales(),

    async start(locale, listener) {
      const previousSession = session;
      const newSession = new DictationSession(listener);
      session = newSession;
      await previousSession?.stop();
      await newSession.start(locale);
    },

    async stop() {
      await session?.stop();
    },
  };
}
