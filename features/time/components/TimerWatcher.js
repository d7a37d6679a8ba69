import { useEffect, useMemo, useState } from 'react';
import { HOUR_MS, MINUTE_MS } from '../../../domain/timeEntries';
import {
  listSupersededTimers,
  LONG_TIMER_MS,
  selectOwnEntries,
  selectRunningEntry,
} from '../../../domain/timers';
import { useCommand } from '../../../hooks/useCommand';
import { useSelector, useStableSelector } from '../../../hooks/useRecords';
import { useToast } from '../../../hooks/useToast';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { endSupersededTimers } from '../services/timeCommands';
import LongTimerSheet from './LongTimerSheet';

const SNOOZE_MS = 2 * HOUR_MS;
const OVERLAP_MESSAGE = 'Two of your timers overlapped. The first now ends when the second began.';

function LongTimerPrompt({ entry }) {
  const now = useCurrentTime(MINUTE_MS);
  const [snoozedUntil, setSnoozedUntil] = useState(0);
  if (now <= Math.max(entry.start + LONG_TIMER_MS, snoozedUntil)) return null;
  return <LongTimerSheet entry={entry} onClose={() => setSnoozedUntil(now + SNOOZE_MS)} />;
}

const findSupersededId = (entries) => listSupersededTimers(entries, Date.now())[0]?.entry.id;

/** Applies the one-timer rule when devices disagree, and asks about a timer that was left on. */
export default function TimerWatcher() {
  const entry = useStableSelector(selectRunningEntry);
  const entries = useSelector(selectOwnEntries);
  const supersededId = useMemo(() => findSupersededId(entries), [entries]);
  const endTimers = useCommand(endSupersededTimers);
  const showToast = useToast();

  useEffect(() => {
    if (!supersededId) return;
    endTimers().then(({ isSuccess }) => isSuccess && showToast({ message: OVERLAP_MESSAGE }));
  }, [supersededId, endTimers, showToast]);

  return entry && !supersededId ? <LongTimerPrompt key={entry.id} entry={entry} /> : null;
}
