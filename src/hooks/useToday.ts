import { useEffect, useState } from 'react';
import { toCalendarDate } from '../domain/calendarDate';
import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';

/** The local calendar date. It changes at midnight while the app is open. */
export function useToday(): string {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const nextMidnight = new Date(
      now.getFullYear(),
      now.getMonth(),
      now.getDate() + 1,
    );
    const timer = setTimeout(
      () => setNow(clock.now()),
      nextMidnight.getTime() - now.getTime(),
    );
    return () => clearTimeout(timer);
  }, [clock, now]);

  // Timers do not run in the background, and the time zone can change there.
  useAppStateChange(() => setNow(clock.now()));

  return toCalendarDate(now);
}
