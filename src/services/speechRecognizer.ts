export type DictationFailure = 'permissionDenied' | 'disabled' | 'failed';

export interface DictationListener {
  /** The utterance in progress. Each call replaces the previous text. */
  onPartialText(text: string): void;
  /** A finished utterance. Later calls do not repeat it. */
  onFinalText(text: string): void;
  /** Called once, last: after `stop`, after silence or after a failure. */
  onEnd(failure: DictationFailure | null): void;
}

/** On-device recognition only. */
export interface SpeechRecognizer {
  /** BCP 47 tags of the installed on-device models. Does not prompt. */
  getOnDeviceLocales(): Promise<string[]>;
  start(locale: string, listener: DictationListener): Promise<void>;
  stop(): Promise<void>;
}
