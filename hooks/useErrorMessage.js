import { useCallback } from 'react';
import { getUserMessage, UserError } from '../utils/UserError';
import { useServices } from './useServices';

/** Returns `describeError(error)`, which gives the user's message and reports an unexpected error. */
export function useErrorMessage() {
  const { crashReporter } = useServices();
  return useCallback(
    (error) => {
      if (!(error instanceof UserError)) crashReporter.reportError(error);
      return getUserMessage(error);
    },
    [crashReporter],
  );
}
