import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useEffectEvent, useState } from 'react';
import type { PhotoImage } from '../domain/photo';
import { openImage } from '../imaging/skiaImages';
import { useAppContext } from './useAppContext';

/** A canvas renders after React does, so it can draw the image once more. */
const DISPOSAL_DELAY_MS = 500;

interface LoadResult {
  /** The photo and the attempt that this result belongs to. */
  loadKey: string;
  image: SkImage | null;
  error: unknown;
}

/** The decoded working image, disposed when the photo changes and on unmount. */
export function useWorkingImage(photo: PhotoImage): {
  image: SkImage | null;
  error: unknown;
  retry(): void;
} {
  const { renditions } = useAppContext();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState<LoadResult | null>(null);
  const loadKey = `${photo.id}/${attemptIndex}`;
  // Annotations and rotation change `photo`, but not its working image.
  const loadBytes = useEffectEvent(() => renditions.getWorkingImage(photo));

  useEffect(() => {
    let isCurrent = true;
    let image: SkImage | null = null;
    loadBytes()
      .then(bytes => {
        if (isCurrent) {
          image = openImage(bytes);
          setResult({ loadKey, image, error: null });
        }
      })
      .catch(error => isCurrent && setResult({ loadKey, image: null, error }));
    return () => {
      isCurrent = false;
      setResult(null);
      if (image !== null) {
        setTimeout(() => image?.dispose(), DISPOSAL_DELAY_MS);
      }
    };
  }, [loadKey]);

  const current = result?.loadKey === loadKey ? result : null;
  return {
    image: current?.image ?? null,
    error: current?.error ?? null,
    retry: () => setAttemptIndex(index => index + 1),
  };
}
