import { useEffect, useState } from 'react';
import { HOUR_MS, MINUTE_MS } from '../../../domain/timeEntries';
import {
  listSupersededTimers,
  LONG_TIMER_MS,
  selectOwnEntries,
  selectRunningEntry,
} from '../../../domain/timers';
import { useCommand } from '../../../hooks/useCommand';
import { useStableSelector } from '../../../hooks/useRecords';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { endSupersededTimers } from '../services/timeCommands';
import LongTimerSheet from './LongTimerSheet';

const SNOOZE_MS = 2 * HOUR_MS;

function LongTimerPrompt({ entry }) {
  const now = useCurrentTime(MINUTE_MS);
  const [snoozedUntil, setSnoozedUntil] = useState(0);
  if (now <= Math.max(entry.start + LONG_TIMER_MS, snoozedUntil)) return null;
  return <LongTimerSheet entry={entry} onClose={() => setSnoozedUntil(now + SNOOZE_MS)} />;
}

const selectSupersededId = (state) =>
  listSupersededTimers(selectOwnEntries(state), Date.now())[0]?.entry.id;

/** Keeps one timer running when devices disagree, and asks about one that was left on. */
export default function TimerWatcher() {
  const entry = useStableSelector(selectRunningEntry);
  const supersededId = useStableSelector(selectSupersededId);
  const endTimers = useCommand(endSupersededTimers);

  useEffect(() => {
    if (supersededId) endTimers();
  }, [supersededId, endTimers]);

  return entry && !supersededId ? <LongTimerPrompt key={entry.id} entry={entry} /> : null;
}
