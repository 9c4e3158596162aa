import dayjs from 'dayjs';
import { useEffect, useState } from 'react';

import { useServices } from './useServices';

const MINUTE_MS = 60_000;

/**
 * Returns the start of the current dayjs unit in epoch milliseconds. The clock is read every
 * minute, because one long timer misses a clock or time zone change, and on each resume.
 */
function useStartOf(unit) {
  const { adapters } = useServices();
  const [startMs, setStartMs] = useState(() => dayjs().startOf(unit).valueOf());

  useEffect(() => {
    let timeoutId;
    function readClock() {
      clearTimeout(timeoutId);
      setStartMs(dayjs().startOf(unit).valueOf());
      timeoutId = setTimeout(readClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    readClock();
    const unsubscribe = adapters.appState.subscribe(readClock);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [adapters, unit]);

  return startMs;
}

/** Returns the start of the device's day in epoch milliseconds, and re-renders at midnight. */
export function useDayStartMs() {
  return useStartOf('day');
}

export function useMinuteStartMs() {
  return useStartOf('minute');
}
