import { useRef, useState } from 'react';
import { useCommand } from './useCommand';

/** As `useCommand` for slow work: returns `[run, isBusy]`, and `run` does nothing while busy. */
export function useBusyCommand(command) {
  const runCommand = useCommand(command);
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before the button disables.
  const isRunning = useRef(false);

  async function run(...parameters) {
    if (isRunning.current) return { isSuccess: false };
    isRunning.current = true;
    setIsBusy(true);
    const result = await runCommand(...parameters);
    isRunning.current = false;
    setIsBusy(false);
    return result;
  }

  return [run, isBusy];
}
