import { useEffect, useState } from 'react';
import type { SubjectDetail } from '../../domain/visitDetail';
import { useServices } from '../../hooks/useServices';
import { computeContentHash } from '../../usecases/approval/contentHash';
import { useShowError } from '../ui';

/**
 * The hash that a current signature has, or null while there is none to check.
 * It is computed from `detail`, so that an autosave causes no further SQL.
 */
export function useSignedContentHash(
  detail: SubjectDetail | null,
): string | null {
  const services = useServices();
  const showError = useShowError();
  const [hash, setHash] = useState<string | null>(null);

  useEffect(() => {
    if (!detail?.signatures.length) {
      setHash(null);
      return;
    }
    let isCurrent = true;
    computeContentHash(services, detail, 'signature').then(
      result => isCurrent && setHash(result),
      showError,
    );
    return () => {
      isCurrent = false;
    };
  }, [detail, services, showError]);

  return hash;
}
