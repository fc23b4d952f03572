import { useEffect, useState } from 'react';
import { useAppContext } from '../../hooks/useAppContext';
import { openViewerFile } from '../../usecases/reports/openViewerFile';

/** The path of a plaintext copy of `bytes`, deleted when the caller unmounts. */
export function useViewerFile(
  bytes: Uint8Array,
  onError: (error: unknown) => void,
): string | null {
  const context = useAppContext();
  const [path, setPath] = useState<string | null>(null);

  useEffect(() => {
    let isMounted = true;
    const opening = openViewerFile(context, bytes);
    opening.then(
      file => isMounted && setPath(file.path),
      error => isMounted && onError(error),
    );
    return () => {
      isMounted = false;
      setPath(null);
      opening.then(file => file.release()).catch(() => undefined);
    };
  }, [bytes, context, onError]);

  return path;
}
