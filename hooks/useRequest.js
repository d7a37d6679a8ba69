import { useMutation } from '@tanstack/react-query';
import { useErrorMessage } from './useErrorMessage';
import { useWorkspace } from './useSession';

/**
 * Binds a slow `command(workspace, input)` whose failure shows inline. `run(input)` starts it.
 * `input` and `result` belong to the latest run.
 */
export function useRequest(command, { onSuccess } = {}) {
  const workspace = useWorkspace();
  const describeError = useErrorMessage();
  const { mutate, isPending, variables, data, error } = useMutation({
    async mutationFn(input) {
      try {
        return await command(workspace, input);
      } catch (cause) {
        throw new Error(describeError(cause), { cause });
      }
    },
    onSuccess,
  });
  return { run: mutate, isPending, input: variables, result: data, errorMessage: error?.message };
}
