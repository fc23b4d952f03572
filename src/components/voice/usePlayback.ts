import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppContext } from '../../hooks/useAppContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import {
  PlaybackSession,
  STOPPED_PLAYBACK,
  type PlaybackState,
} from '../../usecases/audio/PlaybackSession';

export interface Playback {
  state: PlaybackState;
  session: PlaybackSession;
}

/** Playback that stops when its screen or the app leaves the foreground. */
export function usePlayback(): Playback {
  const context = useAppContext();
  const [state, setState] = useState(STOPPED_PLAYBACK);
  const [session] = useState(() => new PlaybackSession(context, setState));

  useFocusEffect(
    useCallback(
      () => () => {
        session.stop();
      },
      [session],
    ),
  );
  useAppStateChange(status => {
    if (status === 'background') {
      session.stop();
    }
  });

  return { state, session };
}
