import { useCallback } from 'react';
import { useErrorMessage } from './useErrorMessage';
import { useWorkspace } from './useSession';
import { useToast } from './useToast';

/**
 * Binds `command(workspace, ...parameters)` for a press handler. The returned function never
 * rejects: it shows a failure in a toast and resolves to `{ isSuccess, value }`.
 */
export function useCommand(command) {
  const workspace = useWorkspace();
  const showToast = useToast();
  const describeError = useErrorMessage();
  return useCallback(
    async (...parameters) => {
      try {
        return { isSuccess: true, value: await command(workspace, ...parameters) };
      } catch (error) {
        showToast({ message: describeError(error), isError: true });
        return { isSuccess: false };
      }
    },
    [command, workspace, showToast, describeError],
  );
}
