import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import {
  findDictationLocale,
  insertSpeech,
  type TextWithCursor,
} from '../../domain/dictation';
import { fitsLength } from '../../domain/limits';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useLanguage } from '../../hooks/useLanguage';
import { useServices } from '../../hooks/useServices';
import type { DictationFailure } from '../../services/speechRecognizer';

type FailureReason = DictationFailure | 'tooLong';

interface DictationSession {
  /** The text without the utterance in progress. */
  base: TextWithCursor;
  /** False while a permission prompt can be open. */
  hasStarted: boolean;
}

interface Dictation {
  isSupported: boolean;
  isListening: boolean;
  failure: FailureReason | null;
  start(insertionPoint: TextWithCursor): void;
  /** The utterance in progress is still completed. */
  stop(): void;
  /** Stops, and ignores the results that are still to come. */
  cancel(): void;
}

/** Calls `onChange` with the whole text as each word is recognized. */
export function useDictation(
  maxLength: number,
  onChange: (result: TextWithCursor) => void,
): Dictation {
  const { speechRecognizer, locale } = useServices();
  const language = useLanguage();
  const { data: locales = [], refetch } = useQuery({
    queryKey: ['dictationLocales'],
    queryFn: () => speechRecognizer.getOnDeviceLocales(),
  });
  const dictationLocale = findDictationLocale(
    locales,
    language,
    locale.getRegion(),
  );
  const [isListening, setIsListening] = useState(false);
  const [failure, setFailure] = useState<FailureReason | null>(null);
  const activeSession = useRef<DictationSession | null>(null);
  const latestOnChange = useRef(onChange);
  useEffect(() => {
    latestOnChange.current = onChange;
  });

  function stop(): void {
    if (activeSession.current) {
      speechRecognizer.stop().catch(() => setFailure('failed'));
    }
  }

  const cancel = useCallback(() => {
    if (activeSession.current) {
      activeSession.current = null;
      speechRecognizer.stop().catch(() => undefined);
    }
    setIsListening(false);
    setFailure(null);
  }, [speechRecognizer]);

  // Frees the microphone before any other screen, such as the recorder, opens.
  useFocusEffect(useCallback(() => cancel, [cancel]));

  useAppStateChange(status => {
    // Android's permission prompt also reports the background.
    if (status === 'background' && activeSession.current?.hasStarted) {
      stop();
    } else if (status === 'active') {
      // The user may have installed or removed a language meanwhile.
      refetch();
    }
  });

  function start(insertionPoint: TextWithCursor): void {
    if (dictationLocale === null) {
      return;
    }
    const session = { base: insertionPoint, hasStarted: false };
    activeSession.current = session;
    setIsListening(true);
    setFailure(null);

    function applySpeech(speech: string, isFinal: boolean): void {
      if (activeSession.current !== session) {
        return;
      }
      const result = insertSpeech(session.base, speech, language);
      if (!fitsLength(result.text, maxLength)) {
        cancel();
        setFailure('tooLong');
        return;
      }
      latestOnChange.current(result);
      if (isFinal) {
        session.base = result;
      }
    }

    function endSession(sessionFailure: FailureReason | null): void {
      if (activeSession.current === session) {
        activeSession.current = null;
        setIsListening(false);
        setFailure(sessionFailure);
      }
    }

    speechRecognizer
      .start(dictationLocale, {
        onPartialText: speech => applySpeech(speech, false),
        onFinalText: speech => applySpeech(speech, true),
        onEnd: endSession,
      })
      .then(() => {
        session.hasStarted = true;
      })
      .catch(() => endSession('failed'));
  }

  return {
    isSupported: dictationLocale !== null,
    isListening,
    failure,
    start,
    stop,
    cancel,
  };
}
