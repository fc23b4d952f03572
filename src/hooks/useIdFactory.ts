import { useCallback } from 'react';
import { createId } from '../encryption/primitives';
import { useServices } from './useServices';

/** For entities that exist in a screen's state before they are stored. */
export function useIdFactory(): () => string {
  const services = useServices();
  return useCallback(() => createId(services), [services]);
}
