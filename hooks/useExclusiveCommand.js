import { useRef, useState } from 'react';
import { useCommand } from './useCommand';

/**
 * As `useCommand`, but returns `[run, isRunning]` and ignores a call while another is running.
 * For commands that open a system picker or share sheet, which reject overlapping calls.
 */
export function useExclusiveCommand(command) {
  const runCommand = useCommand(command);
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state renders.
  const isLocked = useRef(false);

  async function run(...parameters) {
    if (isLocked.current) return { isSuccess: false };
    isLocked.current = true;
    setIsRunning(true);
    const result = await runCommand(...parameters);
    isLocked.current = false;
    setIsRunning(false);
    return result;
  }

  return [run, isRunning];
}
