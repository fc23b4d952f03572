import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { RecordTarget } from '../../domain/record';
import { useAppContext } from '../../hooks/useAppContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import {
  RecordingSession,
  type RecordingState,
} from '../../usecases/audio/RecordingSession';

/** A session that stops and saves when the user leaves the screen or the app. */
export function useRecordingSession(
  target: RecordTarget,
): [RecordingState, RecordingSession] {
  const navigation = useNavigation();
  const context = useAppContext();
  const [state, setState] = useState<RecordingState>({ status: 'idle' });
  const [session] = useState(
    () => new RecordingSession(context, target, setState),
  );
  const hasUnsavedAudio = 'elapsedMs' in state;

  useAppStateChange(status => {
    // Android's permission prompt also reports the background, while starting.
    if (status === 'background' && hasUnsavedAudio) {
      session.stop('interruption');
    }
  });

  usePreventRemove(hasUnsavedAudio, async ({ data }) => {
    await session.stop('user');
    if (session.state.status !== 'saveFailed') {
      navigation.dispatch(data.action);
    }
  });

  useEffect(
    () => () => {
      session.stop('interruption');
    },
    [session],
  );

  return [state, session];
}
