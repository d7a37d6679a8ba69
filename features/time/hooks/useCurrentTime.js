import { useEffect, useState } from 'react';

/** Epoch milliseconds, read again every `intervalMs`. Each reading re-renders the caller. */
export function useCurrentTime(intervalMs) {
  const [time, setTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return time;
}
