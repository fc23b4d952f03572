import { useEffect, useState } from 'react';
import { useServices } from './useServices';

/** Undefined until the device has answered. */
export function useIsOnline(): boolean | undefined {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState<boolean>();
  useEffect(() => {
    connectivity.isOnline().then(
      initialValue => setIsOnline(current => current ?? initialValue),
      () => undefined,
    );
    return connectivity.subscribe(setIsOnline);
  }, [connectivity]);
  return isOnline;
}
