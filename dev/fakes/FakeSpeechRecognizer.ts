import type {
  DictationFailure,
  DictationListener,
  SpeechRecognizer,
} from '../../src/services/speechRecognizer';
import type { DeviceControlStore } from './deviceControls';

const INSTALLED_LOCALES = ['en-US', 'en-GB', 'de-DE', 'ar-SA', 'ja-JP'];

/** Recognizes nothing until one of its `emit` methods is called. */
export class FakeSpeechRecognizer implements SpeechRecognizer {
  /** The locale of the session in progress. */
  activeLocale: string | null = null;
  private listener: DictationListener | null = null;

  constructor(private readonly controls: DeviceControlStore) {}

  async getOnDeviceLocales(): Promise<string[]> {
    const { dictation } = this.controls.getState();
    return dictation === 'unsupported' ? [] : INSTALLED_LOCALES;
  }

  async start(locale: string, listener: DictationListener): Promise<void> {
    this.activeLocale = locale;
    this.listener = listener;
    const { dictation } = this.controls.getState();
    if (dictation !== 'supported') {
      this.emitEnd(dictation === 'unsupported' ? 'failed' : dictation);
    }
  }

  async stop(): Promise<void> {
    this.emitEnd(null);
  }

  emitPartialText(text: string): void {
    this.listener?.onPartialText(text);
  }

  emitFinalText(text: string): void {
    this.listener?.onFinalText(text);
  }

  emitEnd(failure: DictationFailure | null): void {
    const { listener } = this;
    this.listener = null;
    this.activeLocale = null;
    listener?.onEnd(failure);
  }
}
