import { useSyncExternalStore } from 'react';
import { getCurrentDate } from '../utils/dates';

const CHECK_INTERVAL_MS = 60000;

function subscribeToClock(onChange) {
  const timer = setInterval(onChange, CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Today as YYYY-MM-DD. It changes at midnight in an app that stays open. */
export function useCurrentDate() {
  return useSyncExternalStore(subscribeToClock, getCurrentDate);
}
